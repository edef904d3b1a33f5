import type pg from 'pg';

/** Every row of every table, as text, in a fixed order. */
export async function dumpTables(pool: Pick<pg.Pool, 'query'>): Promise<Record<string, string[]>> {
  const tables = await pool.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public' order by 1",
  );
  const dump: Record<string, string[]> = {};
  for (const { name } of tables.rows) {
    const { rows } = await pool.query<{ text: string }>(`select to_jsonb(t)::text as text from "${name}" t`);
    dump[name] = rows.map(({ text }) => text).sort();
  }
  return dump;
}
