/** Phones close overlays with the back button or a swipe. */
export function useEscapeKey() {}
