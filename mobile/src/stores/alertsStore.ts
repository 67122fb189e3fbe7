import type { Alert, OrgEvent, Tally } from '@turnout/contract';
import { createStore } from 'zustand/vanilla';

export interface AlertsState {
  /** Of every organization: those that are open, and some that closed lately. */
  byId: Record<string, Alert>;
  /** A test alert, which never leaves the device, is sounding. */
  testing: boolean;
}

export const createAlertsStore = () =>
  createStore<AlertsState>(() => ({ byId: {}, testing: false }));

const newerTally = (held: Tally | null, next: Tally | null) =>
  held && next && next.revision > held.revision ? next : held;

/** Combines an alert fetched over HTTP with the store's copy, either of which may be newer. */
export function mergeAlerts(fetched: Alert, live: Alert | undefined): Alert {
  return {
    ...(live ?? fetched),
    tally: newerTally(fetched.tally, live?.tally ?? null),
    endedAt: fetched.endedAt ?? live?.endedAt ?? null,
  };
}

export function withAlertEvents(
  held: Record<string, Alert>,
  events: OrgEvent[],
  ownId: string,
): Record<string, Alert> {
  let next = held;
  const change = (id: string, edit: (was: Alert) => Partial<Alert>) => {
    const was = next[id];
    if (was) {
      next = { ...next, [id]: { ...was, ...edit(was) } };
    }
  };

  for (const event of events) {
    if (event.type === 'ack') {
      const { messageId, userId, ackAt, answer } = event.ack;
      change(messageId, was => ({
        tally: newerTally(was.tally, event.tally),
        ...(userId === ownId && { ackAt, answer }),
      }));
    } else if (event.type === 'alert_tally') {
      change(event.alertId, was => ({
        tally: newerTally(was.tally, event.tally),
      }));
    } else if (event.type === 'alert_ended') {
      change(event.alertId, () => ({ endedAt: event.endedAt }));
    }
  }
  return next;
}
