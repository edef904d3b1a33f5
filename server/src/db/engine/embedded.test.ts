import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { type DatabaseEngine, openDatabase } from './openDatabase';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'attendance-data-'));
const open = () => openDatabase({ databaseUrl: null, dataDir });
let engine: DatabaseEngine;

beforeAll(async () => {
  // What a power cut during the very first start leaves behind.
  fs.mkdirSync(join(dataDir, 'postgres.new'));
  fs.writeFileSync(join(dataDir, 'postgres.new/PG_VERSION'), '');
  engine = await open();
  await engine.pool.query('CREATE TABLE days (day date)');
}, 120_000);

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

afterAll(async () => {
  await engine.close();
  fs.rmSync(dataDir, { recursive: true });
});

it('flushes the write-ahead log to the disk before a commit returns', async () => {
  const flushed: number[] = [];
  const { fsyncSync } = fs;
  vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    fsyncSync(descriptor);
    flushed.push(fs.fstatSync(descriptor).ino);
  });
  await engine.pool.query("INSERT INTO days VALUES ('2027-03-28')");

  const log = join(dataDir, 'postgres/pg_wal');
  const logFiles = fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino);
  expect(flushed.filter((file) => logFiles.includes(file))).toHaveLength(1);
});

it('refuses to open a folder that is in use', async () => {
  await expect(open()).rejects.toThrow(`Another server is using the data folder ${dataDir}`);
});

it('keeps its data over a restart, and reads days as text', async () => {
  await engine.pool.query("INSERT INTO days VALUES ('2027-10-31')");
  await engine.close();
  engine = await open();
  expect((await engine.pool.query('SELECT day FROM days')).rows).toContainEqual({ day: '2027-10-31' });
});

it('checkpoints and vacuums by itself', async () => {
  await engine.close();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  engine = await open();
  const state = async () => {
    const { rows } = await engine.pool.query(
      "SELECT checkpoint_lsn, pg_relation_size('churn')::int AS bytes FROM pg_control_checkpoint()",
    );
    return rows[0];
  };
  await engine.pool.query('CREATE TABLE churn AS SELECT generate_series(1, 5000); DELETE FROM churn');
  const before = await state();

  vi.advanceTimersByTime(5 * 60_000);
  const after = await state();
  expect(after.checkpoint_lsn).not.toBe(before.checkpoint_lsn);
  expect(after.bytes).toBeLessThan(before.bytes);
});
