import type { Subscription } from '@attendance/core/contract';
import { request } from './http';

export const changeSubscription = (
  teamId: string,
  action: 'purchase' | 'restore' | 'lapse',
): Promise<Subscription> => request('POST', `/teams/${teamId}/subscription/${action}`);
