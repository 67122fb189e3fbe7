import type { RequestOf, RollCallAnswer, Routes } from '@turnout/contract';
import { randomUUID } from 'node:crypto';
import type { Api, Person } from './api';

type Draft = Partial<RequestOf<Routes['sendMessage']>['body']>;
type Named = { id: string };

export const byId = ({ id }: Named) => ({ params: { id } });

/** What `toMatchObject` finds in the error of a refused call. */
export const refusal = (status: number, reason: string) => ({ status, reason });

export const openDirect = (person: Api, other: Pick<Person, 'userId'>) =>
  person.call('openConversation', {
    body: { type: 'direct', memberIds: [other.userId] },
  });

export const openGroup = (person: Api, others: Pick<Person, 'userId'>[]) =>
  person.call('openConversation', {
    body: {
      type: 'group',
      title: 'Warehouse fire',
      memberIds: others.map(({ userId }) => userId),
    },
  });

export const openBroadcast = (admin: Api, agencyIds: string[] = []) =>
  admin.call('openConversation', { body: { type: 'broadcast', agencyIds } });

export const send = (
  person: Api,
  to: Named,
  text: string | null,
  more: Draft = {},
) =>
  person.call('sendMessage', {
    body: {
      clientId: randomUUID(),
      conversationId: to.id,
      kind: 'text',
      text,
      ...more,
    },
  });

/** A critical alert, to the whole organization unless a conversation is given. */
export const sendAlert = async (admin: Api, text: string, to?: Named) =>
  send(admin, to ?? (await openBroadcast(admin)), text, { kind: 'alert' });

export async function textsIn(person: Api, conversation: Named) {
  const { messages } = await person.call('listMessages', byId(conversation));
  return messages.map(({ text }) => text);
}

export async function listed(person: Api, { id }: Named) {
  const { conversations } = await person.call('listConversations');
  return conversations.find(conversation => conversation.id === id);
}

export function upload(
  person: Api,
  bytes: string | Uint8Array,
  name: string,
  type = '',
) {
  const body = new FormData();
  body.append('file', new Blob([Buffer.from(bytes)], { type }), name);
  return person.call('uploadMedia', { body } as object);
}

export const removeMember = (admin: Api, { userId }: Pick<Person, 'userId'>) =>
  admin.call('removeMember', { params: { userId } });

export const acknowledge = (
  person: Api,
  { id }: Named,
  answer?: RollCallAnswer,
) => person.call('acknowledge', { body: { messageId: id, answer } });

export const confirmReached = (person: Api, { id }: Named) =>
  person.call('confirmReached', { body: { alertId: id } });

export const endAlert = (person: Api, { id }: Named) =>
  person.call('endAlert', { body: { alertId: id } });

export const raiseMayday = (person: Api, clientId: string = randomUUID()) =>
  person.call('raiseMayday', { body: { clientId } });

export const rosterOf = (admin: Api, alert: Named) =>
  admin.call('getRoster', byId(alert));
