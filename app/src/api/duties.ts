import type { Duty, DutyInput, DutyPatch } from '@attendance/core/contract';
import { request, requestAllPages } from './http';

export const fetchDuties = (eventId: string): Promise<Duty[]> =>
  requestAllPages(`/events/${encodeURIComponent(eventId)}/duties`);

export const createDuty = (eventId: string, data: DutyInput): Promise<Duty> =>
  request('POST', `/events/${eventId}/duties`, { data });

export const updateDuty = (dutyId: string, data: DutyPatch): Promise<Duty> =>
  request('PATCH', `/duties/${dutyId}`, { data });

export const deleteDuty = (dutyId: string): Promise<void> => request('DELETE', `/duties/${dutyId}`);
