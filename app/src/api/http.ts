import type { List, RefusalBody } from '@attendance/core/contract';
import { SERVER_TIME_HEADER } from '@attendance/core/rules';
import { type AxiosRequestConfig, create } from 'axios';
import { serverUrl } from '../platform/serverUrl';
import { syncClock } from '../stores/clock';
import { setOffline } from '../stores/connection';
import { useSession } from '../stores/session';
import { RequestFailure } from './failure';

/** A connection that hangs this long counts as offline. */
export const PATIENCE_MS = 8000;

const transport = create({ baseURL: serverUrl, timeout: PATIENCE_MS, validateStatus: null });

export interface RequestOptions extends Pick<AxiosRequestConfig, 'params' | 'data' | 'timeout' | 'headers'> {
  /** Default: the token of whoever is signed in. */
  token?: string;
}

export function bearer(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function expireSession(token: string | null): void {
  if (token && useSession.getState().token === token) useSession.setState({ token: null, expired: true });
}

/** Resolves with the reply's body, or throws a `RequestFailure`. */
export async function request<T = void>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  { token: givenToken, headers, ...options }: RequestOptions = {},
): Promise<T> {
  const token = givenToken ?? useSession.getState().token;
  const response = await transport
    .request({ method, url, headers: { ...headers, ...bearer(token) }, ...options })
    .catch(() => null);

  // A reply without the server's clock came from something in between: a hotspot's portal, or a proxy.
  const serverTime: unknown = response?.headers[SERVER_TIME_HEADER];
  if (!response || typeof serverTime !== 'string') {
    setOffline(true);
    throw new RequestFailure(null);
  }
  syncClock(serverTime);
  const refusal = response.status < 400 ? null : (response.data as { error: RefusalBody }).error;
  setOffline(refusal?.code === 'unavailable');
  if (response.status < 400) return response.data as T;
  if (refusal?.code === 'signed_out') expireSession(token);
  throw new RequestFailure(refusal ?? null);
}

export async function requestAllPages<T>(url: string, params: object = {}): Promise<T[]> {
  const items: T[] = [];
  let cursor: string | undefined;
  do {
    const page: List<T> = await request('GET', url, { params: { ...params, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
