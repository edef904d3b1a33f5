import { type CompiledQuery, type RawBuilder, sql } from 'kysely';
import type { Db } from './db';
import { runStatement } from './statements';

class Placeholder {
  constructor(readonly key: string) {}
}

/** Stands for one of the statement's arguments while its query is being built. */
export type Argument<A> = <K extends keyof A & string>(key: K) => RawBuilder<A[K]>;

type Build<A, R> = (db: Db, argument: Argument<A>) => { compile(db: Db): CompiledQuery<R> };

export type Prepared<A, R> = (db: Db, args: A) => Promise<R[]>;

/**
 * A query that is built once, for paths where building it would cost more than running it. In a transaction
 * it is sent as it is called, so several calls run in that order without waiting for each other.
 */
export function prepared<A>(): <R>(build: Build<A, R>) => Prepared<A, R> {
  const argument: Argument<A> = (key) => sql`${new Placeholder(key)}`;
  return <R>(build: Build<A, R>): Prepared<A, R> => {
    let compiled: CompiledQuery<R> | undefined;
    return async (db, args) => {
      compiled ??= build(db, argument).compile(db);
      const values = compiled.parameters.map((parameter) =>
        parameter instanceof Placeholder ? args[parameter.key as keyof A] : parameter,
      );
      return (await runStatement<R>(db.target, compiled.sql, values)).rows;
    };
  };
}
