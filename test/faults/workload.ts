import { awaitsAnswer, type Alert } from '@turnout/contract';
import type { AppError } from '@turnout/mobile/src/api/errors';
import type { Client } from '@turnout/mobile/src/client';
import type { Random } from './random';
import type {
  ConnectedModel,
  ConnectedUser,
  ModelConversation,
  ModelUser,
} from './types';

export type Workload = ReturnType<typeof createWorkload>;
type MessageKind = 'text' | 'alert' | 'pin' | 'file';
type Action = (user: ConnectedUser, client: Client) => unknown;

export interface LoggedMessage {
  sender: ModelUser;
  conversationId: string;
  text: string;
}

const actionWeights = {
  sendGroupMessage: 30,
  sendDirectMessage: 15,
  sendBroadcast: 8,
  sendGroupAlert: 2,
  acknowledgeAlerts: 8,
  markRead: 6,
  sendTyping: 2,
  toggleDuty: 3,
  setStatus: 2,
  moveUnit: 10,
  toggleMayday: 2,
  toggleRollCall: 2,
};

function queueMessage(
  { messages }: Client,
  conversationId: string,
  kind: MessageKind,
  text: string,
) {
  switch (kind) {
    case 'text':
      return messages.sendText(conversationId, text);
    case 'alert':
      return messages.sendAlert(conversationId, text);
    case 'pin':
      return messages.sendPin(conversationId, {
        lat: 41.9,
        lng: -87.6,
        label: text,
      });
    case 'file': {
      const file = {
        uri: `data:,${text}`,
        name: 'note.txt',
        mime: 'text/plain',
        sizeBytes: text.length,
      };
      return messages.sendFile(conversationId, 'file', file, text);
    }
  }
}

/** Performs random user actions, and logs each message and acknowledgement that an outbox accepted. */
export function createWorkload(
  { users, admins, staff, conversations }: ConnectedModel,
  random: Random,
) {
  const messageLog: LoggedMessage[] = [];
  const acknowledgementLog = new Map<
    string,
    { user: ConnectedUser; alert: Alert }
  >();

  const pickMessageKind = () =>
    random.pickWeighted({ text: 16, pin: 2, file: 1 });
  const pickConversation = (user: ModelUser, type: ModelConversation['type']) =>
    random.pickItem(
      [...conversations.values()].filter(
        conversation =>
          conversation.type === type && conversation.readers.includes(user),
      ),
    );

  async function sendMessage(
    sender: ConnectedUser,
    conversationId: string,
    kind: MessageKind = pickMessageKind(),
  ) {
    const text = `message ${messageLog.length}`;
    try {
      await queueMessage(sender.phone.client, conversationId, kind, text);
      messageLog.push({ sender, conversationId, text });
    } catch (error) {
      // During a snapshot the conversation is not in the store, so no screen would offer it.
      if ((error as AppError).reason !== 'conversation_gone') {
        throw error;
      }
    }
  }

  const actions: Record<keyof typeof actionWeights, Action> = {
    sendGroupMessage: user =>
      sendMessage(user, pickConversation(user, 'group').id),
    async sendDirectMessage(user, client) {
      if (staff.includes(user)) {
        const recipient = random.pickItem(
          staff.filter(other => other !== user && !other.removal),
        );
        const id = client.conversations.direct(recipient.userId, user.orgId);
        conversations.set(id, {
          id,
          orgId: user.orgId,
          type: 'direct',
          readers: [user, recipient],
        });
        await sendMessage(user, id);
      }
    },
    async sendBroadcast(user, client) {
      if (admins.includes(user)) {
        const id = client.conversations.broadcast(
          pickConversation(user, 'broadcast').agencyIds!,
        );
        await sendMessage(user, id, random.pickItem(['text', 'alert']));
      }
    },
    async sendGroupAlert(user) {
      if (user.role === 'admin') {
        await sendMessage(user, pickConversation(user, 'group').id, 'alert');
      }
    },
    acknowledgeAlerts(user, { alerts }) {
      for (const alert of alerts.all.filter(awaitsAnswer)) {
        alerts.acknowledge(
          alert,
          alert.kind === 'roll_call' ? 'ok' : undefined,
        );
        acknowledgementLog.set(`${alert.id}:${user.userId}`, { user, alert });
      }
    },
    markRead: (user, client) =>
      client.conversations.markRead(pickConversation(user, 'group').id),
    sendTyping: (user, { presence }) =>
      presence.typing(pickConversation(user, 'group')),
    toggleDuty: (_, { duty }) =>
      duty.current.onDuty && random.nextInt(2) === 0
        ? duty.goOffDuty()
        : duty.goOnDuty(),
    setStatus: (_, { duty }) =>
      duty.setStatus(random.pickItem(['available', 'en_route', 'on_scene'])),
    moveUnit: ({ phone }) =>
      phone.moveTo({ lat: 41 + random.nextInt(1000) / 1000, lng: -87.6 }),
    toggleMayday(_, { alerts, duty }) {
      if (alerts.ownMayday) {
        alerts.clearOwnMayday();
      } else if (duty.current.onDuty) {
        alerts.raiseMayday();
      }
    },
    toggleRollCall(user, { alerts }) {
      if (user.role !== 'admin') {
        return;
      }
      const openRollCall = alerts.all.find(
        ({ kind, endedAt }) => kind === 'roll_call' && !endedAt,
      );
      if (openRollCall) {
        alerts.end(openRollCall);
      } else {
        alerts.startRollCall({});
      }
    },
  };

  return {
    messageLog,
    acknowledgementLog,
    async performAction() {
      const user = random.pickItem(users.filter(({ removal }) => !removal));
      await actions[random.pickWeighted(actionWeights)](
        user,
        user.phone.client,
      );
    },
  };
}
