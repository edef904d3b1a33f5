import { EventEmitter } from 'node:events';
import pg from 'pg';
import { type DatabaseEngine, openDatabase } from '../db/engine/openDatabase';
import { migrate } from '../db/migrate';
import { LIVE_CHANNEL } from '../live/announcer';
import { IN_MEMORY } from '../settings';

const serverUrl = process.env.TEST_DATABASE_URL;

/** Races only show on a PostgreSQL server: the embedded database has one connection. */
export const onPostgresServer = serverUrl !== undefined;

/** A new, empty database on the PostgreSQL server at `url`. Returns its address. */
export async function createDatabase(url: string, name: string): Promise<string> {
  const admin = new pg.Client(url);
  await admin.connect();
  await admin.query(`drop database if exists ${name} with (force)`);
  await admin.query(`create database ${name}`);
  await admin.end();
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

async function open(): Promise<DatabaseEngine> {
  const name = `attendance_test_${process.env.VITEST_POOL_ID ?? 0}`;
  const databaseUrl = serverUrl === undefined ? null : await createDatabase(serverUrl, name);
  const engine = await openDatabase({ databaseUrl, dataDir: IN_MEMORY });
  await migrate(engine.pool);
  // Every server that a test builds would otherwise hold a connection of its own to the end of the run.
  const broadcasts = new EventEmitter().setMaxListeners(0);
  await engine.listen(
    LIVE_CHANNEL,
    (payload) => broadcasts.emit(LIVE_CHANNEL, payload),
    () => undefined,
  );
  return { ...engine, listen: async (channel, onPayload) => void broadcasts.on(channel, onPayload) };
}

let opening: Promise<DatabaseEngine> | undefined;

/** One a worker, shared by its test files, because starting one takes seconds. */
export function testDatabase(): Promise<DatabaseEngine> {
  return (opening ??= open());
}

export async function emptyTables({ pool }: DatabaseEngine): Promise<void> {
  // Everything else goes with these.
  await pool.query(
    'delete from teams; delete from users; delete from sign_in_codes; delete from request_counts',
  );
}
