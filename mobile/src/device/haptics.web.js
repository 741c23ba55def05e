/** Browsers refuse to vibrate before the first tap, and log an error for it. */
export function nudge() {}
