import type { Alert, OrgEvent, Tally } from '@turnout/contract';
import { createStore } from 'zustand/vanilla';

export interface AlertsState {
  /** Open and recently closed alerts, across all organizations. */
  byId: Record<string, Alert>;
  /** A test alert, which never leaves the device, is sounding. */
  testing: boolean;
}

export const createAlertsStore = () =>
  createStore<AlertsState>(() => ({ byId: {}, testing: false }));

const selectNewerTally = (current: Tally | null, next: Tally | null) =>
  current && next && next.revision > current.revision ? next : current;

/** Combines an alert fetched over HTTP with the store's copy, either of which may be newer. */
export function mergeAlerts(fetched: Alert, live: Alert | undefined): Alert {
  return {
    ...(live ?? fetched),
    tally: selectNewerTally(fetched.tally, live?.tally ?? null),
    endedAt: fetched.endedAt ?? live?.endedAt ?? null,
  };
}

export function withAlertEvents(
  current: Record<string, Alert>,
  events: OrgEvent[],
  ownId: string,
): Record<string, Alert> {
  let next = current;
  const updateAlert = (id: string, edit: (alert: Alert) => Partial<Alert>) => {
    const alert = next[id];
    if (alert) {
      next = { ...next, [id]: { ...alert, ...edit(alert) } };
    }
  };

  for (const event of events) {
    if (event.type === 'ack') {
      const { messageId, userId, ackAt, answer } = event.ack;
      updateAlert(messageId, alert => ({
        tally: selectNewerTally(alert.tally, event.tally),
        ...(userId === ownId && { ackAt, answer }),
      }));
    } else if (event.type === 'alert_tally') {
      updateAlert(event.alertId, alert => ({
        tally: selectNewerTally(alert.tally, event.tally),
      }));
    } else if (event.type === 'alert_ended') {
      updateAlert(event.alertId, () => ({ endedAt: event.endedAt }));
    }
  }
  return next;
}
