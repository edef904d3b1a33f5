import type { Answer } from '@attendance/core/contract';
import type { QueuedAnswer } from '../offline/queuedAnswers';
import { request } from './http';

export function sendAnswer(queued: QueuedAnswer, token: string): Promise<Answer> {
  const { status, reason, opId, baseVersion } = queued;
  const url = `/events/${queued.eventId}/answers/${queued.memberId}`;
  return status === null
    ? request('DELETE', url, { token, params: { opId, baseVersion } })
    : request('PUT', url, { token, data: { status, reason, opId, baseVersion } });
}
