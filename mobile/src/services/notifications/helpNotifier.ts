import type { Alert } from '@turnout/contract';
import { noop } from 'es-toolkit';
import { i18n } from '../../i18n';
import type { Context, Runner } from '../context';

const countNeedHelp = (alert: Alert | undefined) => alert?.tally?.needHelp ?? 0;

/** Notifies the admins who follow a roll call, even an ended one, when someone answers "Need help". */
export class HelpNotifier implements Runner {
  constructor(private readonly context: Context) {}

  run() {
    return [
      this.context.stores.alerts.subscribe(({ byId }, previous) => {
        for (const alert of Object.values(byId)) {
          this.updateNotification(
            alert,
            countNeedHelp(previous.byId[alert.id]),
          );
        }
      }),
    ];
  }

  private updateNotification(alert: Alert, previousCount: number) {
    const { push, tray } = this.context.device;
    const id = `help-${alert.id}`;
    const count = countNeedHelp(alert);
    if (count > previousCount) {
      push
        .showLocal({
          id,
          channel: 'message',
          sound: true,
          title: i18n.t('notifications.needHelp.title', { count }),
          body: i18n.t('notifications.needHelp.body'),
          target: { orgId: alert.orgId, alertId: alert.id },
        })
        .catch(noop);
    } else if (count === 0 && previousCount > 0) {
      tray.dismiss(id).catch(noop);
    }
  }
}
