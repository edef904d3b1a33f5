import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  /** From the envelope: who really gets it. */
  recipients: string[];
  from: string | undefined;
  subject: string;
  text: string;
  hasHtml: boolean;
  headerNames: string[];
}

export interface SmtpSink {
  url: string;
  received: ReceivedMail[];
  /** While set, every recipient is refused, and counted in `refused`. */
  refusing: boolean;
  refused: number;
  close(): Promise<void>;
}

/** A real SMTP server on loopback, which keeps what it gets. */
export async function startSmtpSink(): Promise<SmtpSink> {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      if (!sink.refusing) return done();
      sink.refused += 1;
      done(Object.assign(new Error(`Mailbox ${address} is busy`), { responseCode: 450 }));
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ from, subject = '', text = '', html, headers }) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        sink.received.push({
          recipients,
          from: from?.value[0]?.address,
          subject,
          text,
          hasHtml: Boolean(html),
          headerNames: [...headers.keys()],
        });
        done();
      }, done);
    },
  });
  // A client that is killed resets its connection.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const sink: SmtpSink = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    received: [],
    refusing: false,
    refused: 0,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return sink;
}
