import { Socket } from 'node:net';
import type { PoolClient } from 'pg';
import type { ServerContext } from '../context';
import { Announcer, LIVE_CHANNEL } from '../live/announcer';
import { NoticeListPush, type PushService } from '../services/push';
import { Db } from './db';
import { runStatement } from './statements';
import type { Instant } from './tables';

export interface Write {
  db: Db;
  /** Read once, before waiting for a connection or a lock. */
  now: Instant;
  live: Announcer;
  push: PushService;
}

const NOTIFY = `select pg_notify('${LIVE_CHANNEL}', payload) from unnest($1::text[]) payload`;

const dbOfClient = new WeakMap<PoolClient, Db>();

function dbOn(client: PoolClient): Db {
  const db = dbOfClient.get(client) ?? new Db(client);
  dbOfClient.set(client, db);
  return db;
}

/** Waits for all, so that nothing is still running on a connection that goes back to the pool. */
async function together<A, B>(first: Promise<A>, second: Promise<B>): Promise<B> {
  await Promise.allSettled([first, second]);
  await first;
  return second;
}

/** Statements that are started before the next wait go out in one write. The embedded database has no socket. */
function batchWrites({ connection: { stream } }: PoolClient): void {
  if (!(stream instanceof Socket)) return;
  stream.cork();
  queueMicrotask(() => stream.uncork());
}

async function commit(client: PoolClient, payloads: string[]): Promise<void> {
  batchWrites(client);
  const notified = payloads.length > 0 ? runStatement(client, NOTIFY, [payloads]) : Promise.resolve(null);
  const { command } = await together(notified, client.query('commit'));
  if (command !== 'COMMIT') throw new Error('The transaction was rolled back.');
}

/** One READ COMMITTED transaction. Its notices and live messages go out if, and only if, it commits. */
export async function transact<T>(context: ServerContext, work: (write: Write) => Promise<T>): Promise<T> {
  const now = context.clock.now();
  const client = await context.engine.pool.connect();
  const base = { db: dbOn(client), now, live: new Announcer() };
  const push = new NoticeListPush(base, context.mail !== null);
  let broken = false;
  try {
    batchWrites(client);
    const result = await together(
      client.query('begin isolation level read committed'),
      work({ ...base, push }),
    );
    await push.save();
    await commit(client, base.live.payloads());
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
