import type { Role } from '@turnout/contract';

/** A guest starts no conversation, and only an admin starts one with a guest. */
export const canStartConversation = (
  ownRole: Role | undefined,
  peerRole: Role,
): boolean =>
  ownRole === 'admin' || (ownRole === 'member' && peerRole !== 'guest');
