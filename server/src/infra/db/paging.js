/** One page, newest first. Ids sort by creation, so the last id is the cursor. */
export async function newestFirst(query, idColumn, { cursor, limit }) {
  const rows = await query
    .$if(Boolean(cursor), (older) => older.where(idColumn, '<', cursor))
    .orderBy(idColumn, 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1).id : undefined };
}
