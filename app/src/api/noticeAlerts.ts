import type { List, Notice } from '@attendance/core/contract';
import { request } from './http';

// These name their session's token, since they start before the screens know of it.

export const fetchLatestNotices = (token: string): Promise<List<Notice>> =>
  request('GET', '/me/notices', { token });

export const registerPushToken = (pushToken: string, token: string): Promise<void> =>
  request('PUT', '/me/push-token', { data: { token: pushToken }, token });
