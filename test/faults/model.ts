import { broadcastConversationId } from '@turnout/contract';
import { createOrg, join } from '../support/api';

/** Members at a lower index are never removed. */
const permanentMemberCount = 5;

const createUser = (account, role) => ({
  account,
  userId: account.userId,
  orgId: account.orgId,
  role,
  orgIds: new Set([account.orgId]),
  /** `{ seq, at }` of the removal from `orgId`, once it has happened. */
  removal: null,
});

async function createGroup(title, readers) {
  const [creator, ...invitees] = readers;
  const { id, orgId } = await creator.account.call('openConversation', {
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
export async function createModel(server, removableCount: number) {
  const primary = await createOrg(server, {
    members: 1 + permanentMemberCount + removableCount,
    guests: 2,
  });
  const secondary = await createOrg(server, {
    name: 'Harbor County',
    members: 1,
  });
  const [deputy, ...memberAccounts] = primary.members;
  const admins = [primary.admin, deputy].map(account =>
    createUser(account, 'admin'),
  );
  const members = memberAccounts.map(account => createUser(account, 'member'));
  const guests = primary.guests.map(account => createUser(account, 'guest'));
  const secondaryUsers = [
    createUser(secondary.admin, 'admin'),
    createUser(secondary.members[0], 'member'),
  ];

  const updateMember = ({ userId }, body) =>
    primary.admin.call('updateMember', { params: { userId }, body });
  await updateMember(deputy, { role: 'admin' });
  const agency = await primary.admin.call('createAgency', {
    body: { name: 'Fire', color: '#DC2626' },
  });
  const agencyMembers = members.filter((_, index) => index % 2 === 0);
  for (const user of agencyMembers) {
    await updateMember(user, { agencyId: agency.id });
  }
  // A copy of the account, so that its default organization stays the primary one.
  await join(secondary.admin, { ...members[0].account });
  members[0].orgIds.add(secondary.org.id);

  const describeBroadcast = (agencyIds, audience) => ({
    id: broadcastConversationId(primary.org.id, agencyIds),
    orgId: primary.org.id,
    type: 'broadcast',
    agencyIds,
    readers: [...admins, ...audience],
  });
  const conversations = [
    await createGroup('Staff', [...admins, ...members]),
    await createGroup('Incident', [
      admins[0],
      members[0],
      members[1],
      guests[0],
    ]),
    await createGroup('Shelter', [admins[1], ...members.slice(3), guests[1]]),
    await createGroup('Harbor', [...secondaryUsers, members[0]]),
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
