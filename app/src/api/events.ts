import type { EventDetail, EventPatch, EventScope, TeamEvent } from '@attendance/core/contract';
import { LIMITS } from '@attendance/core/rules';
import { request, requestAllPages } from './http';

export const fetchUpcomingEvents = (teamId: string): Promise<TeamEvent[]> =>
  requestAllPages(`/teams/${teamId}/events`, { limit: LIMITS.pageSize });

export const fetchEvent = (eventId: string): Promise<EventDetail> =>
  request('GET', `/events/${encodeURIComponent(eventId)}`);

export const updateEvent = (eventId: string, data: EventPatch, scope?: EventScope): Promise<EventDetail> =>
  request('PATCH', `/events/${eventId}`, { data, params: { scope } });
