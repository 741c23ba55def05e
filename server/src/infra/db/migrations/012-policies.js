export async function up({ createTable, id, text, instant }) {
  await createTable('policies', {
    id,
    category: text,
    title: text,
    fileKey: text,
    updatedAt: instant,
  });
}
