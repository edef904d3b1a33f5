import type { Answer, EventDetail } from '@attendance/core/contract';
import type { RequestFailure } from '../../../app/src/api/failure';
import { type AnswerQueue, createAnswerQueue } from '../../../app/src/offline/answerQueue';
import type { QueuedAnswer } from '../../../app/src/offline/queuedAnswers';
import { withKeptAnswer, withQueue } from '../../../app/src/offline/shownAnswers';
import type { Person } from '../../../server/src/testing';

/** A request on its way. `resolve` and `fail` do nothing once the sender has given up or restarted. */
export interface Flight {
  device: Device;
  entry: QueuedAnswer;
  resolve(answer: Answer): void;
  fail(failure: RequestFailure): void;
}

/** A phone: the app's real queue over a disk that is slow, so that a restart can fall between two writes. */
export class Device {
  queue!: AnswerQueue;
  /** The app shows no screen before it has read the queue. */
  launched = false;
  private online = true;
  entries: readonly QueuedAnswer[] = [];
  cache = new Map<string, EventDetail>();
  diskWrites: (() => void)[] = [];
  timer: { retry: (() => void) | null };
  private storedQueue: string | null = null;
  private storedCache = new Map<string, EventDetail>();

  constructor(
    readonly person: Person,
    readonly source: 'parent' | 'coach',
    private readonly takeOff: (flight: Flight) => void,
  ) {
    this.restart();
  }

  private onDisk<T>(write: () => T): Promise<T> {
    return new Promise((resolve) => this.diskWrites.push(() => resolve(write())));
  }

  restart() {
    this.queue?.stop();
    this.diskWrites = [];
    this.cache = new Map(this.storedCache);
    const timer = (this.timer = { retry: null });
    const cancel = () => void (timer.retry = null);
    this.queue = createAnswerQueue({
      updateStored: (change) => this.onDisk(() => (this.storedQueue = change(this.storedQueue))),
      send: (entry) => new Promise((resolve, fail) => this.takeOff({ device: this, entry, resolve, fail })),
      keep: ({ eventId }, answer) => {
        const event = withKeptAnswer(this.cache.get(eventId), answer);
        this.cache.set(eventId, event);
        return this.onDisk(() => void this.storedCache.set(eventId, event));
      },
      show: (entries) => (this.entries = entries),
      online: () => this.online,
      onRefused() {},
      backoff: { retry: (task) => (timer.retry = task), cancel, reset: cancel },
    });
    this.launched = false;
    void this.queue.resume().then(() => (this.launched = true));
  }

  setOnline(online: boolean) {
    this.online = online;
    if (online) void this.queue.resume();
  }

  async refetch(eventId: string) {
    const event = await this.person.get<EventDetail>(`/events/${eventId}`);
    this.cache.set(eventId, event);
    this.storedCache.set(eventId, event);
  }

  shown(eventId: string) {
    return withQueue(this.cache.get(eventId), this.entries);
  }
}
