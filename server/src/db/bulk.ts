import { type Insertable, sql, type Updateable } from 'kysely';
import type { Db } from './db';
import { rowsLike } from './expressions';
import type { Tables } from './tables';

/** One statement for any number of rows, which all have the same keys. */
export async function insertRows<T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly Insertable<Tables[T]>[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = sql.join(Object.keys(rows[0]).map((key) => sql.ref(key)));
  await sql`insert into ${sql.table(table)} (${columns}) select ${columns} from ${rowsLike(table, rows)}`.execute(
    db,
  );
}

/** One statement for any number of rows, which all have the same keys. Each is found by its id. */
export async function updateRows<T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly (Updateable<Tables[T]> & { id: string })[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).filter((key) => key !== 'id');
  const assignments = sql.join(columns.map((key) => sql`${sql.ref(key)} = given.${sql.ref(key)}`));
  await sql`
    update ${sql.table(table)} stored set ${assignments} from ${rowsLike(table, rows)} given
    where stored.id = given.id and stored.id = any(${rows.map((row) => row.id)}::uuid[])`.execute(db);
}
