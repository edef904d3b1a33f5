import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { freePort } from './freePort';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The path of a PostgreSQL program: beside an `initdb` on PATH, or where Debian keeps it. */
export function postgresProgram(name: string): string {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((path) => existsSync(join(path, 'initdb')) || existsSync(join(path, 'initdb.exe')));
  if (!folder) throw new Error('Install PostgreSQL 15 or newer, and put the folder of `initdb` on PATH.');
  return join(folder, name);
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | null {
  if (process.getuid?.() !== 0) return null;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

export interface ThrowawayPostgres {
  /** The database `postgres`, as a superuser. */
  url: string;
  /** Stops without a checkpoint, as in a crash, and starts again on the same port. */
  crashAndRestart(): Promise<void>;
  /** Stops the server and deletes its files. */
  stop(): Promise<void>;
}

export async function startThrowawayPostgres(): Promise<ThrowawayPostgres> {
  const initdb = postgresProgram('initdb');
  const folder = mkdtempSync(join(tmpdir(), 'attendance-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const asOwner = { ...user, cwd: folder };
  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  let server: ChildProcess;

  async function connectOnce(): Promise<void> {
    const client = new pg.Client(url);
    await client.connect();
    await client.end();
  }

  async function start(): Promise<void> {
    const options = ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', '', '-N', '300'];
    server = spawn(postgresProgram('postgres'), options, { ...asOwner, stdio: 'ignore' });
    while (server.exitCode === null) {
      try {
        return await connectOnce();
      } catch {
        await sleep(50);
      }
    }
    throw new Error(`PostgreSQL did not start in ${folder}.`);
  }

  async function halt(): Promise<void> {
    if (server.exitCode !== null || server.signalCode !== null) return;
    const exited = once(server, 'exit');
    execFileSync(postgresProgram('pg_ctl'), ['stop', '-D', folder, '-m', 'immediate', '-W'], asOwner);
    await exited;
  }

  execFileSync(initdb, ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'], asOwner);
  await start();
  return {
    url,
    async crashAndRestart(): Promise<void> {
      await halt();
      await start();
    },
    async stop(): Promise<void> {
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
