import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Listener, Receive } from './letter';

export async function listenForMail(
  port: number,
  receive: Receive,
): Promise<Listener> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          const taken = recipients.every(to =>
            receive({ channel: 'mail', to, subject, text }),
          );
          done(taken ? null : new Error('The inbox is refusing mail.'));
        }, done);
    },
  });
  // A sender that is killed mid-connection is no fault of the inbox.
  smtp.on('error', () => {});

  const server = smtp.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
