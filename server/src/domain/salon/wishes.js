import { conflict, invalid } from '../../infra/refusal.js';

/** The treatment, staff member and note that someone asks for, checked against the slot. */
export async function checkWishes({ db }, slot, input, current = {}) {
  const {
    treatmentId = current.treatmentId ?? null,
    preferredStaffId = null,
    note = current.note ?? '',
  } = input;

  if (treatmentId && treatmentId !== current.treatmentId) {
    const isOffered = await db
      .selectFrom('treatments')
      .select('id')
      .where((eb) => eb.and({ id: treatmentId, service: slot.service, active: true }))
      .executeTakeFirst();
    if (!isOffered) {
      throw invalid('unknown_treatment', 'That treatment is not offered', { field: 'treatmentId' });
    }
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
