import { beforeEach, expect, test } from 'vitest';
import {
  answer,
  answerSeenBy,
  listenAs,
  makeUser,
  noticesOf,
  withFamily,
  withTestServer,
} from '../../testing';

const server = withTestServer({ env: { LOG_LEVEL: 'debug' } });
const f = withFamily(server);
const SECRETS = /asthma|inhaler|illness|2017-03-09|maria\.mother@|"despiteAbsence":true/;

let otherParent;
beforeEach(async () => {
  otherParent = await makeUser(server, 'Olga Other');
  await otherParent.post(`/invites/${f.team.inviteCode}/join`, {
    children: [{ name: 'Olli', birthday: '2016-08-01' }],
  });
});

async function recordSecrets() {
  await answer(f.mother, f.tuesday, f.kim, 'in', { reason: 'asthma permitting' });
  await answer(f.coach, f.tuesday, f.kim, 'unsure', { reason: 'asthma again' });
  await f.coach.patch(`/events/${f.thursday.id}`, { answersLocked: true });
  const absence = await f.away('2027-05-10', '2027-05-14', { kind: 'illness', note: 'new inhaler' });
  await f.coach.patch(`/events/${f.tuesday.id}`, { place: 'Hall' });
  return absence;
}

/** Every read that the OpenAPI document names, with each id that could fit. */
async function readEverything(person, absence) {
  const { paths } = await person.get('/openapi.json');
  const ids = [f.team.id, f.tuesday.id, f.thursday.id, f.kim, absence.id, f.team.inviteCode];
  const urls = Object.keys(paths)
    .filter((path) => paths[path].get && path !== '/openapi.json')
    .flatMap((path) => ids.map((id) => path.replace(/{\w+}/g, id)));
  const outcomes = await Promise.all([...new Set(urls)].map((url) => person.send('GET', url)));
  return JSON.stringify(outcomes.map(({ body }) => body));
}

test('a teammate gets no reason, kind, note, year of birth or address from any route or socket', async () => {
  const teammates = [f.teammate, otherParent];
  const sockets = await Promise.all(teammates.map((person) => listenAs(server, person)));
  const absence = await recordSecrets();

  for (const person of teammates) {
    expect(await readEverything(person, absence)).not.toMatch(SECRETS);
    const writes = [
      await person.refusal('PUT', `/events/${f.tuesday.id}/answers/${f.kim}`, {
        status: 'out',
        baseVersion: 0,
      }),
      await person.refusal('PATCH', `/absences/${absence.id}`, {}),
      await person.post(`/invites/${f.team.inviteCode}/join`, { myself: true }),
    ];
    expect(JSON.stringify(writes)).not.toMatch(SECRETS);
  }
  for (const socket of sockets) {
    const messages = await socket.heard();
    expect(messages).toContainEqual({ type: 'answer.changed', teamId: f.team.id, eventId: f.tuesday.id });
    expect(new Set(messages.flatMap(Object.keys))).toEqual(new Set(['type', 'teamId', 'eventId']));
  }
});

test('a teammate sees the status, who is away on which days, and the day of a birthday', async () => {
  const absence = await recordSecrets();
  expect(await answerSeenBy(f.teammate, f.tuesday, f.kim)).toMatchObject({
    status: 'unsure',
    reason: null,
    absence: null,
  });
  expect(await answerSeenBy(f.teammate, f.thursday, f.kim)).toMatchObject({ status: 'out', absence: null });
  expect((await f.teammate.get(`/teams/${f.team.id}/absences`)).items).toEqual([
    { ...absence, kind: null, note: null },
  ]);
  const { items } = await f.teammate.get(`/teams/${f.team.id}/members`);
  expect(items.find(({ id }) => id === f.kim)).toMatchObject({
    birthday: null,
    birthdayMonthDay: '03-09',
    mine: false,
  });
});

test('the family and the coaches see it all, but notices and the log hold none of it', async () => {
  const absence = await recordSecrets();
  for (const person of [f.mother, f.coach]) {
    const everything = await readEverything(person, absence);
    for (const secret of ['asthma', 'inhaler', 'illness', '2017-03-09', '"despiteAbsence":true'])
      expect(everything).toContain(secret);
    const notices = await noticesOf(person);
    expect(notices).not.toEqual([]);
    expect(JSON.stringify(notices)).not.toMatch(SECRETS);
  }
  const log = server.logged.join('');
  expect(log).toContain('/invites/:code/join');
  expect(log).not.toMatch(SECRETS);
  for (const secret of [f.team.inviteCode, f.mother.token]) expect(log).not.toContain(secret);
});
