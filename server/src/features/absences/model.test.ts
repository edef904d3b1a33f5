import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emptyTables, makeParent, makeTeam, withTestServer } from '../../testing';
import { midnight, NaiveTeam } from '../../testing/naiveTeam';
import { STEPS, ZONES } from '../../testing/randomSteps';

const TOTAL_STEPS = Number(process.env.MODEL_STEPS ?? 600);
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const STEPS_A_TEAM = 100;
/** Each begins twelve days in which some of the zones change their clocks. */
const FIRST_DAYS = ['2027-03-09', '2027-03-25', '2027-08-31', '2027-09-28', '2027-10-28'];

const server = withTestServer({ env: { LOG_LEVEL: 'error' } });

async function startPlay(seed) {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS_A_TEAM * 20 });
  const pick = (choices) => choices[dice.pop() % choices.length];
  const [firstDay, timeZone] = [pick(FIRST_DAYS), pick(ZONES)];
  const model = new NaiveTeam(timeZone, midnight(firstDay, timeZone));
  await emptyTables(server.context.engine);
  server.clock.set(model.now);
  const { team, coach } = await makeTeam(server, { timeZone });
  const mother = await makeParent(server, team, 'Maria Mother', ['Kim', 'Lea']);
  const [kim, lea] = mother.childIds;
  return { model, clock: server.clock, firstDay, pick, team, coach, mother, kim, lea };
}

async function compare({ model, team, mother, kim, lea }, where) {
  const { items } = await mother.get(`/teams/${team.id}/events?from=2020-01-01T00:00Z&limit=200`);
  const expected = model.events.map((event) => {
    const counts = { in: 0, unsure: 0, out: 0, none: 1 };
    const answers = [kim, lea].map((memberId) => {
      const { absenceIds, ...answer } = model.answer(event, memberId);
      counts[answer.status ?? 'none'] += 1;
      return {
        ...answer,
        memberId,
        absence: absenceIds.length > 0 ? { id: expect.toBeOneOf(absenceIds) } : null,
      };
    });
    return { id: event.id, answers, counts };
  });
  expect(items, where).toMatchObject(expected);
  return expected.flatMap(({ answers }) =>
    answers.map(({ source, despiteAbsence }) => (despiteAbsence ? 'despite' : source)),
  );
}

test(
  `after each of ${TOTAL_STEPS} random steps, every answer equals a naive statement of the rule`,
  async () => {
    const seen = new Set();
    for (let seed = FIRST_SEED; seed < FIRST_SEED + TOTAL_STEPS / STEPS_A_TEAM; seed++) {
      const play = await startPlay(seed);
      for (let step = 1; step <= STEPS_A_TEAM; step++) {
        const possible = Object.entries(STEPS).filter(([, { when }]) => when?.(play.model) ?? true);
        const name = play.pick(possible.flatMap(([key, { weight }]) => Array(weight).fill(key)));
        await STEPS[name].run(play);
        for (const kind of await compare(play, `MODEL_SEED=${seed}, step ${step}: ${name}`)) seen.add(kind);
      }
    }
    expect(seen).toEqual(new Set([null, 'parent', 'coach', 'absence', 'despite']));
  },
  TOTAL_STEPS * 200,
);
