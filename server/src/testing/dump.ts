import pg from 'pg';

/** Every row of every table, as text, in a fixed order. */
export async function dumpTables(pool: Pick<pg.Pool, 'query'>): Promise<Record<string, string[]>> {
  const tables = await pool.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public' order by 1",
  );
  const columns = tables.rows.map(
    ({ name }) => `array(select to_jsonb(t)::text from "${name}" t order by 1) as "${name}"`,
  );
  const { rows } = await pool.query<Record<string, string[]>>(`select ${columns.join()}`);
  return { ...rows[0] };
}

/** Puts the tables back as they were dumped. Foreign keys are off meanwhile, so their order does not matter. */
export async function restoreTables(pool: pg.Pool, dump: Record<string, string[]>): Promise<void> {
  const statements = Object.entries(dump).map(
    ([name, rows]) => `
      delete from "${name}";
      insert into "${name}" overriding system value
      select * from json_populate_recordset(null::"${name}", ${pg.escapeLiteral(`[${rows.join()}]`)});`,
  );
  await pool.query(`set local session_replication_role = replica; ${statements.join('')}`);
}
