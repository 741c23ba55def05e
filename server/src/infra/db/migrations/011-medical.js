export async function up({ createTable, id, ref, text, instant, date, integer, boolean, json }) {
  await createTable(
    'medicalCovers',
    { employeeId: ref('employees'), cardNumber: text, planName: text },
    { primaryKey: ['employeeId'] },
  );
  await createTable(
    'coveredMembers',
    {
      id,
      employeeId: ref('employees'),
      planYear: integer.optional(),
      name: text,
      foldedName: text,
      relation: text,
      limit: integer,
      used: integer,
      // The part of `used` that the cover file reported; the rest is approved claims.
      usedElsewhere: integer,
      active: boolean,
    },
    { unique: [['employeeId', 'foldedName']], check: 'used between 0 and "limit"' },
  );
  await createTable(
    'medicalClaims',
    {
      id,
      employeeId: ref('employees'),
      memberId: ref('coveredMembers'),
      amount: integer,
      serviceDate: date,
      receipts: json,
      status: text,
      comment: text.defaultTo(''),
      decidedById: ref('employees').optional(),
      decidedAt: instant.optional(),
      createdAt: instant,
    },
    { indexes: [['employeeId', 'id'], ['status', 'id'], ['memberId']] },
  );
}
