import { awaitsAnswer, isLate, type Alert } from '@turnout/contract';
import { noop } from 'es-toolkit';
import type { LocalNotification } from '../../device/push';
import { i18n } from '../../i18n';
import { formatAlertSender } from '../../stores/views/names';
import { formatAgo } from '../../utils/time';
import type { Alerts } from '../alerts';
import type { Connection } from '../connection/connection';
import { getActiveOrgId, type Context, type Runner } from '../context';
import { getFrameEvents } from '../frameEvents';

const criticalOptions = { channel: 'critical', sound: true } as const;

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
    ...criticalOptions,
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
  private activeNotifications = new Map<string, LocalNotification>();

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
        (current, previous) =>
          current.items !== previous.items && this.update(),
      ),
      this.connection.onFrame(frame => {
        for (const { alertId } of getFrameEvents(frame, 'alert_repeated')) {
          this.ring(this.activeNotifications.get(alertId));
        }
      }),
      () => {
        this.activeNotifications = new Map();
        device.alarm.stop();
      },
    ];
  }

  /** Starts or stops a local test alert. */
  test(testing: boolean) {
    this.context.stores.alerts.setState({ testing });
  }

  private update() {
    const { stores, device, clock } = this.context;
    const unanswered = this.alerts.all
      .filter(awaitsAnswer)
      .map(alert => buildNotification(alert, clock.now()));
    if (stores.alerts.getState().testing) {
      unanswered.push({
        ...criticalOptions,
        id: 'test',
        title: i18n.t('notifications.alert.test.title'),
        body: i18n.t('notifications.alert.test.body'),
        target: { orgId: getActiveOrgId(this.context) },
      });
    }
    const previous = this.activeNotifications;
    this.activeNotifications = new Map(
      unanswered.map(notification => [notification.id, notification]),
    );
    unanswered.filter(({ id }) => !previous.has(id)).forEach(n => this.ring(n));
    for (const id of previous.keys()) {
      if (!this.activeNotifications.has(id)) {
        device.tray.dismiss(id).catch(noop);
      }
    }
    if (unanswered.length === 0 && previous.size > 0) {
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
