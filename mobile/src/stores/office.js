import { fetchOfficeChoices } from '../api/office';
import { createQuery } from './createQuery';

export const officeChoicesQuery = createQuery({
  name: 'officeChoices',
  fetch: fetchOfficeChoices,
  keep: 'memory',
});
