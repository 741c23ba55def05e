import { sql } from 'kysely';

function column(type, modifiers = {}) {
  const changed = (change) => column(type, { ...modifiers, ...change });
  return {
    type,
    modifiers,
    optional: () => changed({ optional: true }),
    unique: () => changed({ unique: true }),
    defaultTo: (value) => changed({ defaultValue: value }),
    cascade: () => changed({ cascade: true }),
  };
}

function applyModifiers(builder, { optional, unique, defaultValue, primary, target, cascade }) {
  let built = optional ? builder : builder.notNull();
  if (primary) built = built.primaryKey();
  if (unique) built = built.unique();
  if (defaultValue !== undefined) built = built.defaultTo(defaultValue);
  if (target) built = built.references(`${target}.id`);
  return cascade ? built.onDelete('cascade') : built;
}

/** What a migration receives. Columns are required unless marked optional. */
export function schemaTools(db, { engine, columnTypes }) {
  const text = column(columnTypes.text);

  async function createTable(name, columns, { primaryKey, unique = [], indexes = [], check } = {}) {
    let table = db.schema.createTable(name);
    for (const [columnName, { type, modifiers }] of Object.entries(columns)) {
      table = table.addColumn(columnName, type, (builder) => applyModifiers(builder, modifiers));
    }
    if (primaryKey) table = table.addPrimaryKeyConstraint(`${name}_key`, primaryKey);
    for (const names of unique)
      table = table.addUniqueConstraint([name, ...names].join('_'), names);
    if (check) table = table.addCheckConstraint(`${name}_check`, sql.raw(check));
    await table.execute();

    for (const names of indexes) {
      await db.schema
        .createIndex([name, ...names].join('_'))
        .on(name)
        .columns(names)
        .execute();
    }
  }

  return {
    db,
    engine,
    createTable,
    id: column(columnTypes.text, { primary: true }),
    ref: (target) => column(columnTypes.text, { target }),
    text,
    // ISO 8601 in UTC and `YYYY-MM-DD`: they sort as text and need no converting on either engine.
    instant: text,
    date: text,
    integer: column(columnTypes.integer),
    boolean: column(columnTypes.boolean),
    json: column(columnTypes.json),
  };
}
