import { fetchHeldPreview, fetchImport } from '../api/imports';
import { createQuery } from './createQuery';

export const importQuery = createQuery({
  name: 'import',
  fetch: fetchImport,
  refetchOn: { 'import.changed': (event, params) => event.kind === params.kind },
  keep: 'memory',
});

export const heldPreviewQuery = createQuery({
  name: 'heldPreview',
  fetch: fetchHeldPreview,
  keep: 'memory',
});
