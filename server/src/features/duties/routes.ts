import { dutyInput, dutyPatch, dutyShape, listOf } from '@attendance/core/contract';
import { coachesOnly, readTeam, writeTeam } from '../../access/teamAccess';
import { type Feature, idParams, noContent } from '../../http/api';
import { addDuty, changeDuty, deleteDuty, findDuty, loadDuties, mayChangeDuty } from './duties';

export const dutyRoutes: Feature = (api, context) => {
  api.get(
    '/events/:id/duties',
    { schema: { summary: "An event's duties", params: idParams, response: { 200: listOf(dutyShape) } } },
    async ({ caller, params: { id } }) => {
      const { db } = await readTeam(context, caller, ['events', id]);
      return { items: await loadDuties(db, id) };
    },
  );

  api.post(
    '/events/:id/duties',
    {
      schema: {
        summary: 'Add a duty (coach)',
        params: idParams,
        body: dutyInput,
        response: { 201: dutyShape },
      },
    },
    ({ caller, params: { id }, body }) =>
      writeTeam(context, caller, { target: ['events', id], allow: coachesOnly }, (write) =>
        addDuty(write, id, body),
      ),
  );

  api.patch(
    '/duties/:id',
    {
      schema: {
        summary: 'Take, release or finish a duty; a coach also assigns and renames',
        params: idParams,
        body: dutyPatch,
        response: { 200: dutyShape },
      },
    },
    ({ caller, params: { id }, body }) =>
      writeTeam(
        context,
        caller,
        {
          target: ['duties', id],
          load: (db) => findDuty(db, id),
          allow: (access, duty) => mayChangeDuty(access, duty, body),
        },
        (write, duty) => changeDuty(write, duty, body),
      ),
  );

  api.delete(
    '/duties/:id',
    { schema: { summary: 'Delete a duty (coach)', params: idParams, response: noContent } },
    ({ caller, params: { id } }) =>
      writeTeam(
        context,
        caller,
        { target: ['duties', id], load: (db) => findDuty(db, id), allow: coachesOnly },
        deleteDuty,
      ),
  );
};
