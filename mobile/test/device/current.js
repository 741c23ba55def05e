/** The phone that this copy of the app runs on; `openApp` fills it in. */
export const phone = {};
