import { EventEmitter, once } from 'node:events';
import type { Letter, Receive } from './letter';
import { listenForSms } from './sms';
import { listenForMail } from './smtp';

export type { Letter } from './letter';

export interface Inbox {
  /** The server's SMTP_URL and SMS_URL. */
  smtpUrl: string;
  smsUrl: string;
  /** Oldest first. */
  letters: Letter[];
  /** Returns a function that stops listening. */
  onLetter(listener: (letter: Letter) => void): () => void;
  /** The newest letter that matches, waiting for one if need be. */
  waitFor(
    matches: (letter: Letter) => boolean,
    timeoutMs?: number,
  ): Promise<Letter>;
  /** The newest code for this address or E.164 number. It waits rather than give one twice. */
  takeCode(to: string): Promise<string>;
  /** Makes both listeners turn everything away, as in an outage. */
  refuse(refusing: boolean): void;
  stop(): Promise<void>;
}

/** A real SMTP listener and SMS endpoint on loopback, which keep what they get. */
export async function startInbox({
  smtpPort = 0,
  smsPort = 0,
} = {}): Promise<Inbox> {
  const letters: Letter[] = [];
  const arrivals = new EventEmitter<{ letter: [Letter] }>().setMaxListeners(0);
  const lastTaken = new Map<string, number>();
  let isRefusing = false;

  const receive: Receive = arrived => {
    if (isRefusing) {
      return false;
    }
    const letter = {
      ...arrived,
      id: letters.length + 1,
      code: /^\d{6}\b/.exec(arrived.subject || arrived.text)?.[0] ?? null,
      receivedAt: new Date().toISOString(),
    };
    letters.push(letter);
    arrivals.emit('letter', letter);
    return true;
  };

  const waitFor: Inbox['waitFor'] = async (matches, timeoutMs = 20_000) => {
    const signal = AbortSignal.timeout(timeoutMs);
    let found = letters.findLast(matches);
    while (!found) {
      await once(arrivals, 'letter', { signal }).catch(() => {
        throw new Error(`No such letter arrived within ${timeoutMs} ms.`);
      });
      found = letters.findLast(matches);
    }
    return found;
  };

  const [mail, sms] = await Promise.all([
    listenForMail(smtpPort, receive),
    listenForSms(smsPort, receive),
  ]);

  return {
    smtpUrl: mail.url,
    smsUrl: sms.url,
    letters,
    onLetter(listener) {
      arrivals.on('letter', listener);
      return () => arrivals.off('letter', listener);
    },
    waitFor,
    async takeCode(typed) {
      const to = typed.trim().toLowerCase();
      const after = lastTaken.get(to) ?? 0;
      const { id, code } = await waitFor(
        letter => letter.to === to && letter.id > after && letter.code !== null,
      );
      lastTaken.set(to, id);
      return code as string;
    },
    refuse(refusing) {
      isRefusing = refusing;
    },
    async stop() {
      await Promise.all([mail.stop(), sms.stop()]);
    },
  };
}
