import type { Alert } from '@turnout/contract';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import type { IconName } from '../common';

export const alertLooks: Record<
  Alert['kind'] | 'test',
  { icon: IconName; tone: Tone }
> = {
  critical: { icon: 'warning', tone: 'danger' },
  mayday: { icon: 'sos', tone: 'danger' },
  roll_call: { icon: 'fact-check', tone: 'primary' },
  test: { icon: 'notifications-active', tone: 'danger' },
};

export const senderOf = ({ senderCallsign, senderName }: Alert) =>
  `${senderCallsign} ${senderName}`.trim();

/** What an alert says. A mayday has no text of its own, and a roll call needs none. */
export function wordsOf(alert: Alert): string {
  const standard = {
    critical: i18n.t('alerts.kind.critical'),
    mayday: i18n.t('alerts.mayday.words', { sender: senderOf(alert) }),
    roll_call: i18n.t('alerts.rollCall.words'),
  };
  return alert.text || standard[alert.kind];
}
