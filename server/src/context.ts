import type { Db } from './db/db';
import type { DatabaseEngine } from './db/engine/openDatabase';
import type { Clock } from './services/clock';
import type { MailService } from './services/mail';
import type { Settings } from './settings';

/** What the server is built from. */
export interface ServerParts {
  settings: Settings;
  engine: DatabaseEngine;
  clock: Clock;
  mail: MailService | null;
  /** Writes a line to the operator's terminal, apart from the log. */
  print(line: string): void;
}

export interface ServerContext extends ServerParts {
  /** For reads. Inside a transaction use that transaction's `db`, or the embedded database waits forever. */
  db: Db;
}
