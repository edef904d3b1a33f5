import type { About, DeletionPreview, User, UserPatch } from '@attendance/core/contract';
import { request } from './http';

export const fetchMe = (): Promise<User> => request('GET', '/me');

export const updateMe = (data: UserPatch): Promise<User> => request('PATCH', '/me', { data });

export const fetchDeletionPreview = (): Promise<DeletionPreview> => request('GET', '/me/deletion');

export const deleteMe = (): Promise<void> => request('DELETE', '/me');

export const fetchAbout = (): Promise<About> => request('GET', '/about');
