import type { Message, MessageKind, Pin } from '@turnout/contract';
import { isSameDay } from 'date-fns';
import type { FileInfo } from '../../device/files';
import type { OutboxItem } from '../../stores/outboxStore';

export type Unsent = OutboxItem<'sendMessage'>;
export type MessageSource = Message | Unsent;

/** The fields that a sent message and an outbox item have in common. */
interface MessageView {
  /** Stays the same when an unsent message becomes a sent one. */
  key: string;
  source: MessageSource;
  senderId: string;
  kind: MessageKind;
  text: string;
  file: FileInfo | null;
  pin: Pin | null;
  critical: boolean;
  writtenAt: number;
  /** `sentAt` for a sent message, otherwise `writtenAt`. */
  at: number;
}

export interface Entry extends MessageView {
  own: boolean;
  startsDay: boolean;
  /** The new-messages line goes above it. */
  startsUnread: boolean;
  /** The first of consecutive messages from one sender, at most `runGapMs` apart. */
  startsRun: boolean;
}

/** Other people's messages with `afterSeq < seq <= lastSeq`. */
export interface UnreadRange {
  afterSeq: number;
  lastSeq: number;
  count: number;
}

interface TimelineInput {
  messages: Message[];
  unsent: Unsent[];
  ownId: string;
  unreadRange: UnreadRange | null;
  /** Whether the server may have messages before `messages[0]`. */
  hasEarlier: boolean;
}

const runGapMs = 5 * 60_000;

const fromMessage = (message: Message): MessageView => ({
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

function fromOutboxItem(item: Unsent): MessageView {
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

/** A failed message or an unsent attachment, which can stay in the outbox while later messages arrive. */
export const isDeferred = ({ source, file }: MessageView) =>
  source.state === 'failed' || (source.state !== 'sent' && file !== null);

/**
 * An unsent item goes last, but before any message that its sender wrote later. A deferred item
 * also goes before later messages from others, so that it does not push them off the screen.
 */
function mergeUnsent(messages: Message[], unsent: Unsent[]): MessageView[] {
  const views = messages.map(fromMessage);
  const sentKeys = new Set(views.map(({ key }) => key));
  const items = unsent
    .map(fromOutboxItem)
    .filter(({ key }) => !sentKeys.has(key));
  for (const item of items) {
    const index = views.findIndex(view =>
      view.senderId === item.senderId
        ? view.writtenAt > item.writtenAt
        : isDeferred(item) && view.at > item.writtenAt,
    );
    views.splice(index < 0 ? views.length : index, 0, item);
  }
  return views;
}

/** Undefined if the first unread message may be in a page that is not loaded. */
function findFirstUnread(input: TimelineInput): Message | undefined {
  const { messages, ownId, unreadRange, hasEarlier } = input;
  if (!unreadRange) {
    return undefined;
  }
  const { afterSeq, lastSeq, count } = unreadRange;
  const unread = messages.filter(
    ({ senderId, seq }) =>
      senderId !== ownId && seq > afterSeq && seq <= lastSeq,
  );
  const isRangeLoaded =
    !hasEarlier ||
    unread.length >= count ||
    messages.some(({ seq }) => seq <= afterSeq);
  return isRangeLoaded ? unread[0] : undefined;
}

export function buildTimeline(input: TimelineInput): Entry[] {
  const views = mergeUnsent(input.messages, input.unsent);
  const firstUnread = findFirstUnread(input);

  return views.map((view, index) => {
    const previous = views[index - 1];
    const startsDay = !previous || !isSameDay(previous.at, view.at);
    const startsUnread = view.source === firstUnread;
    return {
      ...view,
      own: view.senderId === input.ownId,
      startsDay,
      startsUnread,
      startsRun:
        startsDay ||
        startsUnread ||
        previous.senderId !== view.senderId ||
        view.at - previous.at > runGapMs,
    };
  });
}
