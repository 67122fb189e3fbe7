import { createTransport } from 'nodemailer';
import { isLoopback } from '../settings/fields';
import type { Settings } from '../settings/settings';

/** A few reused connections to the mail server. */
export function openMail({ SMTP_URL, MAIL_FROM }: Settings) {
  const isLocal = isLoopback(SMTP_URL);
  return createTransport(
    {
      url: SMTP_URL,
      pool: true,
      requireTLS: !isLocal,
      // A relay on this machine often offers STARTTLS with a certificate for another name.
      ignoreTLS: isLocal,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 30_000,
    },
    { from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
}
