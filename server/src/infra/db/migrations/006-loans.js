import { sql } from 'kysely';

const APPEND_ONLY = {
  sqlite: ['update', 'delete'].map(
    (change) => `create trigger "loanEntries_no_${change}" before ${change} on "loanEntries" begin
      select raise(abort, 'The ledger is append-only'); end`,
  ),
  postgres: [
    `create or replace function "refuseLedgerChange"() returns trigger language plpgsql as
      $$ begin raise exception 'The ledger is append-only'; end $$`,
    `create trigger "loanEntries_no_change" before update or delete on "loanEntries"
      for each row execute function "refuseLedgerChange"()`,
  ],
};

export async function up(tools) {
  const { db, engine, createTable, id, ref, text, instant, date, integer, boolean, json } = tools;
  await createTable(
    'payProfiles',
    {
      employeeId: ref('employees'),
      netPay: integer,
      hireDate: date,
      contractEnd: date.optional(),
      onHold: boolean,
    },
    { primaryKey: ['employeeId'] },
  );
  await createTable('loanProducts', { id, version: integer, rules: json });

  const decision = {
    status: text,
    comment: text.optional(),
    decidedById: ref('employees').optional(),
    decidedAt: instant.optional(),
    createdAt: instant,
  };
  await createTable(
    'loanRequests',
    {
      id,
      employeeId: ref('employees'),
      productId: ref('loanProducts'),
      amount: integer,
      months: integer,
      reason: text,
      documents: json,
      // The product, instalments and wording that the person agreed to, as they were then.
      consent: json,
      firstApproverId: ref('employees').optional(),
      firstApprovedAt: instant.optional(),
      suggestion: json.optional(),
      ...decision,
    },
    {
      indexes: [
        ['employeeId', 'id'],
        ['status', 'id'],
      ],
    },
  );
  await createTable(
    'loans',
    {
      id,
      employeeId: ref('employees'),
      requestId: ref('loanRequests').optional().unique(),
      productId: ref('loanProducts').optional(),
      name: text,
      amount: integer,
      terms: json,
      status: text,
      balance: integer,
      schedule: json,
      nextMonth: text.optional(),
      createdAt: instant,
    },
    { indexes: [['employeeId'], ['status', 'nextMonth']], check: 'balance >= 0' },
  );
  await createTable(
    'importedLoans',
    { reference: text, loanId: ref('loans').unique(), figures: json },
    { primaryKey: ['reference'] },
  );
  await createTable(
    'loanEntries',
    {
      id,
      loanId: ref('loans'),
      // Counts a loan's entries from 1, so that their order never rests on a clock.
      position: integer,
      kind: text,
      // Above zero for what is lent, below for what comes back. Principal sums to the balance.
      principal: integer,
      interest: integer,
      date,
      month: text.optional(),
      reference: text,
      note: text,
      reversesId: text.optional().unique(),
      scheduleChange: json.optional(),
      actorId: ref('employees').optional(),
      createdAt: instant,
    },
    {
      unique: [
        ['loanId', 'position'],
        ['loanId', 'month'],
      ],
    },
  );
  for (const statement of APPEND_ONLY[engine]) await sql.raw(statement).execute(db);
  await createTable(
    'loanSkips',
    { id, loanId: ref('loans'), month: text, reason: text, ...decision },
    { indexes: [['loanId'], ['status', 'id']] },
  );
  await createTable('payrollMonths', { id, exportedAt: instant, confirmedAt: instant.optional() });
  await createTable(
    'payrollLines',
    { month: ref('payrollMonths'), loanId: ref('loans'), due: integer, amount: integer },
    { primaryKey: ['month', 'loanId'], check: 'amount between 0 and due' },
  );
}
