export async function up({ createTable, id, ref, text, instant, date }) {
  await createTable('lunchSites', { id, name: text, siteCode: text.unique() });
  // The site's code is copied, so that a day's count outlives the site.
  await createTable(
    'lunchCheckIns',
    { employeeId: ref('employees'), date, siteCode: text, at: instant },
    { primaryKey: ['employeeId', 'date'], indexes: [['date', 'siteCode']] },
  );
}
