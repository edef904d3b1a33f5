import { randomUUID } from 'node:crypto';
import { v5 as namedUuid } from 'uuid';
import type { Db } from './db';

interface Creation {
  table: 'teams' | 'members' | 'events' | 'series' | 'absences' | 'duties';
  /** What the row will belong to. The write holds the lock that covers it. */
  ownerId: string;
  opId: string | undefined;
}

/** The caller's `opId` decides the id, so a request that is repeated after a lost reply finds the row that it made. */
export async function newRowId(
  { db, userId }: { db: Db; userId: string },
  { table, ownerId, opId }: Creation,
): Promise<{ id: string; repeated: boolean }> {
  if (opId === undefined) return { id: randomUUID(), repeated: false };
  const id = namedUuid([userId, table, ownerId, opId].join('/'), namedUuid.URL);
  const made = await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst();
  return { id, repeated: made !== undefined };
}
