import { awaitsAnswer, type Message } from '@turnout/contract';
import { delay, noop, randomInt } from 'es-toolkit';
import type { Actor } from './cast';

/** Answers alerts, roll calls and direct messages, each after a few seconds, until `signal` ends it. */
export function answerAsCrew(
  { client, userId }: Actor,
  signal: AbortSignal,
): void {
  const soon = (mostSec: number, answer: () => unknown) =>
    delay(randomInt(2000, mostSec * 1000), { signal })
      .then(answer)
      .catch(noop);

  function reply({ conversationId, senderId }: Message) {
    const { byId } = client.stores.conversations.getState();
    if (senderId !== userId && byId[conversationId]?.type === 'direct') {
      soon(4, () => {
        client.conversations.markRead(conversationId);
        return client.messages.sendText(conversationId, 'Copy that.');
      });
    }
  }

  client.connection.onFrame(frame => {
    if (frame.t === 'alert' && awaitsAnswer(frame.alert)) {
      const { alert } = frame;
      soon(20, () =>
        client.alerts.acknowledge(
          alert,
          alert.kind === 'roll_call' ? 'ok' : undefined,
        ),
      );
    }
    for (const event of frame.t === 'events' ? frame.events : []) {
      if (event.type === 'message') {
        reply(event.message);
      }
    }
  });
}
