import { createTransport } from 'nodemailer';
import { isLoopback } from '../settings/fields';
import type { Settings } from '../settings/settings';

export const buildSmtpOptions = (url: string) => ({
  url,
  pool: true as const,
  requireTLS: !isLoopback(url),
  // A loopback relay often offers STARTTLS with a certificate for another hostname.
  ignoreTLS: isLoopback(url),
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 30_000,
});

/** A pooled SMTP transport. */
export const createMailTransport = ({ SMTP_URL, MAIL_FROM }: Settings) =>
  createTransport(buildSmtpOptions(SMTP_URL), {
    from: MAIL_FROM,
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
