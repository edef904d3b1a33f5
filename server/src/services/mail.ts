import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailService {
  /** Rejects when the mail server is down or refuses the message. */
  send(mail: Mail): Promise<void>;
}

// Someone is waiting for a sign-in code, and nodemailer's own timeouts run to minutes.
const TIMEOUT_MS = 8_000;

/** Null without `SMTP_URL`. */
export function createMailService(
  settings: Pick<Settings, 'smtpUrl' | 'mailFrom' | 'publicUrl'>,
): MailService | null {
  const { smtpUrl, mailFrom, publicUrl } = settings;
  if (smtpUrl === null) return null;

  const from = mailFrom ?? `Team Attendance Planner <no-reply@${new URL(publicUrl ?? smtpUrl).hostname}>`;
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text }: Mail): Promise<void> {
      try {
        // As an object, the address is never parsed as a list of recipients.
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        // The server's reply quotes the recipient, who must stay out of the logs.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new Error(`Mail was not sent: ${[code, responseCode].filter(Boolean).join(' ')}`);
      }
    },
  };
}
