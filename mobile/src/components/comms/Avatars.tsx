import type { ConversationInfo, Member } from '@turnout/contract';
import { swatches, swatchFor } from '../../theme';
import { Avatar, IconCircle } from '../common';
import { useAgencyOf, usePeer } from './usePeople';

/** In the colour of their agency, and grey once they have left. */
export function PersonAvatar({
  member,
  size,
}: {
  member: Member | undefined;
  size?: number;
}) {
  const agency = useAgencyOf(member);
  return (
    <Avatar
      name={member?.displayName ?? ''}
      color={member?.status === 'active' ? agency?.color : swatches.slate}
      size={size}
    />
  );
}

export function ConversationAvatar({
  conversation,
  size,
}: {
  conversation: ConversationInfo;
  size: number;
}) {
  const peer = usePeer(conversation);
  switch (conversation.type) {
    case 'direct':
      return <PersonAvatar member={peer} size={size} />;
    case 'group':
      return (
        <Avatar
          name=""
          icon="groups"
          color={swatchFor(conversation.id)}
          size={size}
        />
      );
    case 'broadcast':
      return <IconCircle name="campaign" size={size} />;
  }
}
