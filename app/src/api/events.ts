import type {
  EventDetail,
  EventInput,
  EventPatch,
  EventScope,
  List,
  Reminded,
  Series,
  SeriesInput,
  TeamEvent,
} from '@attendance/core/contract';
import { LIMITS } from '@attendance/core/rules';
import { request, requestAllPages } from './http';

export const fetchUpcomingEvents = (teamId: string): Promise<TeamEvent[]> =>
  requestAllPages(`/teams/${teamId}/events`, { limit: LIMITS.pageSize });

export const fetchPastEvents = (teamId: string, before: string, cursor?: string): Promise<List<TeamEvent>> =>
  request('GET', `/teams/${teamId}/events`, { params: { before, cursor } });

export const fetchEvent = (eventId: string): Promise<EventDetail> =>
  request('GET', `/events/${encodeURIComponent(eventId)}`);

export const updateEvent = (eventId: string, data: EventPatch, scope?: EventScope): Promise<EventDetail> =>
  request('PATCH', `/events/${eventId}`, { data, params: { scope } });

export const createEvent = (teamId: string, data: EventInput): Promise<TeamEvent> =>
  request('POST', `/teams/${teamId}/events`, { data });

export const createSeries = (teamId: string, data: SeriesInput): Promise<Series> =>
  request('POST', `/teams/${teamId}/series`, { data });

export const deleteEvent = (eventId: string, scope: EventScope): Promise<void> =>
  request('DELETE', `/events/${eventId}`, { params: { scope } });

export const remindUnanswered = (eventId: string): Promise<Reminded> =>
  request('POST', `/events/${eventId}/remind`);
