import { idField, listOf, memberPatch, memberShape, rosterEntryInput } from '@attendance/core/contract';
import { mayActFor, ownMemberIds } from '@attendance/core/rules';
import { coachesOnly, readTeam, writeTeam } from '../../access/teamAccess';
import { type Feature, idParams, noContent } from '../../http/api';
import { listMembers, loadMember } from './memberViews';
import { addRosterEntry, changeRole, removeMember, unlinkGuardian } from './memberWrites';

export const memberRoutes: Feature = (api, context) => {
  api.get(
    '/teams/:id/members',
    {
      schema: {
        summary: "A team's members, by name",
        params: idParams,
        response: { 200: listOf(memberShape) },
      },
    },
    async ({ caller, params }) => ({
      items: await listMembers(await readTeam(context, caller, ['teams', params.id])),
    }),
  );

  api.post(
    '/teams/:id/members',
    {
      schema: {
        summary: 'Add a roster entry without an account (coach)',
        params: idParams,
        body: rosterEntryInput,
        response: { 201: memberShape },
      },
    },
    ({ caller, params, body }) =>
      writeTeam(context, caller, { target: ['teams', params.id], allow: coachesOnly }, (write) =>
        addRosterEntry(write, body),
      ),
  );

  api.patch(
    '/members/:id',
    {
      schema: {
        summary: "Change a member's role (coach)",
        params: idParams,
        body: memberPatch,
        response: { 200: memberShape },
      },
    },
    ({ caller, params: { id }, body: { role } }) =>
      writeTeam(
        context,
        caller,
        {
          target: ['members', id],
          load: (db) => loadMember(db, id),
          allow: coachesOnly,
          evenIfLapsed: () => role === 'coach',
        },
        (write, member) => changeRole(write, member, role),
      ),
  );

  api.delete(
    '/members/:id',
    {
      schema: {
        summary: 'Leave, take my child out, or remove a member (coach)',
        params: idParams,
        response: noContent,
      },
    },
    ({ caller, params: { id } }) =>
      writeTeam(
        context,
        caller,
        {
          target: ['members', id],
          load: (db) => loadMember(db, id),
          allow: ({ standing }) => mayActFor(standing, id),
          evenIfLapsed: ({ standing }) => ownMemberIds(standing).includes(id),
        },
        removeMember,
      ),
  );

  api.delete(
    '/members/:id/guardians/:userId',
    {
      schema: {
        summary: "Remove a parent's link to a child (coach)",
        params: idParams.extend({ userId: idField }),
        response: noContent,
      },
    },
    ({ caller, params: { id, userId } }) =>
      writeTeam(
        context,
        caller,
        {
          target: ['members', id],
          load: async (db) =>
            (await loadMember(db, id))?.guardians.find((guardian) => guardian.userId === userId),
          allow: coachesOnly,
        },
        (write) => unlinkGuardian(write, id, userId),
      ),
  );
};
