import { expect, messagesWith, sendText, test } from './support';
import { createGroup, waitUntilLive } from './support/conversation';

test('a text written in airplane mode is queued, then sent exactly once when the network returns', async ({
  server,
  openPhone,
}) => {
  const { admin, member, path, listMessages } = await createGroup(server);
  const recipient = await openPhone(admin, { path });
  const sender = await openPhone(member, { path });
  const text = 'Water on the fire';
  await waitUntilLive(sender.page);

  await sender.set({ network: 'airplane' });
  await sendText(sender.page, text);
  await expect(messagesWith(sender.page, text)).toContainText('Queued');
  expect(await listMessages()).toEqual([]);

  // In the background the recipient sends no receipt, which would replace "Sent" with "Read".
  await recipient.set({ inFront: false });
  await sender.set({ network: 'good' });
  await expect(messagesWith(sender.page, text)).toContainText('Sent');
  await expect(messagesWith(recipient.page, text)).toHaveCount(1);
  expect(await listMessages()).toMatchObject([{ text }]);
});
