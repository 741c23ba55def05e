import { EMPLOYEE_NO } from '../imports/employees.js';
import { applyPeople } from './apply.js';
import { planPeople } from './plan.js';

export const peopleImport = {
  kind: 'people',
  role: 'admin',
  canDeactivateMissing: true,
  columns: [
    { ...EMPLOYEE_NO, unique: true },
    { name: 'name', required: true, aliases: ['full name', 'employee name', 'display name'] },
    {
      name: 'email',
      type: 'email',
      required: true,
      unique: true,
      aliases: ['email address', 'work email', 'mail'],
    },
    { name: 'department', required: true, aliases: ['dept', 'department name'] },
    { name: 'title', aliases: ['job title'] },
    { name: 'deskLocation', aliases: ['desk'] },
    { name: 'phoneExt', type: 'code', max: 20, aliases: ['ext', 'extension', 'phone extension'] },
    { name: 'authSubject', type: 'code', max: 255, unique: true, byCommand: true },
    { name: 'roles' },
    { name: 'approves', max: 2000 },
    {
      name: 'active',
      type: 'flag',
      yes: ['active'],
      no: ['inactive', 'left'],
      aliases: ['is active'],
    },
  ],
  lock: (tx) => tx.lock('admins'),
  plan: planPeople,
  apply: applyPeople,
};
