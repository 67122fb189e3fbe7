import type { Conversation, ServerFrame } from '@turnout/contract';
import { mergeWith, noop, union, without } from 'es-toolkit';
import type { Connection } from './connection/connection';
import {
  isLowBandwidthMode,
  isBandwidthLimited,
  type Context,
  type Runner,
} from './context';
import { Timer } from './timer';

const typingEveryMs = 4000;
const typingShownMs = 6000;

/** Typing and read receipts, which are neither sent nor shown in low-bandwidth mode. */
export class Presence implements Runner {
  private readonly quiet = new Timer();
  private readonly typists = new Map<string, Timer>();

  constructor(
    private readonly context: Context,
    private readonly connection: Connection,
  ) {}

  run() {
    return [
      this.connection.onFrame(frame => this.receive(frame)),
      () => [this.quiet, ...this.typists.values()].forEach(t => t.clear()),
    ];
  }

  /** May be called on every key. */
  typing({ id: conversationId, orgId }: Conversation) {
    if (!this.quiet.pending && !isBandwidthLimited(this.context)) {
      this.quiet.set(typingEveryMs, noop);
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
      this.keepReceipts(id, receipts);
    }
  }

  private receive(frame: ServerFrame) {
    if (frame.t === 'events') {
      for (const event of frame.events) {
        if (event.type === 'message') {
          this.setTyping(
            event.message.conversationId,
            event.message.senderId,
            false,
          );
        }
      }
    } else if (isLowBandwidthMode(this.context)) {
      return;
    } else if (frame.t === 'typing') {
      this.setTyping(frame.conversationId, frame.userId, true);
    } else if (frame.t === 'receipt') {
      this.keepReceipts(frame.conversationId, { [frame.userId]: frame.seq });
    }
  }

  private keepReceipts(id: string, seqs: Record<string, number>) {
    this.context.stores.presence.setState(({ receipts }) => ({
      receipts: {
        ...receipts,
        [id]: mergeWith({ ...receipts[id] }, seqs, (held = 0, seq: number) =>
          Math.max(held, seq),
        ),
      },
    }));
  }

  private setTyping(id: string, userId: string, isTyping: boolean) {
    const key = id + userId;
    if (!isTyping && !this.typists.has(key)) {
      return;
    }
    const timer = this.typists.get(key) ?? new Timer();
    if (isTyping) {
      timer.set(typingShownMs, () => this.setTyping(id, userId, false));
      this.typists.set(key, timer);
    } else {
      timer.clear();
      this.typists.delete(key);
    }
    this.context.stores.presence.setState(({ typing }) => {
      const held = typing[id] ?? [];
      const now = isTyping ? union(held, [userId]) : without(held, userId);
      return { typing: { ...typing, [id]: now } };
    });
  }
}
