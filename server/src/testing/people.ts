import type { Joined, PersonalInvite, Team, TeamInput } from '@attendance/core/contract';
import { startSession } from '../access/sessions';
import { transact } from '../db/transact';
import { findOrCreateUser } from '../features/accounts/users';
import { Client } from './client';
import type { TestServer } from './testServer';

export type Person = Client & { token: string; userId: string; name: string; email: string };
export type Player = Person & { memberId: string };
export type Parent = Person & { childIds: string[] };

/** Signed in with a finished profile, in any sign-in mode. The address is made from the name. */
export async function makeUser(
  { app, context }: TestServer,
  name: string,
  birthday = '1985-04-12',
): Promise<Person> {
  const email = `${name.toLowerCase().replace(/[^a-z0-9]+/g, '.')}@example.com`;
  const { userId, token } = await transact(context, async (write) => {
    const id = await findOrCreateUser(write, email, 'en');
    return { userId: id, token: await startSession(write, id, context.settings.signIn) };
  });
  const person = Object.assign(new Client(app, token), { token, userId, name, email });
  await person.patch('/me', { name, birthday });
  return person;
}

/** A team in Berlin. It is subscribed for years unless `trial` is set, so that tests can move the clock. */
export async function makeTeam(
  server: TestServer,
  {
    coachName = 'Carla Coach',
    trial = false,
    ...input
  }: Partial<TeamInput> & { coachName?: string; trial?: boolean } = {},
): Promise<{ team: Team; coach: Player }> {
  const user = await makeUser(server, coachName);
  const { id } = await user.post<Team>('/teams', {
    name: 'Lions',
    sport: 'Football',
    timeZone: 'Europe/Berlin',
    ...input,
  });
  if (!trial) {
    await server.context.db
      .updateTable('teams')
      .set({ subscriptionExpiresAt: '2199-01-01T00:00:00Z' })
      .where('id', '=', id)
      .execute();
  }
  const team = await user.get<Team>(`/teams/${id}`);
  return { team, coach: Object.assign(user, { memberId: String(team.selfMemberId) }) };
}

export async function lapse({ context, clock }: TestServer, team: Team): Promise<void> {
  await context.db
    .updateTable('teams')
    .set({ trialEndsAt: clock.now(), subscriptionExpiresAt: null })
    .where('id', '=', team.id)
    .execute();
}

export async function makePlayer(server: TestServer, team: Team, name = 'Paul Player'): Promise<Player> {
  const user = await makeUser(server, name);
  const { members } = await user.post<Joined>(`/invites/${team.inviteCode}/join`, { myself: true });
  return Object.assign(user, { memberId: String(members[0]?.id) });
}

/** A parent who does not play. `childIds` is in the order of `childNames`. */
export async function makeParent(
  server: TestServer,
  team: Team,
  name = 'Maria Mother',
  childNames = ['Kim'],
): Promise<Parent> {
  const user = await makeUser(server, name);
  const children = childNames.map((child) => ({ name: child, birthday: '2017-03-09' }));
  const { members } = await user.post<Joined>(`/invites/${team.inviteCode}/join`, { children });
  const childIds = childNames.map((child) => String(members.find((member) => member.name === child)?.id));
  return Object.assign(user, { childIds });
}

/** Linked to the child through a personal invite from `issuer`. */
export async function makeSecondParent(
  server: TestServer,
  issuer: Client,
  childId: string,
  name = 'Frank Father',
): Promise<Parent> {
  const user = await makeUser(server, name);
  const { code } = await issuer.post<PersonalInvite>(`/members/${childId}/invite`, { as: 'guardian' });
  await user.post(`/invites/${code}/join`, {});
  return Object.assign(user, { childIds: [childId] });
}
