export type TeamMessageType = 'answer.changed' | 'event.changed' | 'carpool.changed' | 'team.changed';

/** What `GET /live` sends. Messages say what to fetch again, and carry no data. */
export type LiveMessage =
  | { type: TeamMessageType; teamId: string; eventId?: string }
  /** `access.changed`: this user gained or lost a team. */
  | { type: 'ready' | 'notice.added' | 'access.changed' }
  /** The reply to `{ type: "ping" }`, by which a client notices a connection that hangs. */
  | { type: 'pong' };
