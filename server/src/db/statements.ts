import type pg from 'pg';

export type Queryable = pg.Pool | pg.PoolClient;

export interface StatementResult<R> {
  rows: R[];
  rowCount: number;
}

const MOST_NAMED_STATEMENTS = 500;
// A statement with more parameters than this holds a list of rows, and its text will hardly recur.
const MOST_NAMED_PARAMETERS = 40;

const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once a connection, not once a call. */
function nameOf(text: string, parameterCount: number): string | undefined {
  if (parameterCount === 0 || parameterCount > MOST_NAMED_PARAMETERS) return undefined;
  if (!statementNames.has(text) && statementNames.size < MOST_NAMED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

const camelNames = new Map<string, string>();

function camelName({ name }: pg.FieldDef): string {
  let camel = camelNames.get(name);
  if (camel === undefined) {
    camel = name.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase());
    camelNames.set(name, camel);
  }
  return camel;
}

/** Rows come back with camelCase keys. */
export async function runStatement<R>(
  target: Queryable,
  text: string,
  values: unknown[] = [],
): Promise<StatementResult<R>> {
  const name = nameOf(text, values.length);
  const result = await target.query({ name, text, values, rowMode: 'array' });
  const keys = result.fields.map(camelName);
  const rows = result.rows.map((cells) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = cells[index]));
    return row as R;
  });
  return { rows, rowCount: result.rowCount ?? 0 };
}
