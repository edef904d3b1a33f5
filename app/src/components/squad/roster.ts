import type { Member, PersonalInviteInput } from '@attendance/core/contract';
import { type Day, isAdultOn } from '@attendance/core/rules';

export type Reach = 'joined' | 'throughParent' | 'notReached';

export function reachOf({ hasAccount, guardians }: Member): Reach {
  if (hasAccount) return 'joined';
  return guardians.length > 0 ? 'throughParent' : 'notReached';
}

export function inviteProgress(members: Member[]): Record<Reach, number> {
  const progress = { joined: 0, throughParent: 0, notReached: 0 };
  for (const member of members) progress[reachOf(member)] += 1;
  return progress;
}

/** The personal invite that fits a member. Teammates get no birthday, and so no invite. */
export function personalInviteFor(
  { hasAccount, birthday }: Member,
  today: Day,
): PersonalInviteInput['as'] | null {
  if (hasAccount || !birthday) return null;
  return isAdultOn(birthday, today) ? 'self' : 'guardian';
}

export function namesOf(people: { name: string }[]): string {
  return people.map(({ name }) => name).join(', ');
}
