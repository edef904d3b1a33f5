import type { AnswerStatus } from './vocabulary';

export type CarRole = 'driver' | 'rider';

/** On an upcoming event, a driver who stops being In dissolves the car, and a rider who is Out frees the seat. */
export function givesUpPlace(role: CarRole, status: AnswerStatus | null): boolean {
  return role === 'driver' ? status !== 'in' : status === 'out';
}
