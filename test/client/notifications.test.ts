import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  alert,
  colleague,
  command,
  crew,
  group,
  me,
  orgId,
  pass,
  scriptedPhone,
} from './support/scripted';

const said = (phone, text, conversationId = crew, more = {}) => ({
  type: 'message',
  message: phone.stored({ text, conversationId, ...more }, colleague),
});

test('a message notifies with its organization and conversation, until it is read on any device', async () => {
  const phone = await scriptedPhone();
  phone.events(said(phone, 'Stage at 5th'));
  expect(phone.notifications()).toMatchObject([
    {
      title: 'Crew',
      body: 'Person 2: Stage at 5th',
      target: { orgId, conversationId: crew },
    },
  ]);
  phone.events({
    type: 'read',
    conversationId: crew,
    userId: me,
    readSeq: 99,
    unreadCount: 0,
  });
  expect(phone.notifications()).toEqual([]);
});

test('the open conversation, a muted one and a kind that is switched off raise none', async () => {
  const phone = await scriptedPhone();
  const leave = phone.client.conversations.view(crew);
  phone.events({
    type: 'mute',
    conversationId: command,
    userId: me,
    muted: true,
  });
  phone.events(said(phone, 'Open'), said(phone, 'Muted', command));
  leave();
  phone.client.stores.settings.setState(s => ({
    notifications: { ...s.notifications, group: false },
  }));
  phone.events(said(phone, 'Off'));
  expect(phone.notifications()).toEqual([]);
});

test('news in many conversations is grouped into one notification', async () => {
  const phone = await scriptedPhone();
  const groups = Array.from({ length: 5 }, () => group(randomUUID()));
  phone.events(
    ...groups.map(conversation => ({
      ...conversation,
      type: 'conversation',
      conversation,
    })),
    ...groups.flatMap(({ id }) => [
      said(phone, 'One', id),
      said(phone, 'Two', id),
    ]),
  );
  expect(phone.notifications()).toMatchObject([
    { body: '10 new messages in 5 conversations' },
  ]);
});

test('a text that an alert overtook does not pop up after it', async () => {
  const phone = await scriptedPhone();
  const evacuate = said(phone, 'Evacuate', crew, { kind: 'alert' });
  const createdAt = new Date(Date.now() - 5000).toISOString();
  phone.events(
    evacuate,
    said(phone, 'Enter', crew, { place: evacuate.message.seq, createdAt }),
  );
  expect(phone.notifications()).toEqual([]);
  expect(phone.state('conversations').byId[crew].lastMessage.text).toBe(
    'Evacuate',
  );
});

test('an alert sounds past a mute, once however often it comes, until acknowledged offline', async () => {
  const phone = await scriptedPhone();
  const evacuate = alert();
  phone.events({ type: 'mute', conversationId: crew, userId: me, muted: true });
  phone.emit({ t: 'alert', alert: evacuate });
  phone.emit({ t: 'alert', alert: evacuate });
  await pass();
  expect(phone.isRinging()).toBe(true);
  expect(phone.notifications()).toMatchObject([
    { channel: 'critical', target: { alertId: evacuate.id } },
  ]);
  expect(phone.calls('confirmReached')[0].body).toEqual({
    alertId: evacuate.id,
  });

  phone.setNetwork({ connected: false });
  phone.client.alerts.acknowledge(evacuate);
  expect(phone.isRinging()).toBe(false);
  expect(phone.notifications()).toEqual([]);
  phone.setNetwork();
  await pass(100);
  expect(phone.calls('acknowledge')).toHaveLength(1);
  expect(phone.isRinging()).toBe(false);
});

test('a repeat brings back a notification that was swiped away, and an end stops the sound', async () => {
  const phone = await scriptedPhone();
  const evacuate = alert();
  phone.emit({ t: 'alert', alert: evacuate });
  await phone.client.device.tray.dismissAll();
  phone.events({ type: 'alert_repeated', alertId: evacuate.id });
  expect(phone.notifications()).toHaveLength(1);
  phone.events({
    type: 'alert_ended',
    alertId: evacuate.id,
    endedAt: evacuate.sentAt,
  });
  expect(phone.isRinging()).toBe(false);
});

test('a tap that the platform reports twice, before navigation is ready, is followed once', async () => {
  const phone = await scriptedPhone();
  const tap = { tapId: 'one', target: { orgId, conversationId: randomUUID() } };
  phone.tap(tap);
  await pass();
  expect(phone.client.taps.take()).toEqual(tap.target);
  phone.tap(tap);
  await pass();
  expect(phone.client.taps.take()).toBeNull();
});
