import type { Joined, Member, Team } from '@attendance/core/contract';
import { type Day, shiftDay, shiftYears } from '@attendance/core/rules';
import { type Account, type Caller, signUp } from '../lib/caller';

export const DEMO_SIGN_INS = {
  coach: 'coach@example.com',
  player: 'player@example.com',
  parent: 'parent@example.com',
} as const;

const PLAYERS = ['Emre Yılmaz', 'Paul Richter', 'Noah Okafor', 'Lina Vogel', 'Finn Brandt'];
const FAMILIES = [
  { parent: 'Marta Kowalska', child: 'Kuba Kowalski' },
  { parent: 'Stefan Roth', child: 'Hanna Roth' },
  { parent: 'Amira Haddad', child: 'Sami Haddad' },
  { parent: 'Elena Conti', child: 'Luca Conti' },
];

/** A member, with the account that answers for them. */
export interface DemoMember {
  id: string;
  call: Caller;
}

export interface DemoSquad {
  team: Team;
  accounts: Record<keyof typeof DEMO_SIGN_INS, Account>;
  coach: DemoMember;
  player: DemoMember;
  children: DemoMember[];
  teammates: DemoMember[];
}

export async function seedSquad(baseUrl: string, today: Day, timeZone: string): Promise<DemoSquad> {
  const born = (years: number, daysAgo: number): Day => shiftDay(shiftYears(today, -years), -daysAgo);
  const coach = await signUp(baseUrl, {
    email: DEMO_SIGN_INS.coach,
    name: 'Katrin Sommer',
    birthday: born(41, 120),
  });
  const team = await coach.call<Team>('POST', '/teams', {
    name: 'SV Mainufer U17',
    sport: 'Football',
    timeZone,
  });
  const join = async ({ call }: Account, who: object): Promise<DemoMember[]> => {
    const { members } = await call<Joined>('POST', `/invites/${team.inviteCode}/join`, who);
    return members.map(({ id }) => ({ id, call }));
  };

  const player = await signUp(baseUrl, {
    email: DEMO_SIGN_INS.player,
    name: 'Jonas Weber',
    birthday: born(16, 200),
  });
  const [playerMember] = await join(player, { myself: true });
  if (!playerMember || !team.selfMemberId) throw new Error('The server made no member for the demo.');

  const parent = await signUp(baseUrl, {
    email: DEMO_SIGN_INS.parent,
    name: 'Anna Becker',
    birthday: born(44, 60),
    accountKind: 'parent',
  });
  const children = await join(parent, {
    children: [
      { name: 'Mia Becker', birthday: born(15, 90) },
      { name: 'Ben Becker', birthday: born(14, 30) },
    ],
  });

  const teammates: DemoMember[] = [];
  for (const [index, name] of PLAYERS.entries()) {
    const profile = { email: `player${index + 2}@example.com`, name, birthday: born(17, index * 50) };
    teammates.push(...(await join(await signUp(baseUrl, profile), { myself: true })));
  }
  for (const [index, family] of FAMILIES.entries()) {
    const account = await signUp(baseUrl, {
      email: `parent${index + 2}@example.com`,
      name: family.parent,
      birthday: born(42, index * 70 + 20),
      accountKind: 'parent',
    });
    const child = { name: family.child, birthday: born(15, index * 60 + 40) };
    teammates.push(...(await join(account, { children: [child] })));
  }
  await coach.call<Member>('POST', `/teams/${team.id}/members`, {
    name: 'Theo Lang',
    birthday: born(15, 170),
  });

  return {
    team,
    accounts: { coach, player, parent },
    coach: { id: team.selfMemberId, call: coach.call },
    player: playerMember,
    children,
    teammates,
  };
}
