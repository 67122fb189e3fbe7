import type { Acknowledgement, Tally } from './records/alert';
import type { ConversationInfo } from './records/conversation';
import type { DutyState } from './records/duty';
import type { Message } from './records/message';
import type {
  Agency,
  Invite,
  Member,
  Organization,
} from './records/organization';

/**
 * A durable change in one organization. Each states a result, not a difference,
 * so applying one that a snapshot already holds does no harm.
 */
export type OrgEvent =
  | { type: 'org'; org: Organization }
  | { type: 'agency'; agency: Agency }
  /** Its members are left with no agency. */
  | { type: 'agency_deleted'; agencyId: string }
  | { type: 'member'; member: Member }
  | { type: 'duty'; duty: DutyState }
  | { type: 'invite'; invite: Invite }
  /**
   * Created, renamed or given new members. Someone to whom it is new starts with
   * `readSeq` at `lastSeq`: its history is there, and none of it is unread.
   */
  | {
      type: 'conversation';
      conversation: ConversationInfo;
      lastMessage: Message | null;
      lastMessageAt: string;
      lastSeq: number;
    }
  | { type: 'conversation_left'; conversationId: string; userId: string }
  | { type: 'message'; message: Message }
  | {
      type: 'read';
      conversationId: string;
      userId: string;
      readSeq: number;
      unreadCount: number;
    }
  | { type: 'mute'; conversationId: string; userId: string; muted: boolean }
  | { type: 'ack'; ack: Acknowledgement; tally: Tally | null }
  /** It reached more devices, or lost a recipient. */
  | { type: 'alert_tally'; alertId: string; tally: Tally }
  | { type: 'alert_repeated'; alertId: string }
  | { type: 'alert_ended'; alertId: string; endedAt: string };

export type EventOf<Type extends OrgEvent['type']> = Extract<
  OrgEvent,
  { type: Type }
>;
