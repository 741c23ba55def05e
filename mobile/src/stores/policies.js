import { mediaPath, sourceOf } from '../api/media';
import { fetchPolicies } from '../api/policies';
import { keepOnlyDownloads, readKeptDownload } from '../device/downloads';
import { createQuery, isCatalog } from './createQuery';

async function fetchAndDropOldCopies() {
  const policies = await fetchPolicies();
  keepOnlyDownloads(policies.items.map(({ fileKey }) => fileKey)).catch(() => {});
  return policies;
}

export const policiesQuery = createQuery({
  name: 'policies',
  fetch: fetchAndDropOldCopies,
  refetchOn: { 'catalog.changed': isCatalog('policies') },
});

export function readPolicyFile(fileKey) {
  return readKeptDownload(fileKey, sourceOf(mediaPath(fileKey)));
}
