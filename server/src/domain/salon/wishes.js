import { conflict, invalid } from '../../infra/refusal.js';

export function offeredTreatments({ db }) {
  return db.selectFrom('treatments').select(['id', 'service']).where('active', '=', true).execute();
}

/** The treatment, staff member and note that someone asks for, checked against the slot. */
export function checkWishes(offered, slot, input, current = {}) {
  const {
    treatmentId = current.treatmentId ?? null,
    preferredStaffId = null,
    note = current.note ?? '',
  } = input;

  const isOffered = offered.some(
    ({ id, service }) => id === treatmentId && service === slot.service,
  );
  if (treatmentId && treatmentId !== current.treatmentId && !isOffered) {
    throw invalid('unknown_treatment', 'That treatment is not offered', { field: 'treatmentId' });
  }
  if (preferredStaffId && !slot.staffIds.includes(preferredStaffId)) {
    throw invalid('staff_not_working', 'That staff member does not work at this time', {
      field: 'preferredStaffId',
    });
  }
  return { treatmentId, preferredStaffId, note };
}

export function checkStaffFree({ busyStaffIds }, { preferredStaffId }) {
  if (!busyStaffIds.includes(preferredStaffId)) return;
  throw conflict('staff_taken', 'That staff member is taken at this time. Choose another.', {
    field: 'preferredStaffId',
  });
}
