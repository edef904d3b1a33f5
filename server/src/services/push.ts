import { randomUUID } from 'node:crypto';
import type { NoticeKind } from '@attendance/core/contract';
import { isQuietTime } from '@attendance/core/rules';
import type { Insertable } from 'kysely';
import { insertRows } from '../db/bulk';
import type { Db } from '../db/db';
import type { Instant, NoticeDetails, Tables } from '../db/tables';
import type { Announcer } from '../live/announcer';

export interface PushMessage {
  kind: NoticeKind;
  team: { id: string; timeZone: string };
  event?: { id: string; title: string; startsAt: Instant };
  /** Whom it is about. The text names them. */
  memberIds: readonly string[];
  /** Who caused it. The text may name them, and they never get it themselves. */
  actorId?: string;
  details?: NoticeDetails;
}

export interface PushService {
  /** A token belongs to one session, and goes with it. */
  registerToken(sessionId: string, token: string): Promise<void>;
  send(userIds: readonly string[], message: PushMessage): void;
}

/** Keeps each message in its reader's list of notices, as part of the transaction that caused it. */
export class NoticeListPush implements PushService {
  private readonly unsaved: Insertable<Tables['notices']>[] = [];

  constructor(
    private readonly write: { db: Db; now: Instant; live: Announcer },
    private readonly alsoByMail: boolean,
  ) {}

  async registerToken(sessionId: string, token: string): Promise<void> {
    await this.write.db
      .updateTable('sessions')
      .set({ pushToken: token })
      .where('tokenHash', '=', sessionId)
      .execute();
  }

  send(userIds: readonly string[], { kind, team, event, memberIds, actorId, details }: PushMessage): void {
    const { now, live } = this.write;
    const readers = [...new Set(userIds)].filter((userId) => userId !== actorId);
    const notice = {
      teamId: team.id,
      eventId: event?.id ?? null,
      kind,
      memberIds: [...memberIds],
      actorId: actorId ?? null,
      details: { eventTitle: event?.title, startsAt: event?.startsAt, ...details },
      silent: isQuietTime(now, team.timeZone),
      createdAt: now,
      mailDueAt: this.alsoByMail ? now : null,
    };
    for (const userId of readers) this.unsaved.push({ id: randomUUID(), userId, ...notice });
    live.noticeAdded(readers);
  }

  /** One statement, however many messages were sent. */
  save(): Promise<void> {
    return insertRows(this.write.db, 'notices', this.unsaved);
  }
}
