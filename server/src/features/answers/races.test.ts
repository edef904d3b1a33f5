import { shiftDay } from '@attendance/core/rules';
import { describe, expect, test } from 'vitest';
import {
  answer,
  answerPath,
  berlin,
  makeEvent,
  makeUser,
  onPostgresServer,
  withFamily,
  withTestServer,
} from '../../testing';

const server = withTestServer();
const f = withFamily(server);

describe.runIf(onPostgresServer)('at the same moment', () => {
  test('an absence, a new event, a moved event and an explicit answer leave no wrong answer, 300 times', async () => {
    const wrong = [];
    for (let round = 0; round < 300; round++) {
      const day = shiftDay('2027-06-01', round % 150);
      const startsAt = berlin(`${day} 17:00`);
      const [answered, moved] = [
        await makeEvent(f.coach, f.team, { startsAt }),
        await makeEvent(f.coach, f.team),
      ];
      // The first half adds an absence for each day, and the second half deletes them.
      const adding = round < 150;
      const [stored] = adding ? [] : (await f.mother.get(`/teams/${f.team.id}/absences?from=${day}`)).items;

      const [created] = await Promise.all([
        makeEvent(f.coach, f.team, { startsAt }),
        adding ? f.away(day, day) : f.mother.delete(`/absences/${stored.id}`),
        answer(f.mother, answered, f.kim, 'in'),
        f.coach.patch(`/events/${moved.id}`, { startsAt }),
      ]);
      const states = (await f.states(created, moved, answered)).join();
      if (states !== (adding ? 'automatic out,automatic out,in despite absence' : 'unanswered,unanswered,in'))
        wrong.push({ round, states });
    }
    expect(wrong).toEqual([]);
  }, 180_000);

  test('of differing answers that build on one version, one is saved', async () => {
    const outcomes = await Promise.all(
      ['in', 'unsure', 'out'].map((status) =>
        f.mother.send('PUT', answerPath(f.thursday, f.kim), { status, baseVersion: 0 }),
      ),
    );
    expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test('copies of one request write once', async () => {
    const saved = await Promise.all(
      Array.from({ length: 8 }, () => answer(f.mother, f.thursday, f.kim, 'in', { opId: 'tap' })),
    );
    expect(saved.map(({ version }) => version)).toEqual(Array(8).fill(1));
  });

  test('two coaches cannot both leave', async () => {
    await f.coach.patch(`/members/${f.teammate.memberId}`, { role: 'coach' });
    const outcomes = await Promise.all(
      [f.coach, f.teammate].map((coach) => coach.send('DELETE', `/members/${coach.memberId}`)),
    );
    expect(outcomes.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test('a double tap on Join adds nobody twice, and a personal invite links one person', async () => {
    const users = await Promise.all(['Ann', 'Ben', 'Cem'].map((name) => makeUser(server, name)));
    const { code } = await f.mother.post(`/members/${f.kim}/invite`, { as: 'guardian' });
    const outcomes = await Promise.all(users.map((user) => user.send('POST', `/invites/${code}/join`, {})));
    expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 404, 404]);

    const body = { myself: true, children: [{ name: 'Nia', birthday: '2018-01-01' }] };
    await Promise.all([1, 2, 3].map(() => users[0].post(`/invites/${f.team.inviteCode}/join`, body)));
    expect((await f.coach.get(`/teams/${f.team.id}/members`)).items).toHaveLength(6);
  });
});
