import type { NewMessage } from '@turnout/contract';
import { createOrg } from '../../support/api';

/** An admin and a member, and the app's path to their direct conversation. */
export async function createPair(server: Parameters<typeof createOrg>[0]) {
  const { admin, members } = await createOrg(server, { members: 1 });
  const member = members[0]!;
  const { id } = await admin.call('openConversation', {
    body: { type: 'direct', memberIds: [member.userId] },
  });
  return {
    admin,
    member,
    path: `/comms/${id}`,
    storedMessages: async () =>
      (await admin.call('listMessages', { params: { id } })).messages,
    adminSends: (content: Omit<NewMessage, 'clientId' | 'conversationId'>) =>
      admin.call('sendMessage', {
        body: { clientId: crypto.randomUUID(), conversationId: id, ...content },
      }),
  };
}
