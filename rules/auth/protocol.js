export const APP_SCHEME = 'companion';
export const RETURN_PATH = 'signed-in';

/** The close code with which `/live` says that a token is dead. */
export const CLOSE_SIGNED_OUT = 4401;
