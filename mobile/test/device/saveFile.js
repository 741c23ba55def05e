export function discardSavedFiles() {}
