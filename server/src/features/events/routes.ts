import {
  eventDetailShape,
  eventInput,
  eventListQuery,
  eventPatch,
  eventShape,
  listOf,
  scopeQuery,
  seriesInput,
  seriesShape,
} from '@attendance/core/contract';
import { coachesOnly, readTeam, type WriteRules, writeTeam } from '../../access/teamAccess';
import { type Feature, idParams, noContent } from '../../http/api';
import { deleteEvent, editEvent } from './changeEvents';
import { createEvent, createSeries } from './createEvents';
import { loadEventPage, withOwnAnswers } from './eventLists';
import type { StoredEvent } from './eventStore';
import { loadEventDetail, toEventDetail } from './eventViews';
import { findEvent } from './findEvent';

function storedEvent(id: string): WriteRules<StoredEvent> {
  return { target: ['events', id], load: (db) => findEvent(db, id), allow: coachesOnly };
}

export const eventRoutes: Feature = (api, context) => {
  api.get(
    '/teams/:id/events',
    {
      schema: {
        summary: "A team's events, with my own people's answers",
        params: idParams,
        querystring: eventListQuery,
        response: { 200: listOf(eventShape) },
      },
    },
    async ({ caller, params, query }) => {
      const [access, page] = await Promise.all([
        readTeam(context, caller, ['teams', params.id]),
        loadEventPage(context.db, { teamId: params.id, now: context.clock.now() }, query),
      ]);
      return { ...page, items: await withOwnAnswers(access, page.items) };
    },
  );

  api.post(
    '/teams/:id/events',
    {
      schema: {
        summary: 'Create an event (coach)',
        params: idParams,
        body: eventInput,
        response: { 201: eventDetailShape },
      },
    },
    ({ caller, params, body }) =>
      writeTeam(context, caller, { target: ['teams', params.id], allow: coachesOnly }, (write) =>
        createEvent(write, body),
      ),
  );

  api.post(
    '/teams/:id/series',
    {
      schema: {
        summary: 'Create a weekly series of events (coach)',
        params: idParams,
        body: seriesInput,
        response: { 201: seriesShape },
      },
    },
    ({ caller, params, body }) =>
      writeTeam(context, caller, { target: ['teams', params.id], allow: coachesOnly }, (write) =>
        createSeries(write, body),
      ),
  );

  api.get(
    '/events/:id',
    {
      schema: {
        summary: "An event, with everyone's answers",
        params: idParams,
        response: { 200: eventDetailShape },
      },
    },
    async ({ caller, params: { id } }) => {
      const [access, detail] = await Promise.all([
        readTeam(context, caller, ['events', id]),
        loadEventDetail(context.db, id),
      ]);
      return toEventDetail(access, detail);
    },
  );

  api.patch(
    '/events/:id',
    {
      schema: {
        summary: 'Edit, lock, cancel or restore an event (coach)',
        params: idParams,
        querystring: scopeQuery,
        body: eventPatch,
        response: { 200: eventDetailShape },
      },
    },
    ({ caller, params, query, body }) =>
      writeTeam(context, caller, storedEvent(params.id), (write, event) =>
        editEvent(write, event, body, query.scope),
      ),
  );

  api.delete(
    '/events/:id',
    {
      schema: {
        summary: 'Delete an event (coach)',
        params: idParams,
        querystring: scopeQuery,
        response: noContent,
      },
    },
    ({ caller, params, query }) =>
      writeTeam(context, caller, storedEvent(params.id), (write, event) =>
        deleteEvent(write, event, query.scope),
      ),
  );
};
