export async function up({ createTable, id, ref, text, instant, date, integer, boolean, json }) {
  const active = boolean.defaultTo(true);
  await createTable('treatments', { id, service: text, name: text, description: text, active });
  await createTable('serviceStaff', { id, service: text, name: text, weekdays: json, active });
  await createTable('serviceClosures', {
    id,
    service: text,
    firstDate: date,
    lastDate: date,
    reason: text,
  });

  await createTable(
    'serviceSlots',
    {
      id,
      service: text,
      start: instant,
      end: instant,
      // `template`, `edited` (the template's, with its own capacity) or `extra`.
      origin: text,
      capacity: integer,
      staffIds: json,
      bookedCount: integer.defaultTo(0),
      waitingCount: integer.defaultTo(0),
      busyStaffIds: json,
      revision: integer.defaultTo(0),
      closedReason: text.optional(),
      closureId: text.optional(),
      // Cancelled visits still refer to a slot that the template has dropped.
      removed: boolean.defaultTo(false),
    },
    { indexes: [['service', 'start'], ['end']], check: '"bookedCount" between 0 and capacity' },
  );

  const request = {
    id,
    slotId: ref('serviceSlots'),
    employeeId: ref('employees'),
    status: text,
    treatmentId: ref('treatments').optional(),
    preferredStaffId: ref('serviceStaff').optional(),
    note: text,
    createdAt: instant,
  };
  await createTable(
    'serviceBookings',
    {
      ...request,
      service: text,
      // The office day while the booking is active and otherwise null, for the one-a-day key.
      activeDate: date.optional(),
      source: text,
      staffId: ref('serviceStaff').optional(),
      seenAt: instant.optional(),
      remindedAt: instant.optional(),
      absenceReportedAt: instant.optional(),
      cancelledBy: text.optional(),
      cancelReason: text.optional(),
    },
    { unique: [['employeeId', 'service', 'activeDate']], indexes: [['slotId', 'status']] },
  );
  await createTable(
    'waitlistPlaces',
    { ...request, turn: integer },
    { unique: [['employeeId', 'slotId']], indexes: [['slotId', 'status', 'turn']] },
  );
}
