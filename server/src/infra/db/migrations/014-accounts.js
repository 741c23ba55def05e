export async function up({ db, text }) {
  const columns = [
    // See domain/people/identity.js.
    ['employees', 'adminEmailEdit'],
    ['employees', 'provenEmail'],
    ['sessions', 'platform'],
  ];
  for (const [table, name] of columns) {
    await db.schema.alterTable(table).addColumn(name, text.type).execute();
  }
}
