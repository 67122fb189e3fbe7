import { startInbox } from '@turnout/dev/src/inbox';
import { DeliveryService } from '@turnout/server/src/delivery/delivery.service';
import { readIdentifier } from '@turnout/server/src/delivery/identifier';
import { buildSmtpOptions } from '@turnout/server/src/delivery/mail';
import { sendSms } from '@turnout/server/src/delivery/sms';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createTransport } from 'nodemailer';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startFaultProxy } from '../support/fault-proxy';
import { startServer } from '../support/server';

it('requires STARTTLS from a mail server that is not on loopback', async () => {
  const inbox = await startInbox();
  onTestFinished(inbox.stop);
  // The options for a remote host, applied to the local inbox, which offers no TLS.
  const transport = createTransport({
    ...buildSmtpOptions('smtp://mail.example.org'),
    url: inbox.smtpUrl,
  });

  await expect(
    transport.sendMail({ from: 'a@example.org', to: 'b@example.org' }),
  ).rejects.toThrow(/STARTTLS/);
  expect(inbox.letters).toEqual([]);
});

it('sends an alert while every connection for sign-in codes is stalled', async () => {
  const inbox = await startInbox();
  onTestFinished(inbox.stop);
  const proxy = await startFaultProxy(() =>
    Number(new URL(inbox.smtpUrl).port),
  );
  const server = await startServer({
    SMTP_URL: `${proxy.url.replace('http', 'smtp')}?maxConnections=1`,
    LOG_LEVEL: 'silent',
  });
  onTestFinished(server.stop);
  const delivery = server.app.get(DeliveryService);
  const sendCode = () =>
    delivery.send('a@example.org', { subject: 'Code', text: '' }, 'code');
  await sendCode();
  proxy.dropDownstream(60_000);
  const stalledCode = sendCode().catch(() => {});

  await delivery.send('b@example.org', { subject: 'Alert', text: '' }, 'alert');

  expect(await Promise.race([stalledCode, 'pending'])).toBe('pending');
  await proxy.stop();
});

describe('sendSms', () => {
  const to = '+13125550142';

  /** Returns the query parameters that the gateway receives for `text`. */
  async function captureGatewayQuery(text: string) {
    const gateway = createServer((_request, response) => response.end()).listen(
      0,
      '127.0.0.1',
    );
    onTestFinished(() => gateway.close().closeAllConnections());
    await once(gateway, 'listening');
    const url = `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/?password=a%26b`;

    const [[request]] = await Promise.all([
      once(gateway, 'request'),
      sendSms(url, to, text),
    ]);
    return Object.fromEntries(new URL(request.url, url).searchParams);
  }

  it('appends `to` and `text` to the query of SMS_URL', async () => {
    expect(await captureGatewayQuery('100% & more')).toEqual({
      password: 'a&b',
      to,
      text: '100% & more',
    });
  });

  it('requests UCS-2 for non-ASCII text', async () => {
    expect(await captureGatewayQuery('Evacuate 火災')).toMatchObject({
      text: 'Evacuate 火災',
      coding: '2',
      charset: 'UTF-8',
    });
  });
});

describe('readIdentifier', () => {
  it.each([
    ['chief@example.org;', 'chief@example.org'],
    ['chief@example.org.', 'chief@example.org'],
    ['"chief@example.org",', 'chief@example.org'],
    ["'chief@example.org'", 'chief@example.org'],
    ['chief @example. org', 'chief@example.org'],
    ['Chief, Pat <chief@example.org>;', 'chief@example.org'],
    ['chief@example.org <chief@example.org>', 'chief@example.org'],
    ['O’Brien@example.org', "o'brien@example.org"],
    ['chief@bücher.example', 'chief@xn--bcher-kva.example'],
    ['312/555-0142,', '+13125550142'],
    ['"312 555 0142"', '+13125550142'],
    ["'+13125550142", '+13125550142'],
    ['٣١٢٥٥٥٠١٤٢', '+13125550142'],
    ['+44 (0)20 7946 0958', '+442079460958'],
  ])('normalizes %j to %s', (input, expected) => {
    expect(readIdentifier(input, 'US')).toBe(expected);
  });

  it.each([
    ['a@example.org, Bob <b@example.org>', /e-mail address/],
    ['pat chief@example.org', /e-mail address/],
    ['3.12556E+09', /phone number/],
  ])('rejects the ambiguous input %j', (input, expectedMessage) => {
    expect(() => readIdentifier(input, 'US')).toThrow(expectedMessage);
  });
});
