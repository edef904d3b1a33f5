import {
  CamelCasePlugin,
  type CompiledQuery,
  type DatabaseConnection,
  DummyDriver,
  Kysely,
  type KyselyPlugin,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type QueryResult,
} from 'kysely';
import { type Queryable, runStatement } from './statements';
import type { Tables } from './tables';

class StatementDriver extends DummyDriver {
  constructor(private readonly target: Queryable) {
    super();
  }

  override acquireConnection(): Promise<DatabaseConnection> {
    return Promise.resolve({
      executeQuery: async <R>({ sql, parameters }: CompiledQuery): Promise<QueryResult<R>> => {
        const { rows, rowCount } = await runStatement<R>(this.target, sql, [...parameters]);
        return { rows, numAffectedRows: BigInt(rowCount) };
      },
      streamQuery: (): never => {
        throw new Error('Queries are not streamed.');
      },
    });
  }

  override beginTransaction(): never {
    throw new Error('Use transact or writeTeam.');
  }
}

const camelCase = new CamelCasePlugin();
const snakeCaseQueries: KyselyPlugin = {
  transformQuery: (query) => camelCase.transformQuery(query),
  transformResult: ({ result }) => Promise.resolve(result),
};

/**
 * Kysely on the pool, or on one connection inside a transaction. Unlike Kysely's own transactions, this
 * lets statements that are started together travel together.
 */
export class Db extends Kysely<Tables> {
  constructor(readonly target: Queryable) {
    super({
      dialect: {
        createAdapter: () => new PostgresAdapter(),
        createDriver: () => new StatementDriver(target),
        createIntrospector: (db) => new PostgresIntrospector(db),
        createQueryCompiler: () => new PostgresQueryCompiler(),
      },
      plugins: [snakeCaseQueries],
    });
  }
}
