import type { User, UserPatch } from '@attendance/core/contract';
import { request } from './http';

export const fetchMe = (): Promise<User> => request('GET', '/me');

export const updateMe = (data: UserPatch): Promise<User> => request('PATCH', '/me', { data });
