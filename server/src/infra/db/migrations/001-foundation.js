export async function up({ db, createTable, id, ref, text, instant, integer, boolean, json }) {
  await createTable('departments', { id, name: text, foldedName: text.unique() });
  await createTable(
    'employees',
    {
      id,
      employeeNo: text.unique(),
      email: text.unique(),
      authSubject: text.optional().unique(),
      name: text,
      title: text.defaultTo(''),
      departmentId: ref('departments'),
      deskLocation: text.defaultTo(''),
      phoneExt: text.defaultTo(''),
      avatarKey: text.optional(),
      active: boolean.defaultTo(true),
      searchText: text,
    },
    { indexes: [['searchText', 'id'], ['departmentId'], ['avatarKey']] },
  );
  await createTable(
    'employeeRoles',
    { employeeId: ref('employees'), role: text },
    { primaryKey: ['employeeId', 'role'], indexes: [['role']] },
  );
  await createTable(
    'departmentApprovers',
    { departmentId: ref('departments'), employeeId: ref('employees') },
    { primaryKey: ['departmentId', 'employeeId'], indexes: [['employeeId']] },
  );

  await createTable('logins', {
    id,
    returnUrl: text,
    appState: text,
    appChallenge: text,
    verifier: text,
    nonce: text,
    expiresAt: instant,
  });
  await createTable('loginCodes', {
    id,
    appChallenge: text,
    subject: text,
    verifiedEmail: text.optional(),
    expiresAt: instant,
  });
  await createTable(
    'sessions',
    {
      id,
      tokenHash: text.unique(),
      employeeId: ref('employees'),
      createdAt: instant,
      lastUsedAt: instant,
    },
    { indexes: [['employeeId']] },
  );
  await createTable(
    'pushTokens',
    {
      token: text.unique(),
      platform: text,
      employeeId: ref('employees'),
      sessionId: ref('sessions').cascade(),
    },
    { primaryKey: ['sessionId'] },
  );

  await createTable('settings', { id, value: json });
  await createTable(
    'notifications',
    {
      id,
      employeeId: ref('employees'),
      module: text,
      title: text,
      body: text,
      link: text.optional(),
      subjectId: text.optional(),
      createdAt: instant,
      readAt: instant.optional(),
    },
    { indexes: [['employeeId', 'id'], ['subjectId'], ['createdAt']] },
  );
  await createTable(
    'mutedModules',
    { employeeId: ref('employees'), module: text },
    { primaryKey: ['module', 'employeeId'], indexes: [['employeeId']] },
  );
  await createTable(
    'auditEntries',
    {
      id,
      // The one role that may read the entry.
      reader: text,
      actorId: ref('employees').optional(),
      action: text,
      subjectId: text.optional(),
      details: json,
      at: instant,
    },
    { indexes: [['subjectId'], ['reader', 'id']] },
  );

  await createTable(
    'idempotencyKeys',
    {
      employeeId: ref('employees'),
      key: text,
      fingerprint: text,
      outcome: json.optional(),
      createdAt: instant,
    },
    { primaryKey: ['employeeId', 'key'], indexes: [['createdAt']] },
  );
  await createTable('jobRuns', { id, ranAt: instant });
  await createTable(
    'relayedEnvelopes',
    { position: integer, origin: text, envelopes: json },
    { primaryKey: ['position'] },
  );
  await db
    .insertInto('relayedEnvelopes')
    .values({ position: 0, origin: '', envelopes: '[]' })
    .execute();
}
