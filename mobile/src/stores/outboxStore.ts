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
  /** Its lane; lower goes first. */
  priority: number;
  /** By the server's clock, and later for each item than for the one before. */
  writtenAt: number;
  state: 'queued' | 'sending' | 'failed';
  attempts: number;
  nextTryAt: number;
  /** Whether any try has begun, so that the server may have it. */
  tried: boolean;
  /** Why the last try did not succeed. */
  failure?: ErrorReply;
  /** A conversation to create before the message is sent. */
  opens?: NewConversation;
  /** The outbox's own copy of the attachment. */
  file?: FileInfo;
  /** The user let it go on a constrained or metered network. */
  sendNow?: boolean;
}

export interface OutboxState {
  /** In the order written. */
  items: OutboxItem[];
  /** By clientId, the share of an upload that has left. */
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
