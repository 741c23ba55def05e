export async function up({ createTable, id, ref, text, instant, date, integer, boolean, json }) {
  await createTable('menuItems', {
    id,
    name: text,
    category: text,
    points: integer,
    available: boolean,
  });
  await createTable(
    'allowances',
    { employeeId: ref('employees'), weekStart: date, limitPoints: integer, usedPoints: integer },
    { primaryKey: ['weekStart', 'employeeId'], check: '"usedPoints" >= 0' },
  );
  await createTable(
    'pantryOrders',
    {
      id,
      employeeId: ref('employees'),
      items: json,
      totalPoints: integer,
      weekStart: date,
      deskLocation: text,
      status: text,
      comment: text.optional(),
      createdAt: instant,
    },
    { indexes: [['employeeId', 'id'], ['status']] },
  );
}
