export function releasePickedFile({ uri }) {
  URL.revokeObjectURL(uri);
}
