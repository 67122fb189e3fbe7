import type { Alert } from '@turnout/contract';
import { itemsFor, type OutboxItem } from '../outboxStore';

/** The alerts, oldest first, with queued acknowledgements and endings applied optimistically. */
export function alertsOf(
  byId: Record<string, Alert>,
  outbox: OutboxItem[],
): Alert[] {
  const acks = itemsFor(outbox, 'acknowledge');
  const ends = itemsFor(outbox, 'endAlert');
  return Object.values(byId)
    .map(alert => {
      const ack = acks.filter(i => i.payload.messageId === alert.id).at(-1);
      const end = ends.find(i => i.payload.alertId === alert.id);
      if (!ack && !end) {
        return alert;
      }
      return {
        ...alert,
        ...(ack && {
          ackAt: new Date(ack.writtenAt).toISOString(),
          answer: ack.payload.answer ?? null,
        }),
        ...(end && { endedAt: new Date(end.writtenAt).toISOString() }),
      };
    })
    .sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt));
}

export interface OwnMayday {
  /** `sent` is with the server, and `delivered` on an admin's device. */
  phase: 'queued' | 'sent' | 'delivered' | 'acknowledged';
  /** Null until the server has accepted a request for it. */
  alert: Alert | null;
}

export function getOwnMayday(
  alerts: Alert[],
  outbox: OutboxItem[],
  userId: string | undefined,
): OwnMayday | null {
  const lastRequest = outbox
    .filter(({ route }) => route === 'raiseMayday' || route === 'clearMayday')
    .at(-1);
  if (lastRequest?.route === 'clearMayday') {
    return null;
  }
  const alert = alerts.find(
    a => a.kind === 'mayday' && a.senderId === userId && a.endedAt === null,
  );
  if (!alert) {
    return lastRequest ? { phase: 'queued', alert: null } : null;
  }
  if (lastRequest && lastRequest.writtenAt > Date.parse(alert.sentAt)) {
    return { phase: 'queued', alert };
  }
  if (alert.tally?.acknowledged) {
    return { phase: 'acknowledged', alert };
  }
  return { phase: alert.tally?.reached ? 'delivered' : 'sent', alert };
}
