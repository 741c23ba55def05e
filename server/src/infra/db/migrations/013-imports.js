export async function up({ createTable, id, ref, text, instant, json }) {
  await createTable('heldImports', {
    id,
    kind: text,
    fileName: text,
    rows: json,
    requestedById: ref('employees'),
    createdAt: instant,
  });
}
