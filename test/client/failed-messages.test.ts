import { findOrphanedMessages } from '@turnout/mobile/src/stores/views/conversations';
import { describe, expect, test } from 'vitest';
import { colleague, crew, me, pass, scriptedPhone } from './support/scripted';

const refusal = { status: 403, body: { reason: 'forbidden', message: 'No.' } };

async function sendRefusedText(phone) {
  phone.script.answer = () => refusal;
  const item = await phone.client.messages.sendText(crew, 'Copy');
  await pass();
  return item;
}

describe('a failed message', () => {
  test('raises a notification that opens its conversation', async () => {
    const phone = await scriptedPhone();
    await sendRefusedText(phone);
    expect(phone.notifications()).toMatchObject([
      { title: 'Message not sent', target: { conversationId: crew } },
    ]);
  });

  test('raises no notification while its conversation is on screen', async () => {
    const phone = await scriptedPhone();
    phone.client.conversations.view(crew);
    await sendRefusedText(phone);
    expect(phone.notifications()).toEqual([]);
  });

  test('loses its notification when it is deleted', async () => {
    const phone = await scriptedPhone();
    const { clientId } = await sendRefusedText(phone);
    await phone.client.outbox.remove(clientId);
    expect(phone.notifications()).toEqual([]);
  });
});

describe('findOrphanedMessages', () => {
  const findOrphanedTexts = phone =>
    findOrphanedMessages(
      phone.state('conversations'),
      phone.state('outbox').items,
    ).map(item => item.payload.text);

  test('includes a message for a group that its sender left on another device', async () => {
    const phone = await scriptedPhone();
    await sendRefusedText(phone);
    phone.events({
      type: 'conversation_left',
      conversationId: crew,
      userId: me,
    });
    await pass();
    expect(findOrphanedTexts(phone)).toEqual(['Copy']);
  });

  test('excludes a message for a direct conversation that was started offline', async () => {
    const phone = await scriptedPhone();
    phone.setNetwork({ connected: false });
    const conversationId = phone.client.conversations.direct(colleague);
    await phone.client.messages.sendText(conversationId, 'Copy');
    expect(findOrphanedTexts(phone)).toEqual([]);
  });
});
