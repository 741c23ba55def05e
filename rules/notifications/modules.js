/** Each has its own toggle in Settings. */
export const NOTIFYING_MODULES = [
  'chat',
  'updates',
  'rooms',
  'salon',
  'pantry',
  'passes',
  'loans',
  'medical',
  'policies',
];
