import type { Relation } from './vocabulary';

/** Who a user is in one team. */
export interface TeamStanding {
  isCoach: boolean;
  /** Null for a parent who does not play. */
  selfMemberId: string | null;
  childMemberIds: readonly string[];
}

/** The closest relation to a member, which is also an answer's source. Null for a mere teammate. */
export function relationTo(standing: TeamStanding, memberId: string): Relation | null {
  if (standing.selfMemberId === memberId) return 'self';
  if (standing.childMemberIds.includes(memberId)) return 'parent';
  return standing.isCoach ? 'coach' : null;
}

/** Whoever may act for a member also sees their reasons, kinds of absence, notes and year of birth. */
export function mayActFor(standing: TeamStanding, memberId: string): boolean {
  return relationTo(standing, memberId) !== null;
}

export function ownMemberIds(standing: TeamStanding): string[] {
  const { selfMemberId, childMemberIds } = standing;
  return selfMemberId === null ? [...childMemberIds] : [selfMemberId, ...childMemberIds];
}
