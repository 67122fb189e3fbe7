import {
  awaitsAnswer,
  limits,
  type Alert,
  type OrgEvent,
  type Pin,
  type RollCallAnswer,
} from '@turnout/contract';
import { noop } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { i18n } from '../i18n';
import { withAlertEvents } from '../stores/alertsStore';
import { itemsFor, type PayloadOf } from '../stores/outboxStore';
import { alertsOf, getOwnMayday } from '../stores/views/alerts';
import type { Connection } from './connection/connection';
import {
  getActiveOrgId,
  getOwnUserId,
  type Context,
  type Runner,
} from './context';
import type { Duty } from './duty/duty';
import type { Dispatcher } from './outbox/dispatcher';
import type { Outbox } from './outbox/outbox';

/** Raises, answers and ends alerts, maydays and roll calls. The outbox retries these without limit. */
export class Alerts implements Runner {
  constructor(
    private readonly context: Context,
    private readonly outbox: Outbox,
    private readonly connection: Connection,
    private readonly duty: Duty,
    dispatcher: Dispatcher,
  ) {
    const creationHandlers = {
      onSent: (alert: Alert) => this.addIfAbsent(alert),
      onRefused: noop,
    };
    dispatcher.setResultHandlers('raiseMayday', creationHandlers);
    dispatcher.setResultHandlers('startRollCall', creationHandlers);
    dispatcher.setResultHandlers('acknowledge', {
      onSent: ack => this.applyEvent({ type: 'ack', ack, tally: null }),
      // Closed locally, because an alert that cannot be acknowledged would sound indefinitely.
      onRefused: ({ payload }) => this.markEnded(payload.messageId),
    });
    dispatcher.setResultHandlers('endAlert', {
      onSent: (_, { payload }) => this.markEnded(payload.alertId),
      onRefused: noop,
    });
  }

  run() {
    return [
      this.connection.onFrame(frame => {
        if (frame.t === 'alert' && awaitsAnswer(frame.alert)) {
          const { id: alertId, orgId } = frame.alert;
          this.outbox.add('confirmReached', orgId, { alertId });
        }
      }),
    ];
  }

  get all() {
    const { byId } = this.context.stores.alerts.getState();
    return alertsOf(byId, this.outbox.items);
  }

  get ownMayday() {
    return getOwnMayday(
      this.all,
      this.outbox.items,
      getOwnUserId(this.context),
    );
  }

  /** A roll call needs an answer, which may be changed later. */
  acknowledge({ id: messageId, orgId }: Alert, answer?: RollCallAnswer) {
    this.outbox.add('acknowledge', orgId, { messageId, answer });
  }

  /** Ends an alert or roll call, or clears someone's mayday. */
  end({ id: alertId, orgId }: Pick<Alert, 'id' | 'orgId'>) {
    this.outbox.add('endAlert', orgId, { alertId });
  }

  startRollCall(question: Omit<PayloadOf<'startRollCall'>, 'clientId'>) {
    this.outbox.add('startRollCall', getActiveOrgId(this.context), {
      ...question,
      clientId: uuid(),
    });
  }

  /**
   * Never waits for a fix. Sends even if a mayday appears to be open, because an admin may have
   * cleared that one while this device was offline. The server merges it into an open one.
   */
  raiseMayday() {
    if (this.ownMayday?.phase !== 'queued') {
      const orgId = this.duty.current.orgId ?? getActiveOrgId(this.context);
      const pin = this.getLastKnownPin();
      this.outbox.add('raiseMayday', orgId, { clientId: uuid(), pin });
    }
  }

  clearOwnMayday() {
    const { alert } = this.ownMayday ?? {};
    const unsent = itemsFor(this.outbox.items, 'raiseMayday').at(-1);
    if (unsent?.tried) {
      const { clientId } = unsent.payload;
      this.outbox.add('clearMayday', unsent.orgId, { clientId });
    } else if (unsent) {
      this.outbox.remove(unsent.clientId);
    }
    if (alert) {
      this.end(alert);
    }
  }

  private getLastKnownPin(): Pin | null {
    const { stores, clock } = this.context;
    const { fix } = stores.location.getState();
    const minutes = Math.floor((clock.now() - (fix?.at ?? 0)) / 60_000);
    if (!fix || minutes * 60 > limits.hideFixAfterSec) {
      return null;
    }
    const label =
      minutes > 0 ? i18n.t('notifications.oldPosition', { minutes }) : '';
    return { lat: fix.lat, lng: fix.lng, label };
  }

  /** An `alert` frame that arrived before the reply is at least as new, so it is kept. */
  private addIfAbsent(alert: Alert) {
    this.context.stores.alerts.setState(({ byId }) => ({
      byId: { [alert.id]: alert, ...byId },
    }));
  }

  private markEnded(alertId: string) {
    const endedAt = new Date(this.context.clock.now()).toISOString();
    this.applyEvent({ type: 'alert_ended', alertId, endedAt });
  }

  private applyEvent(event: OrgEvent) {
    this.context.stores.alerts.setState(({ byId }) => ({
      byId: withAlertEvents(byId, [event], getOwnUserId(this.context)),
    }));
  }
}
