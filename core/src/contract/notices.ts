import { z } from 'zod';
import { id, instant } from './fields';

export const NOTICE_KINDS = [
  'reminder',
  'answer_changed',
  'late_absence',
  'event_changed',
  'event_cancelled',
  'event_restored',
  'car_dissolved',
  'member_linked',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const noticeShape = z.object({
  id,
  kind: z.enum(NOTICE_KINDS),
  text: z.string().describe("In the reader's language"),
  teamId: id,
  eventId: id.nullable(),
  memberIds: z.array(id),
  silent: z.boolean().describe('Sent between 22:00 and 07:00 team time'),
  read: z.boolean(),
  createdAt: instant,
});
export type Notice = z.infer<typeof noticeShape>;
