import type { Db } from '../../db/db';
import type { Row } from '../../db/tables';

export function findEvent(db: Db, id: string): Promise<Row<'events'> | undefined> {
  return db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirst();
}
