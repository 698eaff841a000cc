import { createTransport } from 'nodemailer';
import type { Mailer } from './Mailer';

/** Below the app's 10 s request timeout, so that the user sees the cause of a failure. */
const SMTP_TIMEOUT_MS = 8_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
