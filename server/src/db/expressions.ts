import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

/** Like `in`, but one statement serves every length of list, the empty one included. */
export function isAnyOf(
  column: string,
  ids: readonly string[] | Expression<readonly string[]>,
): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}

/** Many rows as one parameter, typed like `table`. Columns that a row leaves out are null. */
export function rowsLike<R extends object>(table: string, rows: readonly R[]): RawBuilder<R> {
  const snakeCase = (key: string): string => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  const records = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([key, value]) => [snakeCase(key), value])),
  );
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)}::json)`;
}
