import type { Conversation, ServerFrame } from '@turnout/contract';
import { mergeWith, noop, union, without } from 'es-toolkit';
import type { Connection } from './connection/connection';
import {
  isLowBandwidthMode,
  isBandwidthLimited,
  type Context,
  type Runner,
} from './context';
import { getFrameEvents } from './frameEvents';
import { Timer } from './timer';

const typingIntervalMs = 4000;
const typingTimeoutMs = 6000;

/** Typing and read receipts, which are neither sent nor shown in low-bandwidth mode. */
export class Presence implements Runner {
  private readonly typingThrottle = new Timer();
  private readonly typingTimers = new Map<string, Timer>();

  constructor(
    private readonly context: Context,
    private readonly connection: Connection,
  ) {}

  run() {
    return [
      this.connection.onFrame(frame => this.handleFrame(frame)),
      () =>
        [this.typingThrottle, ...this.typingTimers.values()].forEach(t =>
          t.clear(),
        ),
    ];
  }

  /** Throttled, so it can be called on every keystroke. */
  typing({ id: conversationId, orgId }: Pick<Conversation, 'id' | 'orgId'>) {
    if (!this.typingThrottle.pending && !isBandwidthLimited(this.context)) {
      this.typingThrottle.set(typingIntervalMs, noop);
      this.connection.signal({ t: 'typing', orgId, conversationId });
    }
  }

  async loadReceipts({ id, orgId }: Conversation) {
    if (!isBandwidthLimited(this.context)) {
      const { api, stores } = this.context;
      const { receipts, joinedSeqs } = await api.listReceipts({
        orgId,
        params: { id },
      });
      stores.presence.setState(state => ({
        joinedSeqs: { ...state.joinedSeqs, [id]: joinedSeqs },
      }));
      this.mergeReceipts(id, receipts);
    }
  }

  private handleFrame(frame: ServerFrame) {
    for (const { message } of getFrameEvents(frame, 'message')) {
      this.setTyping(message.conversationId, message.senderId, false);
    }
    if (isLowBandwidthMode(this.context)) {
      return;
    }
    if (frame.t === 'typing') {
      this.setTyping(frame.conversationId, frame.userId, true);
    } else if (frame.t === 'receipt') {
      this.mergeReceipts(frame.conversationId, { [frame.userId]: frame.seq });
    }
  }

  private mergeReceipts(id: string, seqs: Record<string, number>) {
    this.context.stores.presence.setState(({ receipts }) => ({
      receipts: {
        ...receipts,
        [id]: mergeWith(
          { ...receipts[id] },
          seqs,
          (previousSeq = 0, seq: number) => Math.max(previousSeq, seq),
        ),
      },
    }));
  }

  private setTyping(id: string, userId: string, isTyping: boolean) {
    const key = id + userId;
    if (!isTyping && !this.typingTimers.has(key)) {
      return;
    }
    const timer = this.typingTimers.get(key) ?? new Timer();
    if (isTyping) {
      timer.set(typingTimeoutMs, () => this.setTyping(id, userId, false));
      this.typingTimers.set(key, timer);
    } else {
      timer.clear();
      this.typingTimers.delete(key);
    }
    this.context.stores.presence.setState(({ typing }) => {
      const previous = typing[id] ?? [];
      const next = isTyping
        ? union(previous, [userId])
        : without(previous, userId);
      return { typing: { ...typing, [id]: next } };
    });
  }
}
