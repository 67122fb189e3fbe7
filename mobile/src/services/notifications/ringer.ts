import { awaitsAnswer, isLate, type Alert } from '@turnout/contract';
import { noop } from 'es-toolkit';
import type { LocalNotification } from '../../device/push';
import { i18n } from '../../i18n';
import { formatAlertSender } from '../../stores/views/names';
import { formatAgo } from '../../utils/time';
import type { Alerts } from '../alerts';
import type { Connection } from '../connection/connection';
import { getActiveOrgId, type Context, type Runner } from '../context';

const urgent = { channel: 'critical', sound: true } as const;

function formatBody({ kind, text, createdAt }: Alert, now: number): string {
  const body = text || i18n.t(`notifications.alert.${kind}.body`);
  if (!isLate(Date.parse(createdAt), now)) {
    return body;
  }
  const ago = formatAgo(createdAt, now);
  const age = i18n.t('alerts.late', { ago, context: kind });
  return i18n.t('notifications.late', { age, text: body });
}

function buildNotification(alert: Alert, now: number): LocalNotification {
  const sender = formatAlertSender(alert);
  return {
    ...urgent,
    id: alert.id,
    title: i18n.t(`notifications.alert.${alert.kind}.title`, { sender }),
    body: formatBody(alert, now),
    target: {
      orgId: alert.orgId,
      alertId: alert.id,
      conversationId: alert.conversationId ?? undefined,
    },
  };
}

/** Sounds and notifies for as long as an alert waits for an answer. No mute or preference applies. */
export class Ringer implements Runner {
  private shown = new Map<string, LocalNotification>();

  constructor(
    private readonly context: Context,
    private readonly connection: Connection,
    private readonly alerts: Alerts,
  ) {}

  run() {
    const { stores, device } = this.context;
    this.update();
    return [
      stores.alerts.subscribe(() => this.update()),
      stores.outbox.subscribe(
        (now, before) => now.items !== before.items && this.update(),
      ),
      this.connection.onFrame(frame => {
        for (const event of frame.t === 'events' ? frame.events : []) {
          if (event.type === 'alert_repeated') {
            this.ring(this.shown.get(event.alertId));
          }
        }
      }),
      () => {
        this.shown = new Map();
        device.alarm.stop();
      },
    ];
  }

  /** Starts or ends an alert that only this device gets. */
  test(testing: boolean) {
    this.context.stores.alerts.setState({ testing });
  }

  private update() {
    const { stores, device, clock } = this.context;
    const waiting = this.alerts.all
      .filter(awaitsAnswer)
      .map(alert => buildNotification(alert, clock.now()));
    if (stores.alerts.getState().testing) {
      waiting.push({
        ...urgent,
        id: 'test',
        title: i18n.t('notifications.alert.test.title'),
        body: i18n.t('notifications.alert.test.body'),
        target: { orgId: getActiveOrgId(this.context) },
      });
    }
    const before = this.shown;
    this.shown = new Map(waiting.map(each => [each.id, each]));
    waiting.filter(({ id }) => !before.has(id)).forEach(n => this.ring(n));
    for (const id of before.keys()) {
      if (!this.shown.has(id)) {
        device.tray.dismiss(id).catch(noop);
      }
    }
    if (waiting.length === 0 && before.size > 0) {
      device.alarm.stop();
    }
  }

  private ring(notification: LocalNotification | undefined) {
    if (notification) {
      this.context.device.alarm.start();
      this.context.device.push.showLocal(notification).catch(noop);
    }
  }
}
