import {
  absenceInput,
  absenceListQuery,
  absencePatch,
  absenceShape,
  listOf,
  memberScheduleShape,
} from '@attendance/core/contract';
import { mayActFor } from '@attendance/core/rules';
import { readTeam, type WriteRules, writeTeam } from '../../access/teamAccess';
import { type Feature, idParams, noContent } from '../../http/api';
import { found, Refusal } from '../../http/refusal';
import { loadMember } from '../members/memberViews';
import { findAbsence, listAbsences, type StoredAbsence, viewSchedule } from './absenceViews';
import { addAbsence, deleteAbsence, editAbsence, loadAbsentee } from './absenceWrites';

function storedAbsence(id: string, newMemberId?: string): WriteRules<StoredAbsence> {
  return {
    target: ['absences', id],
    load: (db) => findAbsence(db, id),
    allow: ({ standing }, { memberId }) =>
      mayActFor(standing, memberId) && mayActFor(standing, newMemberId ?? memberId),
  };
}

export const absenceRoutes: Feature = (api, context) => {
  api.get(
    '/teams/:id/absences',
    {
      schema: {
        summary: "A team's absences, by first day",
        params: idParams,
        querystring: absenceListQuery,
        response: { 200: listOf(absenceShape) },
      },
    },
    async ({ caller, params, query }) =>
      listAbsences(await readTeam(context, caller, ['teams', params.id]), query),
  );

  api.post(
    '/teams/:id/absences',
    {
      schema: {
        summary: 'Record an absence',
        params: idParams,
        body: absenceInput,
        response: { 201: absenceShape },
      },
    },
    ({ caller, params, body }) =>
      writeTeam(
        context,
        caller,
        {
          target: ['teams', params.id],
          load: (db) => loadAbsentee(db, params.id, body.memberId),
          allow: ({ standing }) => mayActFor(standing, body.memberId),
        },
        (write, absentee) => addAbsence(write, absentee, body),
      ),
  );

  api.patch(
    '/absences/:id',
    {
      schema: {
        summary: 'Change an absence',
        params: idParams,
        body: absencePatch,
        response: { 200: absenceShape },
      },
    },
    ({ caller, params, body }) =>
      writeTeam(context, caller, storedAbsence(params.id, body.memberId), (write, absence) =>
        editAbsence(write, absence, body),
      ),
  );

  api.delete(
    '/absences/:id',
    { schema: { summary: 'Delete an absence', params: idParams, response: noContent } },
    ({ caller, params }) => writeTeam(context, caller, storedAbsence(params.id), deleteAbsence),
  );

  api.get(
    '/members/:id/schedule',
    {
      schema: {
        summary: "A member's absences and answers, to preview an absence",
        params: idParams,
        response: { 200: memberScheduleShape },
      },
    },
    async ({ caller, params }) => {
      const access = await readTeam(context, caller, ['members', params.id]);
      found(await loadMember(access.db, params.id));
      if (!mayActFor(access.standing, params.id)) throw new Refusal('not_allowed');
      return viewSchedule(access, params.id);
    },
  );
};
