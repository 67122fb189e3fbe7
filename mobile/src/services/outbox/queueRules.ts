import { laneOf, lanes, type SocketRouteName } from '@turnout/contract';
import { minBy } from 'es-toolkit';
import type { OutboxItem, PayloadOf } from '../../stores/outboxStore';

export const maxAttempts = 20;

/** 2, 4, 8 … seconds, up to five minutes. */
export const getRetryDelayMs = (attempts: number) =>
  Math.min(2 ** Math.max(attempts, 1), 300) * 1000;

interface Ordering {
  lane: number;
  /** Items with the same key are sent in `writtenAt` order, unless a later one has a lower lane. */
  orderingKey: string;
}

const orderingByRoute: {
  [Name in SocketRouteName]: (payload: PayloadOf<Name>) => Ordering;
} = {
  raiseMayday: () => ({ lane: lanes.mayday, orderingKey: 'mayday' }),
  clearMayday: () => ({ lane: lanes.mayday, orderingKey: 'mayday' }),
  // A new mayday must not overtake the end of the last, or it would be taken for it.
  endAlert: () => ({ lane: lanes.mayday, orderingKey: 'mayday' }),
  acknowledge: ({ messageId }) => ({
    lane: lanes.alert,
    orderingKey: messageId,
  }),
  confirmReached: ({ alertId }) => ({ lane: lanes.text, orderingKey: alertId }),
  startRollCall: ({ clientId }) => ({
    lane: lanes.alert,
    orderingKey: clientId,
  }),
  setDuty: () => ({ lane: lanes.text, orderingKey: 'duty' }),
  setStatus: () => ({ lane: lanes.text, orderingKey: 'duty' }),
  openConversation: () => ({ lane: lanes.text, orderingKey: 'conversations' }),
  sendMessage: message => ({
    lane: laneOf(message),
    orderingKey: message.conversationId,
  }),
  markRead: () => ({ lane: lanes.pin, orderingKey: 'marks' }),
  setMuted: () => ({ lane: lanes.pin, orderingKey: 'marks' }),
};

export const getOrdering = <Name extends SocketRouteName>({
  route,
  payload,
}: Pick<OutboxItem<Name>, 'route' | 'payload'>): Ordering =>
  orderingByRoute[route](payload);

/** A mayday, or an item that a mayday cannot overtake and that therefore must not wait either. */
export const isInMaydayLane = ({ priority }: OutboxItem): boolean =>
  priority === lanes.mayday;

export const needsUpload = ({ file, payload }: OutboxItem): boolean =>
  file !== undefined && !('attachment' in payload && payload.attachment);

/**
 * Returns the queued items that no other item blocks. Each lane has at most one item in
 * flight, and a lower lane may start beside a higher one, so an upload never delays a text,
 * nor a text an alert.
 */
export function filterSendable(items: OutboxItem[], isMediaHeld: boolean) {
  const lowestInFlightLane = Math.min(
    ...items.filter(i => i.state === 'sending').map(i => i.priority),
  );
  const lowestLaneByKey = new Map<string, number>();
  return items.filter(item => {
    const isHeld = isMediaHeld && needsUpload(item) && !item.sendNow;
    if (item.state === 'failed' || isHeld) {
      return false;
    }
    const { orderingKey } = getOrdering(item);
    const lowestEarlierLane = lowestLaneByKey.get(orderingKey) ?? Infinity;
    lowestLaneByKey.set(
      orderingKey,
      Math.min(lowestEarlierLane, item.priority),
    );
    return (
      item.state === 'queued' &&
      item.priority < Math.min(lowestEarlierLane, lowestInFlightLane)
    );
  });
}

export const findNextDue = (candidates: OutboxItem[], now: number) =>
  minBy(
    candidates.filter(item => item.nextTryAt <= now),
    item => item.priority,
  );
