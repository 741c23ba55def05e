/** Only a browser has files to paste or drop. */
export function useDroppedFiles() {
  return false;
}
