import { Conversation, directConversationId } from '@turnout/contract';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createOrg, join, signIn, type Person } from '../support/api';
import {
  byId,
  listed,
  openDirect,
  openGroup,
  refusal,
  removeMember,
  send,
  textsIn,
} from '../support/comms';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
let admin: Person, ann: Person, bob: Person, guest: Person;

beforeAll(async () => {
  server = await startServer();
  const org = await createOrg(server, { members: 2, guests: 1 });
  [admin, ann, bob, guest] = [
    org.admin,
    org.members[0]!,
    org.members[1]!,
    org.guests[0]!,
  ];
});
afterAll(() => server.stop());

const newMember = async () => join(admin, await signIn(server));

const add = (by: Person, group: Conversation, { userId }: Person) =>
  by.call('addToGroup', { ...byId(group), body: { memberIds: [userId] } });

describe('direct conversations', () => {
  test('two people who open one at the same moment get the same one', async () => {
    const opened = await Promise.all([
      openDirect(ann, bob),
      openDirect(bob, ann),
    ]);
    const id = directConversationId(ann.orgId!, ann.userId, bob.userId);
    expect(opened.map(one => Conversation.parse(one).id)).toEqual([id, id]);
    expect(opened[0].memberIds).toEqual([ann.userId, bob.userId].sort());
  });

  test('not even an admin learns that two others have one', async () => {
    const direct = await openDirect(ann, bob);
    await expect(textsIn(admin, direct)).rejects.toMatchObject(
      refusal(404, 'not_found'),
    );
    expect(await listed(admin, direct)).toBeUndefined();
  });

  test('one with oneself or with a stranger is refused', async () => {
    await expect(openDirect(ann, ann)).rejects.toMatchObject(
      refusal(400, 'invalid_request'),
    );
    await expect(openDirect(ann, await signIn(server))).rejects.toMatchObject(
      refusal(400, 'member_unknown'),
    );
  });

  test('a message to a removed member is refused, and their messages stay', async () => {
    const leaver = await newMember();
    const direct = await openDirect(leaver, ann);
    await send(leaver, direct, 'Last shift');
    await removeMember(admin, leaver);

    const removed = refusal(409, 'recipient_removed');
    await expect(send(ann, direct, 'Hello?')).rejects.toMatchObject(removed);
    await expect(openDirect(bob, leaver)).rejects.toMatchObject(removed);
    expect(await textsIn(ann, direct)).toEqual(['Last shift']);
  });
});

describe("a removed member's direct conversation", () => {
  async function removeAndReinvite(peer: Person, role: 'guest' | 'member') {
    const returned = await newMember();
    const direct = await openDirect(peer, returned);
    await send(peer, direct, 'Before');
    await removeMember(admin, returned);
    await join(admin, returned, { role });
    return { returned, direct };
  }

  test('is not accessible when they return as a guest', async () => {
    const { returned, direct } = await removeAndReinvite(ann, 'guest');
    const notFound = refusal(404, 'not_found');
    expect(await listed(returned, direct)).toBeUndefined();
    await expect(textsIn(returned, direct)).rejects.toMatchObject(notFound);
    await expect(send(returned, direct, 'After')).rejects.toMatchObject(
      notFound,
    );
  });

  test('still identifies that guest to the other person', async () => {
    const { returned, direct } = await removeAndReinvite(ann, 'guest');
    expect((await listed(ann, direct))?.memberIds).toContain(returned.userId);
  });

  test("refuses a member's message to that guest", async () => {
    const { direct } = await removeAndReinvite(ann, 'guest');
    await expect(send(ann, direct, 'After')).rejects.toMatchObject(
      refusal(403, 'admin_only'),
    );
  });

  test('is empty for that guest when an admin opens it', async () => {
    const { returned, direct } = await removeAndReinvite(admin, 'guest');
    await openDirect(admin, returned);
    expect(await textsIn(returned, direct)).toEqual([]);
  });

  test("starts for that guest at an admin's next message", async () => {
    const { returned, direct } = await removeAndReinvite(admin, 'guest');
    await send(admin, direct, 'After');
    expect(await textsIn(returned, direct)).toEqual(['After']);
  });

  test('is restored when that guest becomes a member', async () => {
    const { returned, direct } = await removeAndReinvite(ann, 'guest');
    await join(admin, returned, { role: 'member' });
    expect(await textsIn(returned, direct)).toEqual(['Before']);
  });

  test('is reused when they return as a member', async () => {
    const { returned, direct } = await removeAndReinvite(ann, 'member');
    await send(returned, await openDirect(returned, ann), 'After');
    expect(await textsIn(returned, direct)).toEqual(['Before', 'After']);
  });
});

describe('groups', () => {
  test('a repeated request makes one group', async () => {
    const body = {
      type: 'group',
      title: ' Night  shift ',
      clientId: randomUUID(),
    } as const;
    const open = () => ann.call('openConversation', { body });
    const [first, second] = await Promise.all([open(), open()]);
    expect(second).toEqual({ ...first, title: 'Night shift' });
  });

  test('a repeated request is refused once its sender has left the group', async () => {
    const body = {
      type: 'group',
      title: 'Night shift',
      memberIds: [bob.userId],
      clientId: randomUUID(),
    };
    const group = await ann.call('openConversation', { body });
    await ann.call('leaveGroup', byId(group));
    await send(bob, group, 'Sent after Ann left');

    await expect(ann.call('openConversation', { body })).rejects.toMatchObject(
      refusal(403, 'forbidden'),
    );
  });

  test('a group without a title gets a default one', async () => {
    const body = { type: 'group', memberIds: [bob.userId] };

    const group = await ann.call('openConversation', { body });

    expect(await listed(bob, group)).toMatchObject({ title: 'Unnamed group' });
  });

  test('a guest cannot send a message of kind alert, even if it is not critical', async () => {
    const group = await openGroup(admin, [guest]);

    await expect(
      send(guest, group, 'Evacuate', { kind: 'alert', critical: false }),
    ).rejects.toMatchObject(refusal(403, 'admin_only'));
  });

  test('someone who is added sees the history, none of it unread', async () => {
    const group = await openGroup(ann, []);
    const { seq } = await send(ann, group, 'Before');
    await add(ann, group, bob);
    expect(await textsIn(bob, group)).toEqual(['Before']);
    expect(await listed(bob, group)).toMatchObject({
      readSeq: seq,
      unreadCount: 0,
    });
  });

  test('a guest sees only the messages since joining', async () => {
    const group = await openGroup(admin, []);
    const before = await send(admin, group, 'Before');
    const liaison = await join(admin, await signIn(server), {
      role: 'guest',
      conversationId: group.id,
    });
    const { conversations } = await liaison.call('listConversations');
    expect(conversations).toMatchObject([
      { id: group.id, lastMessage: null, unreadCount: 0 },
    ]);

    await send(liaison, group, 'After');
    expect(await textsIn(liaison, group)).toEqual(['After']);
    await expect(
      liaison.call('listMessages', {
        ...byId(group),
        query: { before: before.id },
      }),
    ).rejects.toMatchObject(refusal(404, 'not_found'));
  });

  test('only an admin brings a guest in', async () => {
    const group = await openGroup(ann, [admin]);
    const adminOnly = refusal(403, 'admin_only');
    await expect(add(ann, group, guest)).rejects.toMatchObject(adminOnly);
    await expect(openGroup(ann, [guest])).rejects.toMatchObject(adminOnly);
    await expect(openDirect(ann, guest)).rejects.toMatchObject(adminOnly);
    expect((await add(admin, group, guest)).memberIds).toContain(guest.userId);
  });

  test('only those in a group rename it or add to it', async () => {
    const group = await openGroup(ann, [bob]);
    const rename = (by: Person, which: Conversation) =>
      by.call('renameGroup', { ...byId(which), body: { title: 'Flood' } });
    await rename(bob, group);
    expect((await listed(ann, group))?.title).toBe('Flood');
    await expect(rename(admin, group)).rejects.toMatchObject(
      refusal(403, 'forbidden'),
    );
    await expect(add(admin, group, admin)).rejects.toMatchObject(
      refusal(403, 'forbidden'),
    );
    await expect(rename(ann, await openDirect(ann, bob))).rejects.toMatchObject(
      refusal(400, 'not_a_group'),
    );
  });

  test('leaving or being removed takes a person out, also if they return', async () => {
    const returner = await newMember();
    const group = await openGroup(ann, [bob, returner]);
    await bob.call('leaveGroup', byId(group));
    await removeMember(admin, returner);
    await join(admin, returner);

    expect((await listed(ann, group))?.memberIds).toEqual([ann.userId]);
    for (const outsider of [bob, returner]) {
      expect(await listed(outsider, group)).toBeUndefined();
      await expect(send(outsider, group, 'Hi')).rejects.toMatchObject(
        refusal(403, 'forbidden'),
      );
    }
  });
});

describe('an audience field that does not apply to the type', () => {
  test.each([
    ['broadcast', 'memberIds'],
    ['group', 'agencyIds'],
  ])('a %s with %s is refused', async (type, field) => {
    const response = await admin.attempt('openConversation', {
      body: { type, title: 'Command', [field]: [randomUUID()] },
    });

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(`^${field}: `) },
    });
  });
});

describe('the list', () => {
  const read = (
    by: Person,
    { id }: Conversation,
    seq: number,
    receipt = true,
  ) => by.call('markRead', { body: { conversationId: id, seq, receipt } });

  test('puts the last activity first', async () => {
    const [older, newer] = [await openGroup(ann, []), await openGroup(ann, [])];
    await send(ann, older, 'Bump');
    const { conversations } = await ann.call('listConversations');
    expect(conversations.slice(0, 2).map(({ id }) => id)).toEqual([
      older.id,
      newer.id,
    ]);
  });

  test("counts other people's messages as unread, and a mark never moves back or past the end", async () => {
    const group = await openGroup(ann, [bob]);
    const first = await send(ann, group, 'One');
    await send(bob, group, 'Mine');
    const last = await send(ann, group, 'Two');
    expect((await listed(bob, group))?.unreadCount).toBe(2);
    await read(bob, group, first.seq);
    expect((await listed(bob, group))?.unreadCount).toBe(1);

    await read(bob, group, Number.MAX_SAFE_INTEGER);
    await read(bob, group, first.seq);
    await send(ann, group, 'Three');
    expect(await listed(bob, group)).toMatchObject({
      readSeq: last.seq,
      unreadCount: 1,
    });
  });

  test('tells the others of reading only when a receipt is sent', async () => {
    const group = await openGroup(ann, [bob, admin]);
    const { seq } = await send(ann, group, 'Seen?');
    await read(bob, group, seq, true);
    await read(admin, group, seq, false);
    expect(await ann.call('listReceipts', byId(group))).toEqual({
      receipts: { [bob.userId]: seq },
      joinedSeqs: {},
    });
  });

  test('mutes for one person alone, and keeps what they had read', async () => {
    const group = await openGroup(ann, [bob]);
    const { seq } = await send(ann, group, 'Noise');
    await read(bob, group, seq);
    await bob.call('setMuted', {
      body: { conversationId: group.id, muted: true },
    });
    expect(await listed(bob, group)).toMatchObject({
      muted: true,
      readSeq: seq,
    });
    expect((await listed(ann, group))?.muted).toBe(false);
  });
});
