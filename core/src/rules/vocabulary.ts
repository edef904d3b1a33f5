export const ANSWER_STATUSES = ['in', 'unsure', 'out'] as const;
export type AnswerStatus = (typeof ANSWER_STATUSES)[number];

/** The lists of an event: one for each status, and one for those who have not answered. */
export const ANSWER_GROUPS = [...ANSWER_STATUSES, 'none'] as const;
export type AnswerGroup = (typeof ANSWER_GROUPS)[number];

export const RELATIONS = ['self', 'parent', 'coach'] as const;
export type Relation = (typeof RELATIONS)[number];

export const ANSWER_SOURCES = [...RELATIONS, 'absence'] as const;
export type AnswerSource = (typeof ANSWER_SOURCES)[number];

export const ABSENCE_KINDS = ['holiday', 'injury', 'illness', 'other'] as const;
export type AbsenceKind = (typeof ABSENCE_KINDS)[number];

export const EVENT_TYPES = ['training', 'match', 'tournament', 'other'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const MEMBER_ROLES = ['coach', 'player'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

export const SUBSCRIPTION_STATUSES = ['trial', 'active', 'lapsed'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** ISO weekdays: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
