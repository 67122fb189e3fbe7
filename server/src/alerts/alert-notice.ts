import { isLate, type Alert } from '@turnout/contract';
import { compact } from 'es-toolkit';
import type { Notice } from '../delivery/delivery.service';

const titles: Record<Alert['kind'], string> = {
  critical: 'Critical alert',
  mayday: 'Mayday',
  roll_call: 'Roll call',
};

/** Keeps an SMS to a few parts, with its link intact. */
const maxQuotedChars = 300;

function formatContent(alert: Alert): string {
  const sender = compact([alert.senderCallsign, alert.senderName]).join(' ');
  const writtenAt = Date.parse(alert.createdAt);
  const now = Date.now();
  const age = isLate(writtenAt, now)
    ? `, ${Math.floor((now - writtenAt) / 60_000)} min ago`
    : '';
  const chars = [...alert.text];
  const text =
    chars.length > maxQuotedChars
      ? `${chars.slice(0, maxQuotedChars).join('')}...`
      : alert.text;
  return `${titles[alert.kind]} from ${sender}${age}${text ? `: ${text}` : '.'}`;
}

/** SMS and e-mail are not private, so the sender and text are included only if `includeContent` is set. */
export function buildAlertNotice(
  alert: Alert,
  includeContent: boolean,
  link: string,
): Notice {
  const title =
    titles[includeContent || alert.kind !== 'mayday' ? alert.kind : 'critical'];
  const body = includeContent
    ? formatContent(alert)
    : `A ${title.toLowerCase()} is waiting for you.`;
  return {
    subject: `${title} in Turnout`,
    text: `${body}\nOpen Turnout to answer: ${link}`,
  };
}
