import type {
  ErrorReply,
  NewConversation,
  RequestOf,
  Routes,
  SocketRouteName,
} from '@turnout/contract';
import { createStore } from 'zustand/vanilla';
import type { FileInfo } from '../device/files';

export type PayloadOf<Name extends SocketRouteName> = {
  [N in SocketRouteName]: RequestOf<Routes[N]>['body'];
}[Name];

export interface OutboxItem<Name extends SocketRouteName = SocketRouteName> {
  clientId: string;
  userId: string;
  orgId: string;
  route: Name;
  payload: PayloadOf<Name>;
  /** A value of `lanes`. Lower values are sent first. */
  priority: number;
  /** In server time, and strictly increasing from item to item. */
  writtenAt: number;
  state: 'queued' | 'sending' | 'failed';
  attempts: number;
  nextTryAt: number;
  /** Whether an attempt has started, so the server may have received the item. */
  tried: boolean;
  /** The error of the last attempt. */
  failure?: ErrorReply;
  /** A conversation to create before the message is sent. */
  opens?: NewConversation;
  /** The outbox's own copy of the attachment. */
  file?: FileInfo;
  /** The user allowed this upload on a constrained or metered network. */
  sendNow?: boolean;
}

export interface OutboxState {
  /** Sorted by `writtenAt`. */
  items: OutboxItem[];
  /** Upload progress from 0 to 1, by `clientId`. */
  progress: Record<string, number>;
}

export const createOutboxStore = () =>
  createStore<OutboxState>(() => ({ items: [], progress: {} }));

export const isFor = <Name extends SocketRouteName>(
  item: OutboxItem,
  route: Name,
): item is OutboxItem<Name> => item.route === route;

export const itemsFor = <Name extends SocketRouteName>(
  items: OutboxItem[],
  route: Name,
) => items.filter(item => isFor(item, route));
