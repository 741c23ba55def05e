// Ids sort by creation, so the last id is the cursor.
async function pageOf(query, idColumn, { cursor, limit }, direction) {
  const beyond = direction === 'desc' ? '<' : '>';
  const rows = await query
    .$if(Boolean(cursor), (rest) => rest.where(idColumn, beyond, cursor))
    .orderBy(idColumn, direction)
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1).id : undefined };
}

export function newestFirst(query, idColumn, page) {
  return pageOf(query, idColumn, page, 'desc');
}

export function oldestFirst(query, idColumn, page) {
  return pageOf(query, idColumn, page, 'asc');
}
