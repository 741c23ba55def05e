/** A browser has nowhere safe for a key, so what needs one stays in memory. */
export const vault = null;
