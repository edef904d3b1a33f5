import { type Language, MINUTE_MS, toInstant, toMillis } from '@attendance/core/rules';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { isAnyOf } from '../db/expressions';
import { type NoticeRow, selectNotices } from '../features/notices/noticeRows';
import { wordNotice } from '../features/notices/wording';
import type { Mail, MailService } from '../services/mail';
import type { JobRun } from './repeat';

/** Two retries, then the mail is dropped. The notice stays in the reader's list. */
export const RETRY_AFTER_MS = [10_000, MINUTE_MS];
/** How long a claim keeps other instances away. It runs out only when its instance died while sending. */
export const CLAIM_MS = 2 * MINUTE_MS;
// Mail servers allow a client only a few connections.
const AT_ONCE = 4;

const FOOTERS: Record<Language, string> = {
  en: 'You can turn these e-mails off in the app, under Account.',
  de: 'Du kannst diese E-Mails in der App unter „Konto“ abschalten.',
};

type ClaimedNotice = NoticeRow & { email: string; mailNotices: boolean };

function mailOf(notice: ClaimedNotice, appUrl: string): Mail {
  const { email, teamId, teamName, eventId, language } = notice;
  const text = wordNotice(notice, language);
  const link = eventId === null ? appUrl : `${appUrl}/app/teams/${teamId}/events/${eventId}`;
  return { to: email, subject: `${teamName}: ${text}`, text: `${text}\n\n${link}\n\n${FOOTERS[language]}\n` };
}

/** A claim is committed before sending, so that no transaction waits for the mail server. */
async function claimDue({ db, clock }: ServerContext): Promise<ClaimedNotice[]> {
  const now = clock.now();
  const claimed = await db
    .with(
      (name) => name('due').materialized(),
      (query) =>
        query
          .selectFrom('notices')
          .select('id')
          .where('mailDueAt', '<=', now)
          .orderBy('mailDueAt')
          .limit(AT_ONCE)
          .forNoKeyUpdate()
          .skipLocked(),
    )
    .updateTable('notices')
    .set({ mailDueAt: toInstant(toMillis(now) + CLAIM_MS), mailAttempts: sql`mail_attempts + 1` })
    .where('id', 'in', (query) => query.selectFrom('due').select('id'))
    .returning('id')
    .execute();
  if (claimed.length === 0) return [];
  return selectNotices(db)
    .select(['users.email', 'users.mailNotices'])
    .where(
      isAnyOf(
        'notices.id',
        claimed.map(({ id }) => id),
      ),
    )
    .execute();
}

/** Returns how long to wait before the next try, if there is to be one. */
async function trySending(
  mail: MailService,
  notice: ClaimedNotice,
  appUrl: string,
  { onError }: JobRun,
): Promise<number | undefined> {
  const retriesUsed = notice.mailAttempts - 1;
  if (!notice.mailNotices || retriesUsed > RETRY_AFTER_MS.length) return undefined;
  try {
    await mail.send(mailOf(notice, appUrl));
    return undefined;
  } catch (error) {
    onError(error);
    return RETRY_AFTER_MS[retriesUsed];
  }
}

/** Mails every notice that is due. Links start with `appUrl`. */
export async function mailNotices(context: ServerContext, appUrl: string, run: JobRun): Promise<void> {
  const { db, clock, mail } = context;
  while (mail !== null && !run.signal.aborted) {
    const notices = await claimDue(context);
    if (notices.length === 0) return;
    await Promise.all(
      notices.map(async (notice) => {
        const wait = await trySending(mail, notice, appUrl, run);
        const mailDueAt = wait === undefined ? null : toInstant(toMillis(clock.now()) + wait);
        await db.updateTable('notices').set({ mailDueAt }).where('id', '=', notice.id).execute();
      }),
    );
  }
}
