import { setTimeout as sleep } from 'node:timers/promises';
import type { Answer, EventDetail, Team, TeamEvent } from '@attendance/core/contract';
import { ANSWER_STATUSES, DAY_MS, HOUR_MS, toInstant } from '@attendance/core/rules';
import { expect } from 'vitest';
import { type Caller, RefusedCall } from '../../../scripts/lib/caller';

export const COACH = { email: 'coach@example.com', name: 'Katrin Sommer', birthday: '1985-04-12' };

export function createTeam(call: Caller) {
  return call<Team>('POST', '/teams', { name: 'SV Mainufer', sport: 'Football', timeZone: 'Europe/Berlin' });
}

export function createEvent(call: Caller, team: Team, fields: object = {}) {
  const start = Date.now() + 5 * DAY_MS;
  const times = { startsAt: toInstant(start), endsAt: toInstant(start + HOUR_MS) };
  return call<TeamEvent>('POST', `/teams/${team.id}/events`, {
    type: 'training',
    title: 'Training',
    ...times,
    ...fields,
  });
}

/** A lost connection or a 503 is what a crash may cause. Any other failure is the server's fault. */
export function isOutage(error: unknown) {
  return error instanceof RefusedCall ? error.status === 503 : error instanceof TypeError;
}

/**
 * Writers that each keep changing one answer, and repeat a write until it is acknowledged, as the app does.
 * Each write raises the version by one, so a lost or doubled one shows in the next acknowledgement.
 */
export async function startAnswerLoad(callers: () => Caller, writers: number) {
  const pairs = [];
  for (let writer = 0; writer < writers; writer += 1) {
    const team = await createTeam(callers());
    const event = await createEvent(callers(), team);
    pairs.push({ eventId: event.id, memberId: team.selfMemberId, acknowledged: 0 });
  }

  let running = true;
  const faults: string[] = [];
  const loops = pairs.map(async (pair) => {
    for (let pending = false; running || pending;) {
      const next = pair.acknowledged + 1;
      const write = { status: ANSWER_STATUSES[next % 3], reason: `write ${next}`, opId: `op-${next}` };
      try {
        const answer = await callers()<Answer>(
          'PUT',
          `/events/${pair.eventId}/answers/${pair.memberId}`,
          write,
        );
        if (answer.version !== next) faults.push(`write ${next} got version ${answer.version}`);
        pair.acknowledged = next;
        pending = false;
      } catch (error) {
        if (!isOutage(error)) return void faults.push(String(error));
        pending = true;
        await sleep(20);
      }
    }
  });

  const acknowledged = () => pairs.reduce((sum, pair) => sum + pair.acknowledged, 0);
  return {
    acknowledged,
    /** Waits until the server has taken this many more writes. */
    async progress(writes: number) {
      const target = acknowledged() + writes;
      await expect
        .poll(() => faults.length > 0 || acknowledged() >= target, { timeout: 60_000, interval: 10 })
        .toBe(true);
      expect(faults).toEqual([]);
    },
    async stopAndExpectNothingLost() {
      running = false;
      await Promise.all(loops);
      expect(faults).toEqual([]);
      for (const { eventId, acknowledged: last } of pairs) {
        const { answers } = await callers()<EventDetail>('GET', `/events/${eventId}`);
        expect(answers).toMatchObject([{ version: last, reason: `write ${last}` }]);
      }
    },
  };
}
