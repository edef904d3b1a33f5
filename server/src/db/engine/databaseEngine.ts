import pg from 'pg';

export interface DatabaseEngine {
  pool: pg.Pool;
  /**
   * Resolves once `NOTIFY channel` reaches `onPayload`. Payloads sent while the connection was down are
   * lost, so `onReconnect` is called when it is back.
   */
  listen(channel: string, onPayload: (payload: string) => void, onReconnect: () => void): Promise<void>;
  close(): Promise<void>;
}

/** Hears of trouble that no request is waiting for: a lost connection, failed upkeep. */
export type TroubleListener = (error: Error) => void;

const WAIT_FOR_CONNECTION_MS = 10_000;

export function createPool(config: pg.PoolConfig, onTrouble: TroubleListener): pg.Pool {
  // A day stays `YYYY-MM-DD`; as a Date, the server's own time zone would shift it.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (day: string): string => day);

  // With `pipeline`, statements that are started together share one round trip.
  const pool = new pg.Pool({
    connectionTimeoutMillis: WAIT_FOR_CONNECTION_MS,
    pipeline: true,
    types,
    ...config,
  });
  pool.on('error', onTrouble);
  // A client in use reports a lost connection to its query too, but an unheard `error` ends the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export function listenStatement(channel: string): string {
  return `LISTEN ${pg.escapeIdentifier(channel)}`;
}
