import type { Carpool, CarpoolInput, CarpoolList } from '@attendance/core/contract';
import { request } from './http';

export const fetchCarpools = (eventId: string): Promise<CarpoolList> =>
  request('GET', `/events/${encodeURIComponent(eventId)}/carpools`);

export const offerCar = (eventId: string, data: CarpoolInput): Promise<Carpool> =>
  request('POST', `/events/${eventId}/carpools`, { data });

export const withdrawCar = (carpoolId: string): Promise<void> => request('DELETE', `/carpools/${carpoolId}`);

export const takeSeat = (carpoolId: string, memberId: string): Promise<Carpool> =>
  request('PUT', `/carpools/${carpoolId}/rides/${memberId}`);

export const freeSeat = (carpoolId: string, memberId: string): Promise<void> =>
  request('DELETE', `/carpools/${carpoolId}/rides/${memberId}`);
