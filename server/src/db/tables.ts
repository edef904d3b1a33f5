import type { NoticeKind } from '@attendance/core/contract';
import type {
  AbsenceKind,
  AnswerStatus,
  Day,
  EventType,
  Language,
  MemberRole,
  Relation,
  Time,
} from '@attendance/core/rules';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

/** ISO 8601 in UTC, read and written as a string. */
export type Instant = string;

/** The order in which rows were added, as a string of digits. */
type Sequence = GeneratedAlways<string>;

/** What a notice says besides names. Never a reason, or an absence's kind or note. */
export interface NoticeDetails {
  eventTitle?: string;
  startsAt?: Instant;
  /** `event_changed`: these three, where they are news. */
  place?: string;
  meetAt?: Instant;
  endsAt?: Instant;
  /** How many events the notice is about, when more than the one it names. */
  eventCount?: number;
  /** `answer_changed`: the answer that stands now. */
  status?: AnswerStatus | null;
  /** `member_linked` */
  linkedAs?: 'guardian' | 'self';
}

/** Columns are snake_case in SQL, and camelCase in queries and rows. */
export interface Tables {
  users: {
    id: string;
    email: string;
    name: string | null;
    birthday: Day | null;
    photoId: string | null;
    accountKind: Generated<'player' | 'parent'>;
    language: Language;
    mailNotices: Generated<boolean>;
    createdAt: Instant;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    /** The server's sign-in mode when the session began. */
    mode: string;
    pushToken: string | null;
    lastUsedAt: Instant;
  };
  signInCodes: {
    id: string;
    seq: Sequence;
    emailHash: string;
    codeHash: string;
    wrongAttempts: Generated<number>;
    used: Generated<boolean>;
    sentAt: Instant;
  };
  requestCounts: { key: string; count: number; resetsAt: Instant };
  teams: {
    id: string;
    name: string;
    sport: string;
    logoId: string | null;
    timeZone: string;
    inviteCode: string;
    trialEndsAt: Instant;
    subscriptionOwnerId: string | null;
    subscriptionExpiresAt: Instant | null;
    defaultDeadlineHours: Generated<number>;
    reminderHours: Generated<number>;
    createdAt: Instant;
  };
  members: {
    id: string;
    teamId: string;
    userId: string | null;
    /** Name and birthday are null once anonymised, and such a member is never active. */
    name: string | null;
    birthday: Day | null;
    photoId: string | null;
    role: Generated<MemberRole>;
    active: Generated<boolean>;
    /** Removed by a coach since the team link was last regenerated. */
    barred: Generated<boolean>;
    joinedAt: Instant;
  };
  guardianLinks: { teamId: string; memberId: string; parentUserId: string };
  /** A view: each active member with their own account, and with each parent's. */
  memberUsers: {
    teamId: string;
    memberId: string;
    userId: string;
    relation: 'self' | 'parent';
    isCoach: boolean;
  };
  /** Those who lost access through a coach since the team link was last regenerated. */
  barredUsers: { teamId: string; userId: string };
  personalInvites: {
    codeHash: string;
    teamId: string;
    memberId: string;
    kind: 'guardian' | 'self';
    issuedBy: string;
    expiresAt: Instant;
  };
  /** Owned by a team (logo, a member's photo) or by a user. */
  images: { id: string; teamId: string | null; userId: string | null; contentType: string; bytes: Buffer };
  seasons: { id: string; teamId: string; name: string; startDate: Day; endDate: Day };
  series: {
    id: string;
    teamId: string;
    title: string;
    place: string;
    weekdays: number[];
    startTime: Time;
    durationMin: number;
    startDate: Day;
    endDate: Day;
  };
  events: {
    id: string;
    teamId: string;
    seriesId: string | null;
    type: EventType;
    title: string;
    startsAt: Instant;
    endsAt: Instant;
    /** `daysTouched` in the team's zone. */
    firstDay: Day;
    lastDay: Day;
    meetAt: Instant | null;
    place: string;
    opponent: string | null;
    homeAway: 'home' | 'away' | null;
    deadlineAt: Instant | null;
    answersLocked: Generated<boolean>;
    cancelled: Generated<boolean>;
    autoRemindedAt: Instant | null;
    manualRemindedAt: Instant | null;
  };
  absences: {
    id: string;
    teamId: string;
    memberId: string;
    fromDay: Day;
    toDay: Day | null;
    weekdays: number[] | null;
    kind: AbsenceKind;
    note: string | null;
  };
  answers: {
    eventId: string;
    memberId: string;
    /** The explicit answer only. `standingOf` gives the one that counts. */
    status: AnswerStatus | null;
    source: Relation | null;
    reason: string | null;
    version: Generated<number>;
    /** The write that made this version, and later ones that were accepted because they said the same. */
    opIds: Generated<string[]>;
    answeredBy: string | null;
    updatedAt: Instant | null;
    /** An absence that overlaps the event, also under an explicit answer. Only `reconcileAbsences` sets it. */
    absenceId: string | null;
  };
  attendance: {
    eventId: string;
    memberId: string;
    present: boolean;
    tickedBy: string | null;
    tickedAt: Instant;
  };
  carpools: {
    id: string;
    seq: Sequence;
    teamId: string;
    eventId: string;
    driverMemberId: string;
    /** The parent at the wheel, when the driving member is a child. */
    driverUserId: string | null;
    seats: number;
    note: string | null;
  };
  rides: { eventId: string; memberId: string; carpoolId: string };
  duties: {
    id: string;
    seq: Sequence;
    teamId: string;
    eventId: string;
    title: string;
    assigneeMemberId: string | null;
    done: Generated<boolean>;
  };
  notices: {
    id: string;
    seq: Sequence;
    userId: string;
    teamId: string;
    eventId: string | null;
    kind: NoticeKind;
    memberIds: string[];
    actorId: string | null;
    details: NoticeDetails;
    silent: boolean;
    read: Generated<boolean>;
    createdAt: Instant;
    /** When to try mailing it next. Null when it is sent, dropped or not to be mailed. */
    mailDueAt: Instant | null;
    mailAttempts: Generated<number>;
  };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
