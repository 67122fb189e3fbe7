import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { createOrg, join, signIn, type Person } from '../support/api';
import { outcomeOf, refused } from '../support/refusals';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

const setRole = (admin: Person, { userId }: Person, role: string) =>
  admin.attempt('updateMember', { params: { userId }, body: { role } });
const remove = (admin: Person, { userId }: Person) =>
  admin.attempt('removeMember', { params: { userId } });
const leave = (person: Person) => person.attempt('leaveOrg');

async function adminAndMember() {
  const { admin, members } = await createOrg(server, { members: 1 });
  return [admin, members[0]!] as const;
}

describe('the last admin', () => {
  it('cannot leave, be removed or be demoted until there is another', async () => {
    const [admin, ann] = await adminAndMember();

    for (const answer of [
      await leave(admin),
      await remove(admin, admin),
      await setRole(admin, admin, 'member'),
    ]) {
      expect(answer).toMatchObject(refused(409, 'last_admin'));
    }

    await setRole(admin, ann, 'admin');
    expect((await leave(admin)).status).toBe(204);
  });

  it.each([
    ['leave', leave],
    ['remove each other', remove],
    [
      'demote each other',
      (one: Person, other: Person) => setRole(one, other, 'member'),
    ],
  ])('remains when two admins %s at once', async (_, act) => {
    const [first, second] = await adminAndMember();
    await setRole(first, second, 'admin');
    // With no third member, both admins would be allowed to leave.
    await join(first, await signIn(server));

    await Promise.all([act(first, second), act(second, first)]);

    const standing = await Promise.all(
      [first, second].map(one => one.attempt('listMembers')),
    );
    expect(
      standing.map(outcomeOf).filter(outcome => outcome === 'ok'),
    ).toHaveLength(1);
  });
});

describe('the only member', () => {
  it('can leave', async () => {
    const { admin } = await createOrg(server);

    await admin.call('leaveOrg');

    expect((await admin.call('getMe')).memberships).toEqual([]);
  });
});

describe('a removed member', () => {
  it('loses access, marker and groups, and their messages stay', async () => {
    const [admin, ann] = await adminAndMember();
    const { id } = await ann.call('openConversation', {
      body: { type: 'group', title: 'B shift', memberIds: [admin.userId] },
    });
    await ann.call('sendMessage', {
      body: {
        clientId: randomUUID(),
        conversationId: id,
        kind: 'text',
        text: 'Hydrant is dry',
      },
    });
    await ann.call('setDuty', { body: { onDuty: true, sharing: true } });

    await remove(admin, ann);

    expect(await ann.attempt('listConversations')).toMatchObject(
      refused(403, 'not_a_member'),
    );
    expect((await ann.call('getMe')).memberships).toEqual([]);
    expect(await admin.call('listUnits')).toEqual({ units: [] });
    expect((await admin.call('listMembers')).members).toMatchObject([
      { userId: admin.userId },
    ]);
    expect((await admin.call('listConversations')).conversations).toMatchObject(
      [
        {
          memberIds: [admin.userId],
          lastMessage: { senderId: ann.userId, text: 'Hydrant is dry' },
        },
      ],
    );
  });

  it('cannot come back by an invite that they were making as it happened', async () => {
    const [admin, ann] = await adminAndMember();
    await setRole(admin, ann, 'admin');
    const invite = () =>
      ann.attempt('createInvite', { body: { role: 'member' } });

    const [first, , ...late] = await Promise.all([
      await invite(),
      remove(admin, ann),
      invite(),
      invite(),
      invite(),
    ]);

    for (const { body } of [first, ...late].filter(
      ({ status }) => status === 200,
    )) {
      expect(outcomeOf(await ann.attempt('acceptInvite', { body }))).toBe(
        'invite_predates_removal',
      );
    }
  });
});
