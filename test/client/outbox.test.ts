import { getRetryDelayMs } from '@turnout/mobile/src/services/outbox/queueRules';
import { expect, test, vi } from 'vitest';
import {
  alert,
  command,
  crew,
  orgId,
  pass,
  scriptedPhone,
} from './support/scripted';

const failing = (status, reason = 'unavailable') => ({
  status,
  body: { reason, message: 'No.' },
});
const textsSent = phone =>
  phone.calls('sendMessage').map(call => call.body.text);
const pin = { lat: 41.9, lng: -87.6, label: '' };

test('retries back off at 2, 4, 8 … seconds, up to five minutes', () => {
  expect([1, 2, 3, 4, 8, 9, 19].map(n => getRetryDelayMs(n) / 1000)).toEqual([
    2, 4, 8, 16, 256, 300, 300,
  ]);
});

test('a message is on the device before anything is sent', async () => {
  const phone = await scriptedPhone();
  let storedFirst = false;
  phone.script.answer = call => {
    storedFirst = phone.disk.entries.has(`v1:outbox:${call.body.clientId}`);
  };
  await phone.client.messages.sendText(crew, 'Copy');
  await pass();
  expect(storedFirst).toBe(true);
  expect(
    [...phone.disk.entries.keys()].filter(key => key.includes('outbox')),
  ).toEqual([]);
});

test('a message that cannot be stored is refused, and a mayday still leaves', async () => {
  const phone = await scriptedPhone();
  phone.disk.storage.setMany = () => Promise.reject(new Error('full'));
  await expect(
    phone.client.messages.sendText(crew, 'Copy'),
  ).rejects.toMatchObject({ reason: 'device_full' });
  phone.client.alerts.raiseMayday();
  await pass();
  expect(phone.calls().map(call => call.route)).toEqual(['raiseMayday']);
});

test('the outbox drains a mayday, then alerts and acknowledgements, text, and pins', async () => {
  const phone = await scriptedPhone();
  const { messages, alerts } = phone.client;
  phone.setNetwork({ connected: false });
  await messages.sendPin(crew, pin);
  await messages.sendText(crew, 'Enter');
  await messages.sendAlert(crew, 'Evacuate');
  alerts.acknowledge(alert());
  alerts.raiseMayday();
  await pass(1000);
  phone.setNetwork();
  await pass(100);
  expect(phone.calls().map(({ route, body }) => body.kind ?? route)).toEqual([
    'raiseMayday',
    'alert',
    'acknowledge',
    'text',
    'pin',
  ]);
});

test('texts keep their order when the first times out once', async () => {
  const phone = await scriptedPhone();
  phone.script.answer = () =>
    phone.calls().length === 1 ? 'silence' : undefined;
  await phone.client.messages.sendText(crew, 'Enter');
  await phone.client.messages.sendText(crew, 'Do NOT enter');
  await pass(60_000);
  expect(textsSent(phone)).toEqual(['Enter', 'Enter', 'Do NOT enter']);
});

test('a later text does not overtake an alert that is backing off, but another conversation goes on', async () => {
  const phone = await scriptedPhone();
  phone.script.answer = () =>
    phone.calls().length === 1 ? failing(503) : undefined;
  await phone.client.messages.sendAlert(crew, 'Evacuate');
  await phone.client.messages.sendText(crew, 'All clear');
  await phone.client.messages.sendText(command, 'Elsewhere');
  await pass(3000);
  expect(textsSent(phone)).toEqual([
    'Evacuate',
    'Elsewhere',
    'Evacuate',
    'All clear',
  ]);
});

test('an alert does not wait for a text that hangs', async () => {
  const phone = await scriptedPhone();
  phone.script.answer = ({ body }) =>
    body.kind === 'text' ? 'silence' : undefined;
  await phone.client.messages.sendText(crew, 'Enter');
  await pass();
  await phone.client.messages.sendAlert(crew, 'Evacuate');
  await pass();
  expect(textsSent(phone)).toEqual(['Enter', 'Evacuate']);
});

test('a refused message fails and the next is sent; a retry sends it again', async () => {
  const phone = await scriptedPhone();
  phone.script.answer = () =>
    phone.calls().length === 1 ? failing(403, 'forbidden') : undefined;
  const { clientId } = await phone.client.messages.sendText(crew, 'First');
  await phone.client.messages.sendText(crew, 'Second');
  await pass();
  expect(phone.state('outbox').items).toMatchObject([
    { clientId, state: 'failed', failure: { reason: 'forbidden' } },
  ]);
  phone.client.outbox.retry(clientId);
  await pass();
  expect(textsSent(phone)).toEqual(['First', 'Second', 'First']);
  expect(phone.state('outbox').items).toEqual([]);
});

test.each([408, 429, 500])(
  'a message answered with %i fails only after 20 attempts',
  async status => {
    const phone = await scriptedPhone();
    phone.script.answer = () => failing(status);
    await phone.client.messages.sendText(crew, 'Copy');
    await pass(2 * 3600_000);
    expect(phone.calls()).toHaveLength(20);
    expect(phone.state('outbox').items).toMatchObject([{ state: 'failed' }]);
  },
);

test('acknowledgements, duty changes and maydays never give up', async () => {
  const phone = await scriptedPhone();
  phone.script.answer = () => failing(503);
  phone.client.alerts.acknowledge(alert());
  await phone.client.duty.goOnDuty();
  await pass(90 * 60_000);
  phone.client.alerts.raiseMayday();
  await pass(60_000);
  for (const route of ['acknowledge', 'setDuty', 'raiseMayday']) {
    expect(phone.calls(route).length).toBeGreaterThan(20);
  }
  phone.script.answer = () => undefined;
  await pass(300_000);
  expect(phone.state('outbox').items).toEqual([]);
});

test('after six hours without a network nothing has failed, and all is sent on its return', async () => {
  const phone = await scriptedPhone();
  phone.setNetwork({ connected: false });
  await phone.client.messages.sendText(crew, 'One');
  await phone.client.messages.sendText(crew, 'Two');
  await pass(6 * 3600_000);
  expect(phone.state('outbox').items).toMatchObject([
    { state: 'queued', attempts: 0 },
    { state: 'queued', attempts: 0 },
  ]);
  phone.setNetwork();
  await pass(1000);
  expect(textsSent(phone)).toEqual(['One', 'Two']);
});

test('a link that keeps coming and going uses up no attempts', async () => {
  const phone = await scriptedPhone();
  phone.script.answer = () => 'silence';
  phone.setNetwork({ connected: false });
  await phone.client.messages.sendText(crew, 'Copy');
  for (let flap = 0; flap < 30; flap++) {
    phone.setNetwork();
    await pass(200);
    phone.setNetwork({ connected: false });
    await pass(200);
  }
  expect(phone.calls()).toHaveLength(30);
  expect(phone.state('outbox').items).toMatchObject([
    { state: 'queued', attempts: 0 },
  ]);
});

test('when the event comes and the reply is lost, there is one copy, shown as sent', async () => {
  const phone = await scriptedPhone();
  phone.script.answer = ({ body }) => {
    phone.events({ type: 'message', message: phone.stored(body) });
    return 'silence';
  };
  await phone.client.messages.sendText(crew, 'Copy');
  await pass(120_000);
  expect(phone.calls()).toHaveLength(1);
  expect(phone.state('outbox').items).toEqual([]);
  expect(phone.state('threads').byId[crew].messages).toMatchObject([
    { text: 'Copy', state: 'sent' },
  ]);
});

test('messages written under a clock that ran ahead keep their order and are not dated in the future', async () => {
  const phone = await scriptedPhone();
  phone.setNetwork({ connected: false });
  phone.script.wallOffsetMs = 2 * 3600_000;
  await phone.client.messages.sendText(crew, 'Enter');
  await pass(5000);
  await phone.client.messages.sendAlert(crew, 'Evacuate');
  phone.setNetwork();
  await pass(100);
  const [evacuate, enter] = phone
    .calls()
    .map(call => Date.parse(call.body.createdAt));
  expect(evacuate - enter).toBe(5000);
  expect(evacuate).toBeLessThanOrEqual(Date.now());
});

test('text is limited to 4,000 code points and a file to 25 MB, with the limit named', async () => {
  const phone = await scriptedPhone();
  const { messages } = phone.client;
  phone.setNetwork({ connected: false });
  const file = {
    uri: 'data:,x',
    name: 'a.pdf',
    mime: 'application/pdf',
    sizeBytes: 25 * 1024 * 1024 + 1,
  };
  await expect(messages.sendText(crew, '🚒'.repeat(4001))).rejects.toThrow(
    '4,000',
  );
  await expect(messages.sendFile(crew, 'file', file)).rejects.toThrow('25 MB');
  await expect(messages.sendText(crew, ' \n ')).rejects.toThrow('empty');
  await messages.sendText(crew, '🚒'.repeat(4000));
  expect(phone.state('outbox').items).toHaveLength(1);
});

test('repeated holds make one mayday, and one cleared before it left sends nothing', async () => {
  const phone = await scriptedPhone();
  const { alerts } = phone.client;
  phone.setNetwork({ connected: false });
  alerts.raiseMayday();
  alerts.raiseMayday();
  expect(phone.state('outbox').items).toHaveLength(1);
  expect(alerts.ownMayday.phase).toBe('queued');
  alerts.clearOwnMayday();
  phone.setNetwork();
  await pass(100);
  expect(phone.calls()).toEqual([]);
});

test('a mayday that could not be stored survives a reconnect', async () => {
  const phone = await scriptedPhone();
  phone.disk.storage.setMany = () => Promise.reject(new Error('Disk is full'));
  phone.script.answer = () => 'silence';
  phone.client.alerts.raiseMayday();
  await pass();
  phone.setNetwork({ connected: false });
  phone.setNetwork();
  await pass();
  expect(phone.calls('raiseMayday')).toHaveLength(2);
});

test('a mayday behind the clear of an earlier one is sent within two seconds of an outage ending', async () => {
  const phone = await scriptedPhone();
  phone.client.alerts.raiseMayday();
  await pass();
  phone.script.answer = () => failing(503);
  phone.client.alerts.clearOwnMayday();
  await pass(300_000);
  phone.client.alerts.raiseMayday();

  phone.script.answer = () => undefined;
  await pass(2100);

  expect(phone.calls('raiseMayday')).toHaveLength(2);
});

test('a refusal that arrives after a removal does not replace the notice of unsent messages', async () => {
  const phone = await scriptedPhone();
  phone.script.answer = () => 'silence';
  await phone.client.duty.goOnDuty();
  await phone.client.messages.sendText(crew, 'Unsent');
  await pass();
  const [{ callId }] = phone.calls('setDuty');

  phone.emit({ t: 'removed', orgId });
  phone.emit({ t: 'reply', callId, ...failing(403, 'not_a_member') });
  await pass();

  expect(phone.state('session').notice).toMatchObject({
    kind: 'removed',
    unsentCount: 1,
  });
});

test('a mayday whose HTTP request hangs is sent on the socket as soon as that connects', async () => {
  const phone = await scriptedPhone();
  const sendByHttp = vi
    .spyOn(phone.client.api, 'raiseMayday')
    .mockReturnValue(new Promise(() => {}));
  phone.script.deaf = true;
  phone.drop();
  phone.client.alerts.raiseMayday();
  await pass();
  expect(sendByHttp).toHaveBeenCalledOnce();

  phone.script.deaf = false;
  phone.setNetwork({ metered: true });
  await pass();

  expect(phone.client.alerts.ownMayday.phase).toBe('sent');
});
