import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

/** Ends a stalled connection well before the function's own timeout. */
const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpMailer(
  smtpUrl: string,
  senderAddress: string,
): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, content) {
      await transport.sendMail({
        from: { name: 'Kerbline', address: senderAddress },
        to: { name: '', address: recipient },
        ...content,
      });
    },
  };
}
