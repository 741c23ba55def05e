import { sql } from 'kysely';

// Both engines index `messageTerms.terms`, a list split at spaces, and do no tokenizing of their own.

/** Left out of copies: the index rebuilds itself from the messages. */
export const SEARCH_TABLES = ['messageTerms', 'searchProgress'];

const SQLITE_SCHEMA = [
  `create table "messageTerms" (position integer primary key, "messageId" text not null unique,
    "conversationId" text not null, terms text not null)`,
  `create virtual table "termIndex" using fts5(terms, content='messageTerms',
    content_rowid='position', tokenize='ascii', detail=none, columnsize=0)`,
  // Otherwise a deleted message's words stay in the file until the index next merges.
  `insert into "termIndex" ("termIndex", rank) values ('secure-delete', 1)`,
  `create trigger "termsAdded" after insert on "messageTerms" begin
    insert into "termIndex" (rowid, terms) values (new.position, new.terms); end`,
  `create trigger "termsRemoved" after delete on "messageTerms" begin
    insert into "termIndex" ("termIndex", rowid, terms) values ('delete', old.position, old.terms);
    end`,
];

const VECTOR = `array_to_tsvector(string_to_array(terms, ' '))`;

const POSTGRES_SCHEMA = [
  `create table "messageTerms" ("messageId" text collate "C" primary key,
    "conversationId" text collate "C" not null, terms text not null)`,
  `create index "termIndex" on "messageTerms" using gin (${VECTOR})`,
];

export async function createSearchIndex({ db, engine }) {
  for (const statement of engine === 'sqlite' ? SQLITE_SCHEMA : POSTGRES_SCHEMA) {
    await sql.raw(statement).execute(db);
  }
}

/** A condition on `messageTerms`: each prefix starts one of its terms. Prefixes hold no quotes. */
export function hasTermsStartingWith({ engine }, prefixes) {
  if (engine === 'sqlite') {
    const query = prefixes.map((prefix) => `"${prefix}"*`).join(' ');
    return sql`position in (select rowid from "termIndex" where "termIndex" match ${query})`;
  }
  const query = prefixes.map((prefix) => `'${prefix}':*`).join(' & ');
  return sql`${sql.raw(VECTOR)} @@ ${query}::tsquery`;
}
