import type { Alert } from '@turnout/contract';
import { noop } from 'es-toolkit';
import { i18n } from '../../i18n';
import type { AlertsState } from '../../stores/alertsStore';
import { alertsOf, getOwnMayday } from '../../stores/views/alerts';
import { getOwnUserId, type Context, type Runner } from '../context';

const countNeedHelp = (alert: Alert | undefined) => alert?.tally?.needHelp ?? 0;

const getNotificationId = (alert: Alert) => `help-${alert.id}`;

/**
 * Notifies admins when someone answers a roll call, even an ended one, with "Need help", and the
 * sender of a mayday when it is cleared from another device. No mute or preference applies.
 */
export class HelpNotifier implements Runner {
  constructor(private readonly context: Context) {}

  run() {
    return [
      this.context.stores.alerts.subscribe((state, previous) => {
        for (const alert of Object.values(state.byId)) {
          this.checkRollCall(alert, countNeedHelp(previous.byId[alert.id]));
        }
        this.checkOwnMayday(state, previous);
      }),
    ];
  }

  private checkRollCall(alert: Alert, previousCount: number) {
    const count = countNeedHelp(alert);
    if (count > previousCount) {
      this.showNotification(
        alert,
        i18n.t('notifications.needHelp.title', { count }),
        i18n.t('notifications.needHelp.body'),
      );
    } else if (count === 0 && previousCount > 0) {
      this.context.device.tray.dismiss(getNotificationId(alert)).catch(noop);
    }
  }

  private checkOwnMayday(state: AlertsState, previous: AlertsState) {
    // A clear made on this device is still in the outbox, so it hides the mayday in both states.
    const { items } = this.context.stores.outbox.getState();
    const findMayday = ({ byId }: AlertsState) =>
      getOwnMayday(alertsOf(byId, items), items, getOwnUserId(this.context));
    const previousAlert = findMayday(previous)?.alert;
    if (previousAlert && !findMayday(state)) {
      this.showNotification(
        previousAlert,
        i18n.t('notifications.maydayCleared.title'),
        i18n.t('notifications.maydayCleared.body'),
      );
    }
  }

  private showNotification(alert: Alert, title: string, body: string) {
    this.context.device.push
      .showLocal({
        id: getNotificationId(alert),
        channel: 'message',
        sound: true,
        title,
        body,
        target: { orgId: alert.orgId, alertId: alert.id },
      })
      .catch(noop);
  }
}
