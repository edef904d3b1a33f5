import type { TeamMessageType } from '@attendance/core/contract';

export const LIVE_CHANNEL = 'live';

/** What one instance tells all instances, itself included, when a transaction commits. */
export type Broadcast =
  | { kind: 'team'; teamId: string; type: TeamMessageType; eventId?: string }
  | { kind: 'notice' | 'signedOut'; userIds: string[] }
  | { kind: 'gained' | 'lost'; teamId: string; userIds: string[] }
  | { kind: 'sessionEnded'; sessionId: string };

// A payload must stay under 8,000 bytes.
const USERS_PER_PAYLOAD = 150;

function split(broadcast: Broadcast): Broadcast[] {
  if (!('userIds' in broadcast)) return [broadcast];
  const { userIds } = broadcast;
  return Array.from({ length: Math.ceil(userIds.length / USERS_PER_PAYLOAD) }, (_, part) => ({
    ...broadcast,
    userIds: userIds.slice(part * USERS_PER_PAYLOAD, (part + 1) * USERS_PER_PAYLOAD),
  }));
}

/** Gathers what a transaction has to tell open screens. Nothing leaves unless it commits. */
export class Announcer {
  private readonly accessChanges: Broadcast[] = [];
  private readonly teamChanges = new Map<string, Broadcast & { kind: 'team' }>();
  private readonly noticeReaders = new Set<string>();

  /** Calls for one team and type merge into one message, which names an event only if they all named the same. */
  changed(type: TeamMessageType, teamId: string, eventIds: readonly string[] = []): void {
    const key = `${teamId} ${type}`;
    const earlier = this.teamChanges.get(key);
    const named = new Set(earlier ? [earlier.eventId, ...eventIds] : eventIds);
    const eventId = eventIds.length > 0 && named.size === 1 ? eventIds[0] : undefined;
    this.teamChanges.set(key, { kind: 'team', teamId, type, eventId });
  }

  noticeAdded(userIds: readonly string[]): void {
    for (const userId of userIds) this.noticeReaders.add(userId);
  }

  access(kind: 'gained' | 'lost', teamId: string, userIds: string[]): void {
    this.accessChanges.push({ kind, teamId, userIds });
  }

  sessionEnded(sessionId: string): void {
    this.accessChanges.push({ kind: 'sessionEnded', sessionId });
  }

  /** Closes every socket of this user. */
  signedOut(userId: string): void {
    this.accessChanges.push({ kind: 'signedOut', userIds: [userId] });
  }

  /** Access comes first, so that whoever lost a team hears nothing more of it. */
  payloads(): string[] {
    const notices: Broadcast = { kind: 'notice', userIds: [...this.noticeReaders] };
    return [...this.accessChanges, ...this.teamChanges.values(), notices]
      .flatMap(split)
      .map((broadcast) => JSON.stringify(broadcast));
  }
}
