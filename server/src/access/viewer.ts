import { seesMap } from '@turnout/contract';
import type { StoredEvent } from '../events/stored-event';
import type { Reader } from './conversation-access';

/** What one member may see of one organization today. */
export interface Viewer extends Reader {
  orgId: string;
  seesMap: boolean;
  conversations: Map<string, number>;
  /** The only people that a guest without the map knows of. Null means everyone. */
  peers: ReadonlySet<string> | null;
}

/** Whether this event changes the viewer's rights so much that they must be read afresh. */
export function invalidatesViewer(
  viewer: Viewer,
  { event }: StoredEvent,
): boolean {
  switch (event.type) {
    case 'rights_reset':
      return event.userIds.includes(viewer.userId);
    case 'member':
      return (
        event.member.userId === viewer.userId &&
        (event.member.status !== 'active' || event.member.role !== viewer.role)
      );
    case 'org':
      return seesMap(viewer.role, event.org.policy) !== viewer.seesMap;
    default:
      return false;
  }
}

/** Keeps the viewer's conversations up to date as they join and leave them. */
export function updateViewer(
  { userId, conversations }: Viewer,
  { event, seq }: StoredEvent,
): void {
  if (event.type === 'conversation_left' && event.userId === userId) {
    conversations.delete(event.conversationId);
  } else if (
    event.type === 'conversation' &&
    !conversations.has(event.conversation.id) &&
    event.conversation.memberIds.includes(userId)
  ) {
    conversations.set(event.conversation.id, seq);
  }
}
