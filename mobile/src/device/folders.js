/** Deletes each of these files and folders that exists. */
export function deleteAll(...entries) {
  for (const entry of entries) if (entry.exists) entry.delete();
}
