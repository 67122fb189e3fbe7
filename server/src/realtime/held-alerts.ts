import { awaitsAnswer, type Alert } from '@turnout/contract';
import { partition } from 'es-toolkit';
import { createAlertPacket } from './alert-packet';

/** The alerts that a client has, or has been sent. */
export class HeldAlerts {
  private readonly ids: Set<string>;

  constructor(alertIds: string[]) {
    this.ids = new Set(alertIds);
  }

  add(alertId: string): void {
    this.ids.add(alertId);
  }

  /**
   * Compares them with those that are open. Events keep a held alert up to date,
   * so it is sent again only where a snapshot takes the place of those events.
   */
  async reconcile(
    readOpen: () => Promise<Alert[]>,
    startsOver: (orgId: string) => boolean,
  ) {
    // One that goes out live during the read may be too new to be in it.
    const closed = new Set(this.ids);
    const open = await readOpen();
    const due = open.filter(
      ({ id, orgId }) => !this.ids.has(id) || startsOver(orgId),
    );
    for (const { id } of open) {
      closed.delete(id);
      this.ids.add(id);
    }
    closed.forEach(id => this.ids.delete(id));
    const [urgent, others] = partition(due, awaitsAnswer);
    return {
      urgent: urgent.map(createAlertPacket),
      others: others.map(createAlertPacket),
      closedAlertIds: [...closed],
    };
  }
}
