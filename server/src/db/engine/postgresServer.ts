import pg from 'pg';
import { StartupError } from '../../startupError';
import { createPool, type DatabaseEngine, listenStatement, type TroubleListener } from './databaseEngine';

const RECONNECT_MS = 500;
const CONNECTION = { keepAlive: true, keepAliveInitialDelayMillis: 10_000, connectionTimeoutMillis: 10_000 };

interface Subscription {
  channel: string;
  onPayload: (payload: string) => void;
  onReconnect: () => void;
}

/** Listens on a connection of its own, which it reopens until the returned function is called. */
async function keepListening(
  config: pg.ClientConfig,
  { channel, onPayload, onReconnect }: Subscription,
  onTrouble: TroubleListener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on('error', onTrouble);
    client.on('notification', ({ payload = '' }) => onPayload(payload));
    try {
      await client.connect();
      await client.query(listenStatement(channel));
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', reconnectSoon);
  }

  function reconnectSoon(): void {
    if (!stopped) retry = setTimeout(() => void connect().then(onReconnect, reconnectSoon), RECONNECT_MS);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

export async function openPostgresServer(url: string, onTrouble: TroubleListener): Promise<DatabaseEngine> {
  const config = { connectionString: url, ...CONNECTION };
  // An instance that hangs in mid-transaction must not hold a team's lock against the others for good.
  const pool = createPool({ ...config, idle_in_transaction_session_timeout: 60_000 }, onTrouble);
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot use the database at DATABASE_URL (${message || code}). ` +
        'Check that PostgreSQL runs, and that host, user, password and database name are right.',
    );
  }

  const stops: (() => Promise<void>)[] = [];
  return {
    pool,
    async listen(channel, onPayload, onReconnect): Promise<void> {
      stops.push(await keepListening(config, { channel, onPayload, onReconnect }, onTrouble));
    },
    async close(): Promise<void> {
      await Promise.all([pool.end(), ...stops.map((stop) => stop())]);
    },
  };
}
