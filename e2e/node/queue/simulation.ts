import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';
import type { Answer, RefusalBody, Team } from '@attendance/core/contract';
import { ANSWER_STATUSES, DAY_MS, dayIn, MINUTE_MS, toInstant, toMillis } from '@attendance/core/rules';
import fc from 'fast-check';
import { RequestFailure } from '../../../app/src/api/failure';
import { isRefused, type QueuedAnswer } from '../../../app/src/offline/queuedAnswers';
import {
  answerPath,
  answerSeenBy,
  makeAbsence,
  makeEvent,
  type Person,
  type TestServer,
} from '../../../server/src/testing';
import { Device, type Flight } from './device';
import { Ledger } from './ledger';

export interface Cast {
  server: TestServer;
  team: Team;
  coach: Person;
  parents: Person[];
  childIds: string[];
}

/** Changes a request on its way, to show that the simulation notices a broken client. */
export type Sabotage = (entry: QueuedAnswer, attempt: number) => Partial<QueuedAnswer>;

const STEPS = 150;

/** One run: three devices tap on two events for two children, over a network that misbehaves. */
export async function simulate(
  { server, team, coach, parents, childIds }: Cast,
  seed: number,
  sabotage?: Sabotage,
) {
  const dice = fc.sample(fc.noBias(fc.nat(2 ** 30)), { seed, numRuns: STEPS * 8 });
  const pick = <T>(options: readonly T[]): T | undefined => options[dice.pop() % options.length];
  const takeOne = <T>(options: T[]): T | undefined => options.splice(dice.pop() % options.length, 1)[0];

  const now = () => toMillis(server.clock.now());
  const times = { startsAt: toInstant(now() + 2 * DAY_MS), deadlineAt: toInstant(now() + 10 * MINUTE_MS) };
  const events = [
    await makeEvent(coach, team, times),
    await makeEvent(coach, team, { ...times, deadlineAt: null }),
  ];
  const ledger = new Ledger();
  const requests: Flight[] = [];
  const responses: { flight: Flight; deliver(): void }[] = [];
  const devices = [
    ...parents.map((parent) => new Device(parent, 'parent', (flight) => requests.push(flight))),
    new Device(coach, 'coach', (flight) => requests.push(flight)),
  ];
  const refetchAll = () =>
    Promise.all(devices.flatMap((device) => events.map(({ id }) => device.refetch(id))));
  await refetchAll();

  let attempts = 0;
  async function arrive(flight: Flight) {
    const { device, entry } = flight;
    const { status, reason, opId, baseVersion } = { ...entry, ...sabotage?.(entry, attempts++) };
    const path = answerPath({ id: entry.eventId }, entry.memberId);
    const before = await answerSeenBy(coach, { id: entry.eventId }, entry.memberId);
    const { body } = await (status
      ? device.person.send<Answer & { error?: RefusalBody }>('PUT', path, {
          status,
          reason,
          opId,
          baseVersion,
        })
      : device.person.send<Answer & { error?: RefusalBody }>(
          'DELETE',
          `${path}?opId=${opId}&baseVersion=${baseVersion}`,
        ));
    ledger.arrived(entry, before, body.error ? { refusal: body.error.code } : { answer: body });
    const deliver = () => {
      if (body.error) return flight.fail(new RequestFailure(body.error));
      ledger.acknowledge(entry, body);
      flight.resolve(body);
    };
    responses.push({ flight, deliver });
  }

  function tap(device: Device, choice: Pick<QueuedAnswer, 'eventId' | 'memberId' | 'status' | 'reason'>) {
    if (!device.launched) return;
    const { eventId, memberId, status, reason } = choice;
    const { version } = device.shown(eventId).answers.find((answer) => answer.memberId === memberId);
    const made = {
      eventId,
      memberId,
      status,
      reason,
      opId: `${seed}-${ledger.taps.length}`,
      teamId: team.id,
      source: device.source,
      baseVersion: version,
      about: { memberName: '', eventTitle: '', day: '' },
    };
    const record = ledger.tapped(device, made);
    void device.queue.add(made).then(() => (record.stored = true));
  }

  const timeOut = (flight?: Flight) => flight?.fail(new RequestFailure(null));
  let absenceId: string | null = null;
  async function toggleAbsence() {
    const day = dayIn(times.startsAt, team.timeZone);
    if (absenceId) await coach.delete(`/absences/${absenceId}`);
    absenceId = absenceId
      ? null
      : (await makeAbsence(coach, team, { memberId: childIds[0], from: day, to: day })).id;
  }

  const weightedSteps: [number, (device: Device) => unknown][] = [
    [
      8,
      (device) => {
        const status = pick([...ANSWER_STATUSES, null]);
        tap(device, {
          eventId: pick(events).id,
          memberId: pick(childIds),
          status,
          reason: status && pick([null, null, 'exam']),
        });
      },
    ],
    [14, (device) => device.diskWrites.shift()?.()],
    [14, () => devices.forEach((device) => device.diskWrites.shift()?.())],
    [8, () => requests.length > 0 && arrive(takeOne(requests))],
    [8, () => takeOne(responses)?.deliver()],
    // Repeated; dropped; given up on but still on its way; answered but never heard.
    [2, () => requests.length > 0 && arrive(pick(requests))],
    [1, () => timeOut(takeOne(requests))],
    [2, () => timeOut(pick(requests))],
    [3, () => timeOut(takeOne(responses)?.flight)],
    [6, (device) => device.timer.retry?.()],
    [3, (device) => device.refetch(pick(events).id)],
    [1, (device) => device.restart()],
    [2, (device) => device.setOnline(pick([true, true, false]))],
    [
      2,
      (device) => {
        const refused = pick(device.entries.filter(isRefused));
        if (refused && pick([true, false])) tap(device, refused);
        else if (refused) void device.queue.dismiss(refused.opId);
      },
    ],
    [2, () => coach.patch(`/events/${pick(events).id}`, { answersLocked: pick([true, false, false]) })],
    [1, () => server.clock.set(toInstant(now() + 6 * MINUTE_MS))],
    [1, toggleAbsence],
  ];
  const steps = weightedSteps.flatMap(([weight, step]) => Array(weight).fill(step));
  const observe = async () => {
    await settle();
    devices.forEach((device) => ledger.noteRefusals(device));
  };

  try {
    for (let step = 0; step < STEPS; step += 1) {
      await pick(steps)(pick(devices));
      await observe();
    }
    // The network heals.
    devices.forEach((device) => device.setOnline(true));
    await observe();
    while (
      requests.length + responses.length > 0 ||
      devices.some((device) => device.diskWrites[0] ?? device.timer.retry)
    ) {
      if (requests.length > 0) await arrive(requests.shift());
      responses.shift()?.deliver();
      for (const device of devices) (device.diskWrites.shift() ?? device.timer.retry)?.();
      await observe();
    }

    ledger.assertNoTapLost();
    await refetchAll();
    for (const device of devices) {
      assert.deepEqual(
        device.entries.filter((entry) => !isRefused(entry)),
        [],
      );
      for (const { id } of events) {
        const { answers, counts } = device.shown(id);
        const truth = await device.person.get<(typeof events)[0]>(`/events/${id}`);
        assert.deepEqual(
          [answers.map(({ refused: _, ...answer }) => answer), counts],
          [truth.answers, truth.counts],
        );
      }
    }
    return ledger.taps;
  } catch (error) {
    throw new Error(`Seed ${seed}: ${(error as Error).message}`, { cause: error });
  } finally {
    devices.forEach((device) => device.queue.stop());
    if (absenceId) await toggleAbsence();
    for (const { id } of events) await coach.delete(`/events/${id}`);
  }
}
