export async function up({ createTable, id, ref, text, instant }) {
  const pass = {
    id,
    status: text,
    code: text.unique(),
    scannedOutAt: instant.optional(),
    scannedInAt: instant.optional(),
    createdAt: instant,
  };
  await createTable(
    'gatePasses',
    {
      ...pass,
      employeeId: ref('employees'),
      departmentId: ref('departments'),
      type: text,
      reason: text,
      exitAt: instant,
      returnAt: instant.optional(),
      // The deadline for a decision while pending; the end of its day once approved.
      expiresAt: instant,
      approverId: ref('employees').optional(),
      comment: text.optional(),
    },
    {
      indexes: [
        ['employeeId', 'id'],
        ['departmentId', 'id'],
        ['status', 'expiresAt'],
      ],
    },
  );
  await createTable(
    'guestPasses',
    {
      ...pass,
      hostId: ref('employees'),
      guestName: text,
      purpose: text,
      validFrom: instant,
      validTo: instant,
    },
    {
      indexes: [
        ['hostId', 'id'],
        ['status', 'validTo'],
      ],
    },
  );
}
