export async function hasRows(query) {
  return Boolean(await query.selectAll().limit(1).executeTakeFirst());
}
