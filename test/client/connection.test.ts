import { reconnectDelayMs } from '@turnout/mobile/src/services/connection/connection';
import { expect, test } from 'vitest';
import {
  colleague,
  crew,
  orgId,
  pass,
  scriptedPhone,
} from './support/scripted';

test.each([
  [false, 60_000],
  [true, 130_000],
])(
  'a link that drops incoming data is noticed (low bandwidth: %s) within %i ms',
  async (lowBandwidth, limitMs) => {
    const phone = await scriptedPhone();
    phone.client.stores.settings.setState({ lowBandwidth });
    await pass(3600_000);
    expect(phone.sent.filter(frame => frame.t === 'hello')).toHaveLength(1);
    phone.script.deaf = true;
    await pass(limitMs);
    expect(phone.state('connection').transport).toBeNull();
  },
);

test('a reconnect resumes from the last event', async () => {
  const phone = await scriptedPhone();
  phone.events({
    type: 'message',
    message: phone.stored({ text: 'Copy' }, colleague),
  });
  const { cursor } = phone.state('directory').byOrg[orgId];
  phone.drop();
  await pass(1000);
  expect(phone.sent.findLast(frame => frame.t === 'hello').cursors).toEqual({
    [orgId]: cursor,
  });
  expect(phone.state('connection').phase).toBe('live');
});

test('reconnects back off up to five minutes', () => {
  expect(reconnectDelayMs(0)).toBeLessThanOrEqual(1000);
  expect(reconnectDelayMs(50)).toBeGreaterThanOrEqual(150_000);
  expect(reconnectDelayMs(5000)).toBeLessThanOrEqual(300_000);
});

test('a constrained network turns on low-bandwidth behaviour: no typing and no receipt', async () => {
  const phone = await scriptedPhone();
  phone.setNetwork({ constrained: true });
  await pass();
  phone.events({
    type: 'message',
    message: phone.stored({ text: 'Copy' }, colleague),
  });
  phone.emit({ t: 'typing', conversationId: crew, userId: colleague });
  phone.client.presence.typing(phone.state('conversations').byId[crew]);
  phone.client.conversations.markRead(crew);
  await pass();
  expect(phone.sent.findLast(frame => frame.t === 'hello').lowBandwidth).toBe(
    true,
  );
  expect(phone.sent.filter(frame => frame.t === 'typing')).toEqual([]);
  expect(phone.state('presence').typing).toEqual({});
  expect(phone.calls('markRead')).toMatchObject([{ body: { receipt: false } }]);
});
