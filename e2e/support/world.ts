import { randomUUID } from 'node:crypto';
import type {
  Answer,
  EventDetail,
  EventInput,
  Joined,
  PersonalInvite,
  Team,
} from '@attendance/core/contract';
import { dayIn, instantAt, MINUTE_MS, shiftDay, toInstant, toMillis } from '@attendance/core/rules';
import { type Account, signUp } from '../../scripts/lib/caller';

export type Person = Account & { email: string; name: string };
export type Player = Person & { memberId: string };
export type Parent = Person & { childIds: string[] };

const ZONE = 'Europe/Berlin';

/** The people around the one who holds the device. They act through the real API. */
export class World {
  readonly url = String(process.env.EXPO_PUBLIC_SERVER_URL);

  newEmail(): string {
    return `${randomUUID()}@example.com`;
  }

  /** The day in Berlin, so many days from today. */
  day(fromToday: number): string {
    return shiftDay(dayIn(new Date(), ZONE), fromToday);
  }

  at(fromToday: number, time = '17:00'): string {
    return instantAt(this.day(fromToday), time, ZONE);
  }

  async person(name: string, accountKind: 'player' | 'parent' = 'player'): Promise<Person> {
    const email = this.newEmail();
    return { ...(await signUp(this.url, { email, name, birthday: '1985-04-12', accountKind })), email, name };
  }

  async team(name = 'Lions', coachName = 'Carla Coach'): Promise<{ team: Team; coach: Player }> {
    const coach = await this.person(coachName);
    const team = await coach.call<Team>('POST', '/teams', { name, sport: 'Football', timeZone: ZONE });
    return { team, coach: { ...coach, memberId: String(team.selfMemberId) } };
  }

  async player(team: Team, name = 'Paul Player'): Promise<Player> {
    const person = await this.person(name);
    const { members } = await person.call<Joined>('POST', `/invites/${team.inviteCode}/join`, {
      myself: true,
    });
    return { ...person, memberId: String(members[0]?.id) };
  }

  async addChildren(parent: Person, team: Team, names: string[]): Promise<string[]> {
    const children = names.map((name) => ({ name, birthday: this.day(-3700) }));
    const { members } = await parent.call<Joined>('POST', `/invites/${team.inviteCode}/join`, { children });
    return names.map((name) => String(members.find((member) => member.name === name)?.id));
  }

  async parent(team: Team, childNames = ['Kim'], name = 'Maria Mother'): Promise<Parent> {
    const person = await this.person(name, 'parent');
    return { ...person, childIds: await this.addChildren(person, team, childNames) };
  }

  async secondParent(issuer: Person, childId: string, name = 'Frank Father'): Promise<Person> {
    const person = await this.person(name, 'parent');
    const { code } = await issuer.call<PersonalInvite>('POST', `/members/${childId}/invite`, {
      as: 'guardian',
    });
    await person.call('POST', `/invites/${code}/join`, {});
    return person;
  }

  /** A training of 90 minutes, by default in three days at 17:00. */
  event(coach: Person, team: Team, input: Partial<EventInput> = {}): Promise<EventDetail> {
    const { startsAt = this.at(3) } = input;
    const endsAt = toInstant(toMillis(startsAt) + 90 * MINUTE_MS);
    return coach.call('POST', `/teams/${team.id}/events`, {
      type: 'training',
      title: 'Training',
      startsAt,
      endsAt,
      ...input,
    });
  }

  answer(
    person: Person,
    event: { id: string },
    memberId: string,
    status: string,
    reason?: string,
  ): Promise<Answer> {
    return person.call('PUT', `/events/${event.id}/answers/${memberId}`, { status, reason });
  }

  async answerOf(viewer: Person, event: { id: string }, memberId: string): Promise<Answer | undefined> {
    const { answers } = await viewer.call<EventDetail>('GET', `/events/${event.id}`);
    return answers.find((answer) => answer.memberId === memberId);
  }
}
