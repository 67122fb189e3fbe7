import { broadcastConversationId, type Role } from '@turnout/contract';
import { createOrg, join, type Person } from '../support/api';
import type { TestServer } from '../support/server';
import type { Model, ModelConversation, ModelUser } from './types';

/** Members at a lower index are never removed. */
const permanentMemberCount = 5;

const createUser = (account: Person, role: Role): ModelUser => ({
  account,
  userId: account.userId,
  orgId: account.orgId!,
  role,
  orgIds: new Set([account.orgId!]),
  removal: null,
});

async function createGroup(
  title: string,
  readers: ModelUser[],
): Promise<ModelConversation> {
  const [creator, ...invitees] = readers;
  const { id, orgId } = await creator!.account.call('openConversation', {
    body: {
      type: 'group',
      title,
      memberIds: invitees.map(user => user.userId),
    },
  });
  return { id, orgId, type: 'group', readers };
}

/**
 * Creates two organizations, and returns the test's reference model of who may
 * read what. The invariants use this model, never the server's access rules.
 */
export async function createModel(
  server: TestServer,
  removableCount: number,
): Promise<Model> {
  const primary = await createOrg(server, {
    members: 1 + permanentMemberCount + removableCount,
    guests: 2,
  });
  const secondary = await createOrg(server, {
    name: 'Harbor County',
    members: 1,
  });
  const [deputy, ...memberAccounts] = primary.members;
  const admins = [primary.admin, deputy!].map(account =>
    createUser(account, 'admin'),
  );
  const members = memberAccounts.map(account => createUser(account, 'member'));
  const guests = primary.guests.map(account => createUser(account, 'guest'));
  const secondaryUsers = [
    createUser(secondary.admin, 'admin'),
    createUser(secondary.members[0]!, 'member'),
  ];

  const updateMember = (
    { userId }: { userId: string },
    body: { role?: Role; agencyId?: string },
  ) => primary.admin.call('updateMember', { params: { userId }, body });
  await updateMember(deputy!, { role: 'admin' });
  const agency = await primary.admin.call('createAgency', {
    body: { name: 'Fire', color: '#DC2626' },
  });
  const agencyMembers = members.filter((_, index) => index % 2 === 0);
  for (const user of agencyMembers) {
    await updateMember(user, { agencyId: agency.id });
  }
  // A copy of the account, so that its default organization stays the primary one.
  await join(secondary.admin, { ...members[0]!.account });
  members[0]!.orgIds.add(secondary.org.id);

  const describeBroadcast = (
    agencyIds: string[],
    audience: ModelUser[],
  ): ModelConversation => ({
    id: broadcastConversationId(primary.org.id, agencyIds),
    orgId: primary.org.id,
    type: 'broadcast',
    agencyIds,
    readers: [...admins, ...audience],
  });
  const conversations = [
    await createGroup('Staff', [...admins, ...members]),
    await createGroup('Incident', [
      admins[0]!,
      members[0]!,
      members[1]!,
      guests[0]!,
    ]),
    await createGroup('Shelter', [admins[1]!, ...members.slice(3), guests[1]!]),
    await createGroup('Harbor', [...secondaryUsers, members[0]!]),
    describeBroadcast([], members),
    describeBroadcast([agency.id], agencyMembers),
  ];

  return {
    users: [...admins, ...members, ...guests, ...secondaryUsers],
    admins,
    staff: [...admins, ...members],
    removableUsers: members.slice(permanentMemberCount),
    conversations: new Map(
      conversations.map(conversation => [conversation.id, conversation]),
    ),
  };
}
