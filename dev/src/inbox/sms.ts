import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Listener, Receive } from './letter';

/** Answers as Kannel's `sendsms` does. */
export async function listenForSms(
  port: number,
  receive: Receive,
): Promise<Listener> {
  const server = createServer((request, response) => {
    const { searchParams } = new URL(request.url ?? '', 'http://inbox');
    const to = searchParams.get('to');
    const text = searchParams.get('text');
    if (!to || !text) {
      response.writeHead(400).end('Missing receiver number or text, rejected');
    } else if (receive({ channel: 'sms', to, subject: '', text })) {
      response.writeHead(202).end('0: Accepted for delivery');
    } else {
      response.writeHead(503).end('Sending failed.');
    }
  }).listen(port, '127.0.0.1');

  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/cgi-bin/sendsms`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
