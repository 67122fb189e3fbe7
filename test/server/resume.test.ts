import { Housekeeping } from '@turnout/server/src/housekeeping/housekeeping';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createOrg, join, signIn } from '../support/api';
import { openGroup, send, sendAlert } from '../support/comms';
import { startServer, type TestServer } from '../support/server';
import { connect } from '../support/socket';
import { setDuty } from '../support/units';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const texts = socket => socket.events('message').map(e => e.message.text);
const heads = socket => socket.of('snapshot').filter(({ head }) => head);

async function crew() {
  const { org, admin, members } = await createOrg(server, { members: 1 });
  const [member] = members;
  const group = await openGroup(admin, [member]);
  const phone = await connect(server, member);
  return { org, admin, member, group, phone, cursors: phone.cursors() };
}

describe('connecting', () => {
  test('brings the waiting alert first, then the head, conversations and units', async () => {
    const { admin, member, group } = await crew();
    await setDuty(admin, true);
    const alert = await sendAlert(admin, 'Evacuate');
    const gone = randomUUID();
    const phone = await connect(server, member, { cursors: { [gone]: null } });

    expect([...new Set(phone.kinds())]).toEqual([
      'alert',
      'welcome',
      'snapshot',
      'removed',
      'synced',
    ]);
    expect(phone.of('alert')).toMatchObject([
      { alert: { id: alert.id, addressed: true, tally: null } },
    ]);
    const [head, ...pages] = phone.of('snapshot');
    expect(head).toMatchObject({
      members: [{ userId: member.userId }],
      duties: [{ userId: member.userId, onDuty: false }],
    });
    expect(pages[0].conversations).toBeDefined();
    expect(pages.flatMap(page => page.conversations ?? [])).toContainEqual(
      expect.objectContaining({ id: group.id }),
    );
    expect(pages.flatMap(page => page.duties ?? [])).toMatchObject([
      { userId: admin.userId, onDuty: true, deviceId: null },
    ]);
    expect(phone.of('removed')).toEqual([{ t: 'removed', orgId: gone }]);

    const desk = await connect(server, admin);
    expect(desk.kinds().slice(0, 3)).toEqual(['welcome', 'alert', 'snapshot']);
  });

  test('repeats a held alert only with a snapshot, and names those that have closed', async () => {
    const { admin, member, cursors } = await crew();
    const open = await sendAlert(admin, 'Evacuate');
    const ended = await sendAlert(admin, 'Drill');
    await admin.call('endAlert', { body: { alertId: ended.id } });
    const alertIds = [open.id, ended.id];

    const resumed = await connect(server, member, { cursors, alertIds });
    expect(resumed.of('alert')).toEqual([]);
    expect(resumed.of('welcome')[0].closedAlertIds).toEqual([ended.id]);
    const fresh = await connect(server, member, { alertIds });
    expect(fresh.of('alert')).toMatchObject([{ alert: { id: open.id } }]);
  });

  test('replays what was missed once and in order, while more is being said', async () => {
    const { admin, member, group, cursors } = await crew();
    const aside = await openGroup(admin, []);
    const lines = Array.from({ length: 40 }, (_, n) => `Line ${n}`);
    let connecting;
    for (const line of lines) {
      await send(admin, group, line);
      if (line === 'Line 25') {
        await send(admin, aside, 'Not for them');
        connecting = connect(server, member, { cursors });
      }
    }
    const phone = await connecting;
    await expect.poll(() => texts(phone)).toEqual(lines);
    expect(phone.of('snapshot')).toEqual([]);
  });

  test('goes on from any page of a snapshot', async () => {
    const { org, admin } = await createOrg(server, { members: 4 });
    await Promise.all([openGroup(admin, []), openGroup(admin, [])]);
    const whole = await connect(server, admin);
    const { seq, id } = whole.cursors()[org.id];
    const [first, second] = whole
      .of('snapshot')
      .flatMap(page => page.conversations ?? []);
    const from = (page: string) =>
      connect(server, admin, { cursors: { [org.id]: { seq, id, page } } });

    const early = await from(`c${first.id}`);
    expect(early.of('snapshot')[0].conversations).toEqual([second]);
    expect(early.members()).toEqual(whole.members().slice(1));
    const late = await from(`m${whole.members()[2].slot}`);
    expect(late.members()).toEqual(whole.members().slice(3));
    expect(heads(await from('m1e99'))).toHaveLength(1);
  });

  test('gives a snapshot for a cursor that is unknown, ahead or pruned', async () => {
    const { org, admin, member, group, phone, cursors } = await crew();
    await send(admin, group, 'One');
    await send(admin, group, 'Two');
    await phone.until(() => texts(phone).length === 2);
    const from = change =>
      connect(server, member, {
        cursors: { [org.id]: { ...cursors[org.id], ...change } },
      });
    expect(heads(await from({ id: 'other' }))).toHaveLength(1);
    expect(heads(await from({ seq: 2 ** 52 }))).toHaveLength(1);
    expect(heads(await from({}))).toHaveLength(0);

    await server.database.query(
      "update events set created_at = now() - interval '1 year' where org_id = $1",
      [org.id],
    );
    await server.app.get(Housekeeping).run();
    expect(heads(await from({}))).toHaveLength(1);
    expect(heads(await from(phone.cursors()[org.id]))).toHaveLength(0);
  });

  test('shows a guest only the people of their conversations, past writers included', async () => {
    const { admin, members } = await createOrg(server, { members: 2 });
    const { id } = await openGroup(admin, [members[0]]);
    const guest = await join(admin, await signIn(server), {
      role: 'guest',
      conversationId: id,
    });
    await setDuty(admin, true);
    await send(members[0], { id }, 'Leaving now');
    await members[0].call('leaveGroup', { params: { id } });

    const phone = await connect(server, guest);
    expect(new Set(phone.members().map(({ userId }) => userId))).toEqual(
      new Set([guest, admin, members[0]].map(({ userId }) => userId)),
    );
    expect(phone.of('snapshot').flatMap(p => p.duties ?? [])).toMatchObject([
      { userId: guest.userId },
    ]);
  });

  test('hides from a guest someone who wrote and left before the guest joined', async () => {
    const { admin, members } = await createOrg(server, { members: 1 });
    const { id } = await openGroup(admin, members);
    await send(members[0], { id }, 'Leaving now');
    await members[0].call('leaveGroup', { params: { id } });
    const guest = await join(admin, await signIn(server), {
      role: 'guest',
      conversationId: id,
    });

    const socket = await connect(server, guest);
    expect(new Set(socket.members().map(({ userId }) => userId))).toEqual(
      new Set([guest.userId, admin.userId]),
    );
  });
});

describe('while connected', () => {
  test('joining starts a feed, and removal ends that one alone', async () => {
    const { admin: chief, member, group: home, phone } = await crew();
    const { org, admin } = await createOrg(server);
    await join(admin, member);
    await phone.until(() => phone.of('synced').length === 2);
    expect(heads(phone)[1].head.org.id).toBe(org.id);
    const { id } = await openGroup(admin, [member]);
    await send(admin, { id }, 'Welcome');

    await admin.call('removeMember', { params: { userId: member.userId } });
    await send(admin, { id }, 'Secret');
    await send(chief, home, 'Still here');
    await phone.until(() => phone.of('removed')[0]?.orgId === org.id);
    await expect.poll(() => texts(phone)).toEqual(['Welcome', 'Still here']);
  });

  test('a change of role starts the feed over, live and on resuming', async () => {
    const { admin, member, phone, cursors } = await crew();
    const alert = await sendAlert(admin, 'Evacuate');
    await admin.call('updateMember', {
      params: { userId: member.userId },
      body: { role: 'admin' },
    });
    await phone.until(() => phone.of('synced').length === 2);
    expect(heads(phone)[1].head.membership.role).toBe('admin');
    expect(phone.of('alert').map(frame => frame.alert)).toMatchObject([
      { id: alert.id, tally: null },
      { id: alert.id, tally: { recipients: 1 } },
    ]);
    expect(heads(await connect(server, member, { cursors }))).toHaveLength(1);
  });

  test('leaving a group stops its messages, and hides its past from a replay', async () => {
    const { admin, member, group, phone, cursors } = await crew();
    await send(admin, group, 'Before');
    await member.call('leaveGroup', { params: { id: group.id } });
    await send(admin, group, 'After');
    await phone.flush();
    expect(texts(phone)).toEqual(['Before']);

    const later = await connect(server, member, { cursors });
    expect(later.events().map(({ type }) => type)).toEqual([
      'conversation_left',
    ]);
  });

  test('an alert comes before its message', async () => {
    const { admin, phone } = await crew();
    await admin.call('openConversation', { body: { type: 'broadcast' } });
    await phone.flush();
    phone.frames.length = 0;
    await sendAlert(admin, 'Evacuate');
    await phone.until(() => texts(phone).length > 0);
    expect(phone.kinds()).toEqual(['alert', 'events']);
  });
});
