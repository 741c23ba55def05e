import { fetchEmployee, fetchEmployees } from '../api/directory';
import { createQuery, isCatalog } from './createQuery';

const refetchOn = { 'catalog.changed': isCatalog('directory') };

export const directoryQuery = createQuery({ name: 'directory', fetch: fetchEmployees, refetchOn });

export const employeeQuery = createQuery({ name: 'employee', fetch: fetchEmployee, refetchOn });
