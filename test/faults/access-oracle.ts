import type {
  Alert,
  ConversationInfo,
  Cursor,
  DutyState,
  Member,
  Message,
  OrgEvent,
  ServerFrame,
} from '@turnout/contract';
import type { Model, ModelUser } from './types';

/** A position batch collected before a removal committed may still be sent. */
const positionBatchMs = 250;

/**
 * Returns a predicate that tells, from the reference model, whether `user` may
 * receive a frame. `ownAlertIds` holds the ids of the alerts that `user` sent.
 */
export function createAccessOracle(
  user: ModelUser,
  conversations: Model['conversations'],
  ownAlertIds: Set<string>,
) {
  const isGuest = user.role === 'guest';
  const isAdmin = user.role === 'admin';

  const isOwn = ({ userId }: { userId: string }) => userId === user.userId;
  const isReader = (conversationId: string) =>
    conversations.get(conversationId)?.readers.includes(user);
  const sharesConversation = ({ userId }: Member) =>
    [...conversations.values()].some(
      ({ readers }) =>
        readers.includes(user) &&
        readers.some(reader => reader.userId === userId),
    );
  const isMemberAt = ({ orgId, cursor }: { orgId: string; cursor: Cursor }) =>
    user.orgIds.has(orgId) && (!user.removal || cursor.seq <= user.removal.seq);
  const isBeforeRemoval = (timestamp: number) =>
    !user.removal || timestamp <= user.removal.at;

  const canSeeTally = (alertId: string) => isAdmin || ownAlertIds.has(alertId);
  const canSeeMember = (member: Member) =>
    !isGuest || isOwn(member) || sharesConversation(member);
  const canSeeDuty = (duty: DutyState) =>
    isOwn(duty) || (!isGuest && duty.deviceId === null);
  const canSeeConversation = (
    { id, type }: ConversationInfo,
    lastMessage: Message | null,
  ) => isReader(id) || (type === 'broadcast' && !isGuest && !lastMessage);

  function canSeeEvent(event: OrgEvent) {
    switch (event.type) {
      case 'org':
      case 'agency':
      case 'alert_repeated':
      case 'alert_ended':
        return true;
      case 'member':
        return canSeeMember(event.member);
      case 'duty':
        return canSeeDuty(event.duty);
      case 'invite':
        return isAdmin;
      case 'conversation':
        return canSeeConversation(event.conversation, event.lastMessage);
      case 'conversation_left':
        return isReader(event.conversationId);
      case 'message':
        return isReader(event.message.conversationId);
      case 'read':
      case 'mute':
        return isOwn(event);
      case 'ack':
        return (
          canSeeTally(event.ack.messageId) || (isOwn(event.ack) && !event.tally)
        );
      case 'alert_tally':
        return canSeeTally(event.alertId);
      default:
        return false;
    }
  }

  function canSeeAlert({
    id,
    orgId,
    kind,
    conversationId,
    sentAt,
    tally,
  }: Alert) {
    const isInAudience = {
      critical: isReader(conversationId!),
      mayday: canSeeTally(id),
      roll_call: !isGuest,
    };
    return (
      user.orgIds.has(orgId) &&
      isInAudience[kind] &&
      (!tally || canSeeTally(id)) &&
      isBeforeRemoval(Date.parse(sentAt))
    );
  }

  return function canReceiveFrame(frame: ServerFrame) {
    switch (frame.t) {
      case 'events':
        return isMemberAt(frame) && frame.events.every(canSeeEvent);
      case 'snapshot':
        return (
          isMemberAt(frame) &&
          (frame.members ?? []).every(canSeeMember) &&
          (frame.duties ?? []).every(canSeeDuty) &&
          (frame.conversations ?? []).every(conversation =>
            canSeeConversation(conversation, conversation.lastMessage),
          )
        );
      case 'alert':
        return canSeeAlert(frame.alert);
      case 'positions':
        return frame.fixes.every(
          fix => !isGuest && isBeforeRemoval(fix.at - positionBatchMs),
        );
      case 'typing':
      case 'receipt':
        return isReader(frame.conversationId);
      default:
        return true;
    }
  };
}
