import type { Absence, AbsenceInput, Answer, EventDetail, Team } from '@attendance/core/contract';
import { beforeEach } from 'vitest';
import { makeParent, makePlayer, makeTeam, type Parent, type Player } from './people';
import { answerSeenBy, berlin, makeAbsence, makeEvent } from './schedule';
import type { TestServer } from './testServer';

export interface Family {
  team: Team;
  coach: Player;
  teammate: Player;
  mother: Parent;
  /** The member ids of her twins. */
  kim: string;
  lea: string;
  /** 11 and 13 May 2027 from 17:00 to 18:30, and 15 May from 10:00 to 11:30. Each closes a day earlier. */
  tuesday: EventDetail;
  thursday: EventDetail;
  match: EventDetail;
  /** The mother records an absence for Kim. */
  away(from: string, to: string | null, rest?: Partial<AbsenceInput>): Promise<Absence>;
  /** Kim's answers as her mother sees them, each in a word or three. */
  states(...events: { id: string }[]): Promise<string[]>;
}

export function describeAnswer(answer: Answer | undefined): string {
  if (!answer) return 'not listed';
  if (answer.source === 'absence') return `automatic ${answer.status}`;
  return `${answer.status ?? 'unanswered'}${answer.despiteAbsence ? ' despite absence' : ''}`;
}

/** Call after `withTestServer`. Each test starts with a mother of twins in a team with one week's events. */
export function withFamily(server: TestServer): Family {
  const family = {} as Family;
  beforeEach(async () => {
    const { team, coach } = await makeTeam(server);
    const mother = await makeParent(server, team, 'Maria Mother', ['Kim', 'Lea']);
    const [kim = '', lea = ''] = mother.childIds;
    Object.assign(family, {
      team,
      coach,
      teammate: await makePlayer(server, team),
      mother,
      kim,
      lea,
      tuesday: await makeEvent(coach, team),
      thursday: await makeEvent(coach, team, { startsAt: berlin('2027-05-13 17:00') }),
      match: await makeEvent(coach, team, {
        type: 'match',
        title: 'Match',
        startsAt: berlin('2027-05-15 10:00'),
      }),
      away: (from, to, rest) => makeAbsence(mother, team, { memberId: kim, from, to, ...rest }),
      states: (...events) =>
        Promise.all(events.map(async (event) => describeAnswer(await answerSeenBy(mother, event, kim)))),
    } satisfies Family);
  });
  return family;
}
