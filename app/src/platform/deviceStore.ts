import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { inTurn } from '../offline/inTurn';
import type { DeviceStore } from './types';

const KEY_STARTS_WITH = 'instr(key, ?) = 1';

let database: SQLiteDatabase | undefined;
const takeTurn = inTurn();

async function open(): Promise<SQLiteDatabase> {
  const opened = await openDatabaseAsync('attendance.db');
  await opened.execAsync('CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value TEXT NOT NULL)');
  return opened;
}

function withDatabase<T>(work: (db: SQLiteDatabase) => Promise<T>): Promise<T> {
  return takeTurn(async () => work((database ??= await open())));
}

async function readValue(db: SQLiteDatabase, key: string): Promise<string | null> {
  const row = await db.getFirstAsync<{ value: string }>('SELECT value FROM entries WHERE key = ?', key);
  return row?.value ?? null;
}

async function writeValue(db: SQLiteDatabase, key: string, value: string): Promise<void> {
  await db.runAsync('INSERT OR REPLACE INTO entries (key, value) VALUES (?, ?)', key, value);
}

export const deviceStore: DeviceStore = {
  read: (key) => withDatabase((db) => readValue(db, key)),
  readAll: (prefix) =>
    withDatabase(async (db) => {
      const query = `SELECT value FROM entries WHERE ${KEY_STARTS_WITH}`;
      return (await db.getAllAsync<{ value: string }>(query, prefix)).map((row) => row.value);
    }),
  write: (key, value) => withDatabase((db) => writeValue(db, key, value)),
  update: (key, change) =>
    withDatabase(async (db) => {
      const value = change(await readValue(db, key));
      await writeValue(db, key, value);
      return value;
    }),
  removeAll: (prefix) =>
    withDatabase(async (db) => {
      await db.runAsync(`DELETE FROM entries WHERE ${KEY_STARTS_WITH}`, prefix);
    }),
  onUpdateElsewhere: () => () => {},
};
