/** The people of every test. Dee approves Engineering's passes and Eli approves Sales'. */
export const CAST = {
  ana: { name: 'Ana Reyes', department: 'Engineering', title: 'Engineer', phoneExt: '101' },
  ben: { name: 'Ben Okoro', department: 'Engineering' },
  cho: { name: 'Cho Müller', department: 'Sales' },
  dee: { name: 'Dee Park', department: 'Engineering', approves: ['Engineering'] },
  eli: { name: 'Eli Stone', department: 'Sales', approves: ['Sales'] },
  admin: { name: 'Adam Min', department: 'Workplace', roles: ['admin'] },
  finance: { name: 'Fin Ash', department: 'Finance', roles: ['finance'] },
  finance2: { name: 'Fay Bell', department: 'Finance', roles: ['finance'] },
  benefits: { name: 'Bea Fitz', department: 'People', roles: ['benefits'] },
  salon: { name: 'Sal Long', department: 'Workplace', roles: ['salon'] },
  pantry: { name: 'Pan Tree', department: 'Workplace', roles: ['pantry'] },
  guard: { name: 'Gate Desk', department: 'Workplace', roles: ['guard'] },
};

export function toPersonRow(key, details = {}) {
  return {
    employeeNo: key,
    email: `${key}@test.example`,
    name: key,
    department: 'Engineering',
    deskLocation: `Desk ${key}`,
    ...details,
  };
}
