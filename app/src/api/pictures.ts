import type { Member, Team, User } from '@attendance/core/contract';
import { pictureForm } from '../platform/pictureForm';
import { request } from './http';

const UPLOAD_PATIENCE_MS = 60_000;

async function upload<T>(url: string, uri: string): Promise<T> {
  return request('PUT', url, { data: await pictureForm(uri), timeout: UPLOAD_PATIENCE_MS });
}

export const uploadMyPhoto = (uri: string): Promise<User> => upload('/me/photo', uri);

export const uploadLogo = (teamId: string, uri: string): Promise<Team> =>
  upload(`/teams/${teamId}/logo`, uri);

export const uploadMemberPhoto = (memberId: string, uri: string): Promise<Member> =>
  upload(`/members/${memberId}/photo`, uri);
