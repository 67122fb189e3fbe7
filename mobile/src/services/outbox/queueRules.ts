import { laneOf, lanes, type SocketRouteName } from '@turnout/contract';
import { minBy } from 'es-toolkit';
import type { OutboxItem, PayloadOf } from '../../stores/outboxStore';

export const maxAttempts = 20;

/** 2, 4, 8 … seconds, up to five minutes. */
export const getRetryDelayMs = (attempts: number) =>
  Math.min(2 ** Math.max(attempts, 1), 300) * 1000;

interface Placing {
  lane: number;
  /** Items of one line leave in the order written, unless an earlier lane overtakes. */
  line: string;
}

const placings: {
  [Name in SocketRouteName]: (payload: PayloadOf<Name>) => Placing;
} = {
  raiseMayday: () => ({ lane: lanes.mayday, line: 'mayday' }),
  clearMayday: () => ({ lane: lanes.mayday, line: 'mayday' }),
  // A new mayday must not overtake the end of the last, or it would be taken for it.
  endAlert: () => ({ lane: lanes.mayday, line: 'mayday' }),
  acknowledge: ({ messageId }) => ({ lane: lanes.alert, line: messageId }),
  confirmReached: ({ alertId }) => ({ lane: lanes.text, line: alertId }),
  startRollCall: ({ clientId }) => ({ lane: lanes.alert, line: clientId }),
  setDuty: () => ({ lane: lanes.text, line: 'duty' }),
  setStatus: () => ({ lane: lanes.text, line: 'duty' }),
  openConversation: () => ({ lane: lanes.text, line: 'conversations' }),
  sendMessage: message => ({
    lane: laneOf(message),
    line: message.conversationId,
  }),
  markRead: () => ({ lane: lanes.pin, line: 'marks' }),
  setMuted: () => ({ lane: lanes.pin, line: 'marks' }),
};

export const getOrdering = <Name extends SocketRouteName>({
  route,
  payload,
}: Pick<OutboxItem<Name>, 'route' | 'payload'>): Placing =>
  placings[route](payload);

/** A mayday, or an item that a mayday cannot overtake and that therefore must not wait either. */
export const isInMaydayLane = ({ priority }: OutboxItem): boolean =>
  priority === lanes.mayday;

export const needsUpload = ({ file, payload }: OutboxItem): boolean =>
  file !== undefined && !('attachment' in payload && payload.attachment);

/**
 * The queued items that nothing stands before. One item of a lane is under way at
 * a time, and an earlier lane may start beside a later one, so that an upload
 * never holds up text, nor text an alert.
 */
export function filterSendable(items: OutboxItem[], mediaHeld: boolean) {
  const busyLane = Math.min(
    ...items.filter(i => i.state === 'sending').map(i => i.priority),
  );
  const earliestLaneAhead = new Map<string, number>();
  return items.filter(item => {
    const held = mediaHeld && needsUpload(item) && !item.sendNow;
    if (item.state === 'failed' || held) {
      return false;
    }
    const { line } = getOrdering(item);
    const ahead = earliestLaneAhead.get(line) ?? Infinity;
    earliestLaneAhead.set(line, Math.min(ahead, item.priority));
    return item.state === 'queued' && item.priority < Math.min(ahead, busyLane);
  });
}

export const findNextDue = (candidates: OutboxItem[], now: number) =>
  minBy(
    candidates.filter(item => item.nextTryAt <= now),
    item => item.priority,
  );
