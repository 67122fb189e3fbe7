import type { Alert } from '@turnout/contract';
import { compact } from 'es-toolkit';
import type { Notice } from '../delivery/courier';

const titles: Record<Alert['kind'], string> = {
  critical: 'Critical alert',
  mayday: 'Mayday',
  roll_call: 'Roll call',
};

/** Keeps an SMS to a few parts, with its link whole. */
const quotedChars = 300;

function quote({ kind, senderName, senderCallsign, text }: Alert) {
  const sender = compact([senderCallsign, senderName]).join(' ');
  const chars = [...text];
  const words =
    chars.length > quotedChars
      ? `${chars.slice(0, quotedChars).join('')}...`
      : text;
  return `${titles[kind]} from ${sender}${words ? `: ${words}` : '.'}`;
}

/** SMS and e-mail are not private, so who sent an alert and what it says go only where policy allows. */
export function alertNotice(
  alert: Alert,
  withContent: boolean,
  link: string,
): Notice {
  const title =
    titles[withContent || alert.kind !== 'mayday' ? alert.kind : 'critical'];
  const body = withContent
    ? quote(alert)
    : `A ${title.toLowerCase()} is waiting for you.`;
  return {
    subject: `${title} in Turnout`,
    text: `${body}\nOpen Turnout to answer: ${link}`,
  };
}
