import type { List, Notice } from '@attendance/core/contract';
import { request } from './http';

export const fetchNotices = (cursor?: string): Promise<List<Notice>> =>
  request('GET', '/me/notices', { params: { cursor } });

export const markNoticesRead = (): Promise<void> => request('POST', '/me/notices/read');

export const registerPushToken = (token: string): Promise<void> =>
  request('PUT', '/me/push-token', { data: { token } });
