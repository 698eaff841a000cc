import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@traccia/api/src/mail/Mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail extends Mail {
  /** The sign-in code in the mail, if it has one. */
  code: string | null;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Newest first. */
  inbox: CaughtMail[];
  close(): Promise<void>;
}

export function extractAuthCode(mail: Mail): string | null {
  return /^\d{6}$/m.exec(mail.text)?.[0] ?? null;
}

/** Starts an SMTP server on a free loopback port that keeps every mail and delivers none. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<MailCatcher> {
  const inbox: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
        const mail = { to, subject, text, code: extractAuthCode({ to, subject, text }) };
        inbox.unshift(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    inbox,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
