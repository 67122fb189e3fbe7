import { compareMessages, laneOf, limits, Message } from '@turnout/contract';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createOrg, type Person } from '../support/api';
import {
  byId,
  listed,
  openBroadcast,
  openDirect,
  openGroup,
  refusal,
  send,
  textsIn,
} from '../support/comms';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
let admin: Person, ann: Person, bob: Person;

beforeAll(async () => {
  server = await startServer();
  const org = await createOrg(server, { members: 2 });
  [admin, ann, bob] = [org.admin, org.members[0]!, org.members[1]!];
});
afterAll(() => server.stop());

const minute = 60_000;
const day = 24 * 60 * minute;
const inMs = (offset: number) => new Date(Date.now() + offset).toISOString();

describe('sending once', () => {
  test('copies that arrive together, or after a lost reply, make one message', async () => {
    const group = await openGroup(ann, [bob]);
    const again = { clientId: randomUUID() };
    const copies = await Promise.all(
      Array.from({ length: 12 }, () => send(ann, group, 'Once', again)),
    );
    await server.restart();
    copies.push(await send(ann, group, 'Once', again));
    expect(copies).toEqual(copies.map(() => Message.parse(copies[0])));
    expect(await textsIn(bob, group)).toEqual(['Once']);
  });

  test('a repeat is answered even after its sender has left the group', async () => {
    const group = await openGroup(ann, [bob]);
    const first = await send(ann, group, 'Bye');
    await ann.call('leaveGroup', byId(group));
    expect(await send(ann, group, 'Bye', { clientId: first.clientId })).toEqual(
      first,
    );
  });

  test("another person's clientId neither blocks nor reveals a message", async () => {
    const { clientId } = await send(ann, await openGroup(ann, []), 'Private');
    const own = await send(bob, await openGroup(bob, []), 'Mine', { clientId });
    expect(own).toMatchObject({ text: 'Mine', senderId: bob.userId });
  });

  test('a direct message reaches its person after someone else takes their callsign', async () => {
    const direct = await openDirect(admin, ann);
    await ann.call('updateMe', { body: { callsign: 'M-9' } });
    await bob.call('updateMe', { body: { callsign: 'M-1' } });
    await send(admin, direct, 'For M-1');
    expect(await textsIn(ann, direct)).toEqual(['For M-1']);
    expect(await listed(bob, direct)).toBeUndefined();
  });
});

describe('content', () => {
  test('the limit on text counts characters, not bytes', async () => {
    const group = await openGroup(ann, []);
    const longest = '🚒'.repeat(limits.textChars);
    await send(ann, group, longest);
    await expect(send(ann, group, `${longest}!`)).rejects.toMatchObject(
      refusal(400, 'too_long'),
    );
    await expect(send(ann, group, ' \n')).rejects.toMatchObject(
      refusal(400, 'empty_message'),
    );
    expect(await textsIn(ann, group)).toEqual([longest]);
  });

  test('a pin comes back as it was sent', async () => {
    const group = await openGroup(ann, [bob]);
    const pin = { lat: 41.8781, lng: -87.6298, label: 'Hydrant' };
    await send(ann, group, null, { kind: 'pin', pin });
    expect((await listed(bob, group))?.lastMessage).toMatchObject({
      pin,
      priority: 'normal',
    });
  });
});

describe('order', () => {
  test.each([
    ['right', -minute],
    ['two hours fast', 120 * minute],
  ])(
    'an alert that overtook a text stays the last word, from a clock that is %s',
    async (_, offset) => {
      const broadcast = await openBroadcast(admin);
      await send(admin, broadcast, 'Evacuate', {
        critical: true,
        createdAt: inMs(offset),
      });
      await send(admin, broadcast, 'Enter', {
        createdAt: inMs(offset - 2 * minute),
      });
      await send(admin, broadcast, 'Go on', {
        createdAt: inMs(offset - minute),
      });
      expect((await textsIn(ann, broadcast)).slice(-3)).toEqual([
        'Enter',
        'Go on',
        'Evacuate',
      ]);
      expect((await listed(ann, broadcast))?.lastMessage?.text).toBe(
        'Evacuate',
      );
    },
  );

  test('a fast clock dates nothing in the future, and leaves no trace once it is set right', async () => {
    const group = await openGroup(admin, [ann]);
    const alert = await send(admin, group, 'Evacuate', {
      critical: true,
      createdAt: inMs(365 * day),
    });
    expect(alert.createdAt).toBe(alert.sentAt);
    await send(admin, group, 'All clear', { createdAt: inMs(0) });
    expect(await textsIn(ann, group)).toEqual(['Evacuate', 'All clear']);
  });

  test('a message from a clock two days behind is last, unread and the preview', async () => {
    const group = await openGroup(ann, [bob]);
    const { seq } = await send(bob, group, 'Today');
    await bob.call('markRead', {
      body: { conversationId: group.id, seq, receipt: false },
    });
    const late = await send(ann, group, 'Slow clock', {
      createdAt: inMs(-2 * day),
    });
    expect(await textsIn(bob, group)).toEqual(['Today', 'Slow clock']);
    expect(await listed(bob, group)).toMatchObject({
      unreadCount: 1,
      lastMessage: late,
      lastMessageAt: late.sentAt,
    });
  });

  test('what an outbox sends by priority pages back whole, in the order written', () => {
    const kinds = fc.array(fc.constantFrom('alert', 'text', 'pin'), {
      minLength: 3,
      maxLength: 8,
    });
    const pageSize = fc.integer({ min: 1, max: 3 });
    const pagesInOrder = fc.asyncProperty(
      kinds,
      pageSize,
      async (written, limit) => {
        const group = await openGroup(admin, [ann]);
        const drafts = written.map((kind, index) => ({
          kind,
          text: String(index),
          pin: kind === 'pin' ? { lat: 1, lng: 2 } : null,
          createdAt: inMs((index - 10) * minute),
        }));
        for (const draft of drafts.toSorted((a, b) => laneOf(a) - laneOf(b))) {
          await send(admin, group, draft.text, draft);
        }

        const shown: Message[] = [];
        for (let hasMore = true; hasMore;) {
          const page = await ann.call('listMessages', {
            ...byId(group),
            query: { before: shown[0]?.id, limit },
          });
          shown.unshift(...page.messages);
          hasMore = page.hasMore;
        }
        expect(shown.map(({ text }) => text)).toEqual(
          drafts.map(({ text }) => text),
        );
        expect(shown.toSorted(compareMessages)).toEqual(shown);
      },
    );
    return fc.assert(pagesInOrder, { seed: 4, numRuns: 8 });
  });
});
