import type { ConversationInfo, Role } from '@turnout/contract';
import type { HeadlessPhone } from '@turnout/dev/src/headless';
import type { Person } from '../support/api';
import type { FaultProxy } from '../support/fault-proxy';
import type { FrameMonitor } from './frame-monitor';

export interface ModelUser {
  account: Person;
  userId: string;
  orgId: string;
  role: Role;
  orgIds: Set<string>;
  /** The event number and time of the removal from `orgId`, once it has happened. */
  removal: { seq: number; at: number } | null;
}

/** A user with a running client. A relaunch replaces `phone`. */
export interface ConnectedUser extends ModelUser {
  phone: HeadlessPhone;
  proxy: FaultProxy;
  monitor: FrameMonitor;
}

export interface ModelConversation {
  id: string;
  orgId: string;
  type: ConversationInfo['type'];
  agencyIds?: string[];
  readers: ModelUser[];
}

export interface Model {
  users: ModelUser[];
  admins: ModelUser[];
  staff: ModelUser[];
  removableUsers: ModelUser[];
  conversations: Map<string, ModelConversation>;
}

export interface ConnectedModel extends Model {
  users: ConnectedUser[];
}

export type Violations = Record<
  'lost' | 'duplicated' | 'reordered' | 'leaked' | 'diverged',
  unknown[]
>;
