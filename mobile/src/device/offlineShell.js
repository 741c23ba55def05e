/** A phone app's files are always on the phone. */
export function keepAppOffline() {}
