import { type Reminded, remindedShape } from '@attendance/core/contract';
import { reminderRefusal, waitUntilNextReminder } from '@attendance/core/rules';
import { coachesOnly, type TeamWrite, writeTeam } from '../../access/teamAccess';
import type { Row } from '../../db/tables';
import { type Feature, idParams } from '../../http/api';
import { Refusal, tooSoon } from '../../http/refusal';
import { findEvent } from '../events/findEvent';
import { remindUnanswered } from './remind';

async function remindNow(write: TeamWrite, event: Row<'events'>): Promise<Reminded> {
  const refusal = reminderRefusal(event, write.now);
  if (refusal) throw new Refusal(refusal);
  const waitMs = waitUntilNextReminder(event.manualRemindedAt, write.now);
  if (waitMs > 0) throw tooSoon(waitMs);
  return { reminded: await remindUnanswered(write, write.team, event, write.userId) };
}

export const reminderRoutes: Feature = (api, context) => {
  api.post(
    '/events/:id/remind',
    {
      schema: {
        summary: 'Remind those who have not answered, once an hour (coach)',
        params: idParams,
        response: { 200: remindedShape },
      },
    },
    ({ caller, params: { id } }) =>
      writeTeam(
        context,
        caller,
        { target: ['events', id], load: (db) => findEvent(db, id), allow: coachesOnly },
        remindNow,
      ),
  );
};
