/** The first-run checklist in its order, with the screen that each step leads to. */
export const SET_UP_STEPS = {
  office: '/admin/office',
  people: '/admin/people/import',
  approvers: '/admin/departments',
  rooms: '/admin/rooms',
  salon: '/admin/salon',
  menu: '/admin/pantry',
  lunch: '/admin/lunch',
  features: '/admin/features',
};
