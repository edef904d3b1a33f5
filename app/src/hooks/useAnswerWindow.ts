import type { Team } from '@attendance/core/contract';
import { type AnswerWindow, type ClosedReason, closedReason } from '@attendance/core/rules';
import { useByClock } from '../stores/clock';
import { useReadOnly } from './useWriteBlock';

export interface AnswerWindowState {
  /** Why players and parents cannot answer now. */
  closedBy: ClosedReason | 'team_read_only' | null;
  mayAnswer: boolean;
}

/** Follows the server's clock, so a deadline closes the buttons while the screen is open. */
export function useAnswerWindow(team: Team, event: AnswerWindow): AnswerWindowState {
  const readOnly = useReadOnly(team);
  const reason = useByClock((now) => closedReason(event, now, false));
  const open = useByClock((now) => closedReason(event, now, team.isCoach) === null);
  return { closedBy: readOnly && !event.cancelled ? 'team_read_only' : reason, mayAnswer: open && !readOnly };
}
