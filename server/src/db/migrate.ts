import { Kysely, type Migration, Migrator, PostgresDialect, sql } from 'kysely';
import type { Pool } from 'pg';
import { accounts } from './migrations/001-accounts';
import { teams } from './migrations/002-teams';
import { schedule } from './migrations/003-schedule';
import { notices } from './migrations/004-notices';

const script = (text: string): Migration => ({
  up: async (db): Promise<void> => void (await sql.raw(text).execute(db)),
});

const MIGRATIONS = {
  '001-accounts': script(accounts),
  '002-teams': script(teams),
  '003-schedule': script(schedule),
  '004-notices': script(notices),
};

/** Kysely runs these in one transaction under an advisory lock, so instances may start together. */
export async function migrate(pool: Pool): Promise<void> {
  const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
