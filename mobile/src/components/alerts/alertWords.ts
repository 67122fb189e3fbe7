import type { Alert, Pin } from '@turnout/contract';
import { i18n } from '../../i18n';
import { formatAlertSender } from '../../stores/views/names';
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

/** What an alert says. A mayday has no text of its own, and a roll call needs none. */
export function wordsOf(alert: Alert): string {
  const standard = {
    critical: i18n.t('alerts.kind.critical'),
    mayday: i18n.t('alerts.mayday.words', { sender: formatAlertSender(alert) }),
    roll_call: i18n.t('alerts.rollCall.words'),
  };
  return alert.text || standard[alert.kind];
}

/** The alert's pin. A mayday's pin gets a default label. */
export function getAlertPin(alert: Alert): Pin | null {
  const { kind, pin } = alert;
  if (kind !== 'mayday' || !pin || pin.label) {
    return pin;
  }
  return { ...pin, label: i18n.t('alerts.mayday.pinLabel') };
}

/** "37 of 40 acknowledged". Null if the user does not follow the alert. */
export function formatTally({ kind, tally }: Alert): string | null {
  const verb = kind === 'roll_call' ? 'answered' : 'acknowledged';
  return (
    tally &&
    i18n.t(`alerts.tally.${verb}`, {
      acknowledged: tally.acknowledged,
      recipients: tally.recipients,
    })
  );
}
