export async function up({ createTable, id, ref, text, instant, integer, boolean, json }) {
  const slot = { roomId: ref('rooms'), start: instant, end: instant };
  const check = '"start" < "end"';

  await createTable('rooms', {
    id,
    name: text,
    floor: text,
    capacity: integer,
    equipment: json,
    photoKey: text.optional(),
    releasesNoShows: boolean.defaultTo(false),
    active: boolean.defaultTo(true),
  });
  await createTable(
    'roomBookings',
    {
      id,
      ...slot,
      employeeId: ref('employees'),
      title: text,
      status: text,
      remindAt: instant.optional(),
      releaseAt: instant.optional(),
      checkedInAt: instant.optional(),
      cancelCause: text.optional(),
      cancelReason: text.optional(),
    },
    { check, indexes: [['end'], ['remindAt'], ['releaseAt']] },
  );
  // A booking holds one row per quarter hour, so this key makes an overlap impossible.
  // `hour` is by the office's clock; the usage page counts these rows.
  await createTable(
    'roomQuarters',
    { start: instant, roomId: ref('rooms'), bookingId: ref('roomBookings'), hour: integer },
    { primaryKey: ['start', 'roomId'] },
  );
  // The holder and the invitees: everyone who may read the booking.
  await createTable(
    'roomAttendees',
    { employeeId: ref('employees'), bookingId: ref('roomBookings') },
    { primaryKey: ['employeeId', 'bookingId'], indexes: [['bookingId']] },
  );
  await createTable('roomBlocks', { id, ...slot, reason: text }, { check, indexes: [['end']] });
  await createTable(
    'roomWatches',
    { id, ...slot, employeeId: ref('employees') },
    { check, unique: [['employeeId', 'roomId', 'start', 'end']], indexes: [['roomId']] },
  );
  await createTable(
    'roomFavourites',
    { employeeId: ref('employees'), roomId: ref('rooms') },
    { primaryKey: ['employeeId', 'roomId'] },
  );
}
