import type { Message, MessageKind, Pin } from '@turnout/contract';
import { isSameDay } from 'date-fns';
import type { FileInfo } from '../../device/files';
import type { OutboxItem } from '../../stores/outboxStore';

export type Unsent = OutboxItem<'sendMessage'>;

/** What a bubble shows, whether the server has the message or only the outbox does. */
export interface Shown {
  /** Stays the same when an unsent message becomes a sent one. */
  key: string;
  source: Message | Unsent;
  senderId: string;
  kind: MessageKind;
  text: string;
  file: FileInfo | null;
  pin: Pin | null;
  critical: boolean;
  writtenAt: number;
  /** When the server took it, or until then when it was written. */
  at: number;
}

export interface Entry extends Shown {
  own: boolean;
  startsDay: boolean;
  /** The new-messages line goes above it. */
  startsUnread: boolean;
  /** The first of one sender's messages in quick succession. */
  startsRun: boolean;
}

const runGapMs = 5 * 60_000;

const ofSent = (message: Message): Shown => ({
  key: message.senderId + message.clientId,
  source: message,
  senderId: message.senderId,
  kind: message.kind,
  text: message.text ?? '',
  file: message.attachment,
  pin: message.pin,
  critical: message.critical,
  writtenAt: Date.parse(message.createdAt),
  at: Date.parse(message.sentAt),
});

function ofUnsent(item: Unsent): Shown {
  const { kind, text, pin, critical = false } = item.payload;
  return {
    key: item.userId + item.clientId,
    source: item,
    senderId: item.userId,
    kind,
    text: text ?? '',
    file: item.file ?? null,
    pin: pin ? { ...pin, label: pin.label ?? '' } : null,
    critical,
    writtenAt: item.writtenAt,
    at: item.writtenAt,
  };
}

/** What is unsent goes last, but never after something that the same person wrote later. */
function merged(messages: Message[], unsent: Unsent[]): Shown[] {
  const all = messages.map(ofSent);
  const sentKeys = new Set(all.map(({ key }) => key));
  for (const item of unsent.map(ofUnsent)) {
    if (!sentKeys.has(item.key)) {
      const overtaker = all.findIndex(
        ({ senderId, writtenAt }) =>
          senderId === item.senderId && writtenAt > item.writtenAt,
      );
      all.splice(overtaker < 0 ? all.length : overtaker, 0, item);
    }
  }
  return all;
}

/** The messages that were waiting when the reader arrived: after `after`, up to `upTo`. */
export interface UnreadSpan {
  after: number;
  upTo: number;
}

export function timelineOf(
  messages: Message[],
  unsent: Unsent[],
  ownId: string,
  unread: UnreadSpan | null,
): Entry[] {
  const all = merged(messages, unsent);
  const firstUnread =
    unread &&
    all.find(
      ({ source, senderId }) =>
        senderId !== ownId &&
        source.state === 'sent' &&
        source.seq > unread.after &&
        source.seq <= unread.upTo,
    );

  return all.map((shown, index) => {
    const before = all[index - 1];
    const startsDay = !before || !isSameDay(before.at, shown.at);
    const startsUnread = shown === firstUnread;
    return {
      ...shown,
      own: shown.senderId === ownId,
      startsDay,
      startsUnread,
      startsRun:
        startsDay ||
        startsUnread ||
        before.senderId !== shown.senderId ||
        shown.at - before.at > runGapMs,
    };
  });
}

/** Whether it took long enough to arrive that a reader could mistake it for fresh. */
export const isLate = (writtenAt: number, seenAt: number) =>
  seenAt - writtenAt >= 60_000;
