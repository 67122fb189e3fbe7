import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createOrg } from '../support/api';
import { isLive, waitUntil } from '../support/headless';
import { relaunchPhone, setUpServerFixture } from './support/server-fixture';

const fixture = setUpServerFixture();

/** The sender is an admin, and the recipient is `members[0]`. */
async function createPhonePair(senderOptions?) {
  const { admin, members } = await createOrg(fixture.server, { members: 2 });
  const [sender, recipient] = await Promise.all([
    fixture.createPhone(admin, senderOptions),
    fixture.createPhone(members[0]),
  ]);
  const conversationId = sender.client.conversations.direct(members[0].userId);
  return { admin, members, sender, recipient, conversationId };
}

describe('text', () => {
  test('a message in flight when the app is killed is delivered once after relaunch', async () => {
    const { sender, recipient, conversationId } = await createPhonePair();
    await sender.client.messages.sendText(conversationId, 'First');
    await waitUntil(
      () => sender.getState('conversations').byId[conversationId]?.lastMessage,
    );
    sender.proxy.dropDownstream(60_000);
    await sender.client.messages.sendText(conversationId, 'Once');
    await waitUntil(() => recipient.getTexts(conversationId).length === 2);
    expect(sender.getState('outbox').items).toMatchObject([
      { state: 'sending' },
    ]);

    const relaunched = await relaunchPhone(sender);
    await relaunched.client.messages.sendText(conversationId, 'Last');
    await expect
      .poll(() => recipient.getTexts(conversationId))
      .toEqual(['First', 'Once', 'Last']);
  });

  test('a message from a sender whose clock is two days behind is last, unread and the preview', async () => {
    const time = {
      wall: () => Date.now() - 2 * 86_400_000,
      monotonic: () => performance.now(),
    };
    const { admin, sender, recipient, conversationId } = await createPhonePair({
      time,
    });
    recipient.client.conversations.direct(admin.userId);
    await recipient.client.messages.sendText(conversationId, 'Where are you?');
    await recipient.waitForEmptyOutbox();
    await sender.client.messages.sendText(conversationId, 'On scene');

    await expect
      .poll(() => recipient.getTexts(conversationId))
      .toEqual(['Where are you?', 'On scene']);
    const { lastMessage, unreadCount } =
      recipient.getState('conversations').byId[conversationId];
    expect(lastMessage.text).toBe('On scene');
    expect(Date.parse(lastMessage.createdAt)).toBeGreaterThan(
      Date.now() - 3600_000,
    );
    expect(unreadCount).toBe(1);
  });

  test('a queued direct message reaches the original user after their callsign is reassigned', async () => {
    const { members, sender, recipient, conversationId } =
      await createPhonePair();
    sender.setNetwork({ connected: false });
    await sender.client.messages.sendText(conversationId, 'For M-1');
    await members[0].call('updateMe', { body: { callsign: 'E-9' } });
    await members[1].call('updateMe', { body: { callsign: 'M-1' } });
    sender.setNetwork();

    await expect
      .poll(() => recipient.getTexts(conversationId))
      .toEqual(['For M-1']);
    expect(await members[1].call('listConversations')).toMatchObject({
      conversations: [],
    });
  });

  test("the unread count is the same on all of a user's devices", async () => {
    const { members, sender, recipient, conversationId } =
      await createPhonePair();
    const tablet = await fixture.createPhone(members[0]);
    const getUnreadCounts = () =>
      [recipient, tablet].map(
        phone =>
          phone.getState('conversations').byId[conversationId]?.unreadCount,
      );
    await sender.client.messages.sendText(conversationId, 'One');
    await sender.client.messages.sendText(conversationId, 'Two');
    await expect.poll(getUnreadCounts).toEqual([2, 2]);

    recipient.client.conversations.markRead(conversationId);
    await expect.poll(getUnreadCounts).toEqual([0, 0]);
  });
});

describe('files', () => {
  const createPdf = (name = 'plan.pdf', bytes = randomBytes(10)) => ({
    uri: URL.createObjectURL(new Blob([bytes])),
    name,
    mime: 'application/pdf',
    sizeBytes: bytes.length,
  });

  test('a file arrives with its name and bytes unchanged', async () => {
    const { sender, recipient, conversationId } = await createPhonePair();
    const name = 'План 火災 100% #2.pdf';
    const bytes = randomBytes(300_000);
    await sender.client.messages.sendFile(
      conversationId,
      'file',
      createPdf(name, bytes),
    );
    await waitUntil(() => recipient.getTexts(conversationId).length === 1);

    const [message] =
      recipient.getState('threads').byId[conversationId].messages;
    const download = await fetch(
      await recipient.client.media.fetch(message, 'full'),
    );
    expect(message.attachment.name).toBe(name);
    expect(Buffer.from(await download.arrayBuffer()).equals(bytes)).toBe(true);
  });

  test('on a metered network a file waits for "Send now" without blocking text', async () => {
    const { sender, recipient, conversationId } = await createPhonePair();
    sender.setNetwork({ metered: true });
    const { clientId } = await sender.client.messages.sendFile(
      conversationId,
      'file',
      createPdf(),
      'The plan',
    );
    await sender.client.messages.sendText(conversationId, 'See above');
    await expect
      .poll(() => recipient.getTexts(conversationId))
      .toEqual(['See above']);
    expect(sender.proxy.requestLines).not.toContain('POST /media');

    await sender.client.outbox.sendNow(clientId);
    await expect
      .poll(() => recipient.getTexts(conversationId))
      .toEqual(['The plan', 'See above']);
  });

  test('an interrupted upload stays queued and succeeds on the next attempt', async () => {
    const { sender, recipient, conversationId } = await createPhonePair();
    sender.proxy.rules.blockRequests = /media/;
    await sender.client.messages.sendFile(
      conversationId,
      'file',
      createPdf(),
      'The plan',
    );
    await expect
      .poll(() => sender.getState('outbox').items)
      .toMatchObject([{ state: 'queued', attempts: 1 }]);

    sender.proxy.rules.blockRequests = null;
    sender.setActive(false);
    sender.setActive(true);
    await expect
      .poll(() => recipient.getTexts(conversationId))
      .toEqual(['The plan']);
  });
});

describe('critical alerts', () => {
  test('queued after a broadcast, an alert arrives first and is displayed last', async () => {
    const { sender, recipient } = await createPhonePair();
    sender.setNetwork({ connected: false });
    const broadcastId = sender.client.conversations.broadcast([]);
    await sender.client.messages.sendText(broadcastId, 'Enter');
    await sender.client.messages.sendAlert(broadcastId, 'Evacuate');
    sender.setNetwork();

    for (const phone of [recipient, sender]) {
      await expect
        .poll(() => phone.getTexts(broadcastId))
        .toEqual(['Enter', 'Evacuate']);
    }
    const [text, alert] =
      recipient.getState('threads').byId[broadcastId].messages;
    expect(alert.seq).toBeLessThan(text.seq);
    expect(
      recipient.getState('conversations').byId[broadcastId].lastMessage.text,
    ).toBe('Evacuate');
  });

  test('an alert dropped by the network arrives once after reconnecting', async () => {
    const { sender, recipient, conversationId } = await createPhonePair();
    recipient.proxy.dropDownstream(60_000);
    await sender.client.messages.sendAlert(conversationId, 'Evacuate');
    await sender.waitForEmptyOutbox();
    recipient.proxy.cutConnections();

    await waitUntil(() => recipient.isRinging() && isLive(recipient));
    expect(recipient.client.alerts.all).toHaveLength(1);
  });

  test('an unacknowledged alert sounds again after an offline relaunch', async () => {
    const { sender, recipient, conversationId } = await createPhonePair();
    await sender.client.messages.sendAlert(conversationId, 'Evacuate');
    await waitUntil(() => recipient.isRinging());

    const relaunched = await relaunchPhone(recipient, next =>
      next.setNetwork({ connected: false }),
    );
    expect(relaunched.isRinging()).toBe(true);
  });

  test("an offline acknowledgement silences the user's other devices after reconnecting", async () => {
    const { members, sender, recipient, conversationId } =
      await createPhonePair();
    const tablet = await fixture.createPhone(members[0]);
    await sender.client.messages.sendAlert(conversationId, 'Evacuate');
    await waitUntil(() => recipient.isRinging() && tablet.isRinging());

    recipient.setNetwork({ connected: false });
    recipient.client.alerts.acknowledge(recipient.client.alerts.all[0]);
    recipient.setNetwork();
    await expect.poll(() => tablet.isRinging()).toBe(false);
  });
});

describe('with the WebSocket blocked', () => {
  async function createPollingPair() {
    const pair = await createPhonePair();
    const phones = [pair.sender, pair.recipient];
    for (const { proxy } of phones) {
      proxy.rules.blockRequests = /socket/;
      proxy.cutConnections();
    }
    await waitUntil(() =>
      phones.every(phone => phone.getState('connection').transport === 'poll'),
    );
    return pair;
  }

  test('messages and alerts are delivered over HTTP', async () => {
    const { sender, recipient, conversationId } = await createPollingPair();
    await sender.client.messages.sendText(conversationId, 'Stand by');
    await sender.client.messages.sendAlert(conversationId, 'Evacuate');
    await expect
      .poll(() => recipient.getTexts(conversationId))
      .toEqual(['Stand by', 'Evacuate']);
    await expect.poll(() => recipient.isRinging()).toBe(true);
  });

  test('positions are delivered over HTTP', async () => {
    const { sender, recipient } = await createPollingPair();
    recipient.client.positions.show();
    await sender.client.duty.goOnDuty();
    sender.moveTo({ lat: 41.9, lng: -87.6 });
    await expect
      .poll(() => [...recipient.getState('positions').fixes.values()])
      .toMatchObject([{ lat: 41.9 }]);
  });
});
