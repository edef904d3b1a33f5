import assert from 'node:assert/strict';
import type { Answer } from '@attendance/core/contract';
import { explicitPart } from '@attendance/core/rules';
import { type QueuedAnswer, samePair, type Tap } from '../../../app/src/offline/queuedAnswers';
import type { Device } from './device';

interface TapRecord extends Tap {
  device: Device;
  stored: boolean;
  accepted: boolean;
  shownAsRefused: boolean;
}

/** An onlooker's account of every tap and every write, kept apart from the queue's own bookkeeping. */
export class Ledger {
  readonly taps: TapRecord[] = [];
  /** `straggler`: a copy of a request that arrived after its tap had left the queue. */
  private readonly writes: { tap: TapRecord; version: number; straggler: boolean }[] = [];
  private readonly acknowledged: { tap: TapRecord; version: number }[] = [];
  private readonly lastAccepted = new Map<string, TapRecord>();

  tapped(device: Device, tap: Tap): TapRecord {
    const record = { ...tap, device, stored: false, accepted: false, shownAsRefused: false };
    this.taps.push(record);
    return record;
  }

  private tapOf({ opId }: QueuedAnswer): TapRecord {
    return this.taps.find((tap) => tap.opId === opId);
  }

  noteRefusals(device: Device) {
    for (const entry of device.entries)
      if (entry.state === 'refused') this.tapOf(entry).shownAsRefused = true;
  }

  acknowledge(entry: QueuedAnswer, { version }: Answer) {
    this.acknowledged.push({ tap: this.tapOf(entry), version });
  }

  /** Judges what the server did with a request, given the answer before it. */
  arrived(entry: QueuedAnswer, before: Answer, outcome: { answer?: Answer; refusal?: string }) {
    const tap = this.tapOf(entry);
    const straggler = !tap.device.entries.some(({ opId, state }) => opId === tap.opId && state === 'sent');
    const writes = this.writes.filter((write) => samePair(write.tap, tap));
    const last = writes.at(-1);
    const { answer, refusal } = outcome;

    if (!answer) {
      const lastAccepted = this.lastAccepted.get(tap.eventId + tap.memberId);
      assert.notEqual(lastAccepted, tap, 'a retry of the last accepted write was refused');
      if (refusal === 'answer_changed' && !straggler) {
        const byOthers = writes.some(
          (write) =>
            write.version > entry.baseVersion && (write.tap.device !== tap.device || write.straggler),
        );
        assert.ok(byOthers, 'a device was in conflict with itself');
      }
      return;
    }
    tap.accepted = true;
    this.lastAccepted.set(tap.eventId + tap.memberId, tap);
    assert.equal(explicitPart(answer)?.status ?? null, tap.status, 'a success did not store the tap');
    if (answer.version === before.version) return;

    assert.notEqual(last?.tap, tap, 'a retry wrote twice');
    if (last && last.tap.device !== tap.device && answer.status !== before.status) {
      const own = this.acknowledged.filter((ack) => ack.tap.device === tap.device && samePair(ack.tap, tap));
      const known = Math.max(tap.baseVersion, ...own.map((ack) => ack.version));
      assert.ok(known >= last.version, 'a tap overwrote an answer that its device had not seen');
    }
    this.writes.push({ tap, version: answer.version, straggler });
  }

  assertNoTapLost() {
    this.taps.forEach((tap, index) => {
      const later = this.taps.slice(index + 1);
      const replaced = later.some(
        (other) => other.stored && other.device === tap.device && samePair(other, tap),
      );
      assert.ok(!tap.stored || tap.accepted || tap.shownAsRefused || replaced, 'a tap was lost');
    });
  }
}
