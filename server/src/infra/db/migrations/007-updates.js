export async function up({ createTable, id, ref, text, instant, boolean, json }) {
  await createTable(
    'announcements',
    {
      id,
      title: text,
      body: text,
      imageKey: text.optional(),
      authorId: ref('employees'),
      publishedAt: instant,
      editedAt: instant.optional(),
    },
    { indexes: [['publishedAt']] },
  );
  await createTable(
    'announcementReads',
    {
      announcementId: ref('announcements').cascade(),
      employeeId: ref('employees'),
      readAt: instant,
    },
    { primaryKey: ['announcementId', 'employeeId'] },
  );
  await createTable('surveys', {
    id,
    title: text,
    questions: json,
    opensAt: instant,
    closesAt: instant.optional(),
    withdrawnAt: instant.optional(),
    announced: boolean.defaultTo(false),
  });
  await createTable(
    'surveyResponses',
    { surveyId: ref('surveys'), employeeId: ref('employees'), answers: json, submittedAt: instant },
    { primaryKey: ['surveyId', 'employeeId'] },
  );
}
