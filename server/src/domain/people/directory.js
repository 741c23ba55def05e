import { foldedWords } from '@companion/rules/common/fold';
import { forAll } from '../../infra/db/bulk.js';
import { invalid, notFound } from '../../infra/refusal.js';

export function avatarUrlOf({ avatarKey }) {
  return avatarKey && `/media/${avatarKey}`;
}

function entries(db) {
  return db
    .selectFrom('employees')
    .innerJoin('departments', 'departments.id', 'departmentId')
    .innerJoin('employeeRoles', (join) =>
      join.onRef('employeeId', '=', 'employees.id').on('role', '=', 'employee'),
    )
    .select(['employees.id', 'employees.name', 'title', 'phoneExt', 'avatarKey', 'active'])
    .select(['departmentId', 'departments.name as department']);
}

function toEntry({ avatarKey, ...entry }) {
  return { ...entry, avatarUrl: avatarUrlOf({ avatarKey }) };
}

/** One page of a query on employees, in order of name. */
export async function pageByName(db, query, { cursor, limit }) {
  const last = db
    .selectFrom('employees')
    .select(['searchText', 'id'])
    .where('id', '=', cursor ?? '');
  const rows = await query
    .$if(Boolean(cursor), (rest) =>
      rest.where((eb) => eb(eb.refTuple('searchText', 'employees.id'), '>', last)),
    )
    .orderBy('searchText')
    .orderBy('employees.id')
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1).id : undefined };
}

export async function searchDirectory({ db }, { q = '', ...page }) {
  let query = entries(db).where('active', '=', true);
  for (const word of foldedWords(q)) {
    query = query.where((eb) => eb(eb.fn('strpos', ['searchText', eb.val(word)]), '>', 0));
  }
  const { items, nextCursor } = await pageByName(db, query, page);
  return { items: items.map(toEntry), nextCursor };
}

/** Directory entries by id. Leavers are included, since their messages and records remain. */
export async function findEntries({ db }, ids) {
  const rows = await forAll([...new Set(ids)], (chunk) =>
    entries(db).where('employees.id', 'in', chunk),
  );
  return new Map(rows.map((row) => [row.id, toEntry(row)]));
}

export async function readEntry(context, id) {
  const entry = (await findEntries(context, [id])).get(id);
  if (!entry) throw notFound('Colleague');
  return entry;
}

/** Refuses unless every id is a current employee, and returns their entries. */
export async function requireColleagues(context, ids) {
  const found = await findEntries(context, ids);
  if (ids.every((id) => found.get(id)?.active)) return found;
  throw invalid('unknown_colleague', 'Someone you chose is not in the directory');
}
