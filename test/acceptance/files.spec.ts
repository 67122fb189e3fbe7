import { send, upload } from '../support/comms';
import { button, expect, field, messagesWith, sendText, test } from './support';
import {
  createGroup,
  getDialogButton,
  megabyte,
  openAttachment,
  sendAttachment,
  writeTestFile,
} from './support/conversation';

const createPdf = (name = 'plan.pdf') => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7'),
});

test('a file name with non-Latin and URL characters is the same in the bubble and the download', async ({
  server,
  openPhone,
}) => {
  const name = 'План 火災 100% #2.pdf';
  const { admin, member, path } = await createGroup(server);
  await sendAttachment(
    await openPhone(admin, { path }),
    'File',
    createPdf(name),
  );
  const { page } = await openPhone(member, { path });

  await expect(messagesWith(page, name)).toBeVisible();
  expect((await openAttachment(page, name)).suggestedFilename()).toBe(name);
});

test('an HTML attachment downloads with a type that no browser renders', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  const attachment = await upload(
    admin,
    '<h1>Roster</h1>',
    'roster.html',
    'text/html',
  );
  await send(admin, group, null, { kind: 'file', attachment });
  const { page } = await openPhone(member, { path });

  const download = await openAttachment(page, 'roster.html');

  const contentType = await page.evaluate(
    async url => (await fetch(url)).headers.get('content-type'),
    download.url(),
  );
  expect(contentType).toBe('application/octet-stream');
});

for (const eventType of ['drop', 'paste']) {
  test(`a ${eventType} event attaches its file`, async ({
    server,
    openPhone,
  }) => {
    const { member, path, listMessages } = await createGroup(server);
    const { page } = await openPhone(member, { path });
    await field(page, 'Message').click();

    await field(page, 'Message').evaluate((composer, type) => {
      const data = new DataTransfer();
      data.items.add(
        new File(['Hydrant 1042'], 'note.txt', { type: 'text/plain' }),
      );
      composer.dispatchEvent(
        type === 'drop'
          ? new DragEvent(type, { dataTransfer: data, bubbles: true })
          : new ClipboardEvent(type, { clipboardData: data, bubbles: true }),
      );
    }, eventType);
    await getDialogButton(page, 'Send').click();

    await expect
      .poll(listMessages)
      .toMatchObject([{ attachment: { name: 'note.txt', sizeBytes: 12 } }]);
  });
}

test('an upload that is cancelled partway sends no message', async ({
  server,
  openPhone,
}) => {
  const { member, path, listMessages } = await createGroup(server);
  const phone = await openPhone(member, { path });
  const { page } = phone;
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.enable');
  await devtools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 100_000,
  });
  await sendAttachment(
    phone,
    'File',
    await writeTestFile('plan.pdf', Buffer.alloc(8 * megabyte)),
  );
  await expect(messagesWith(page, 'plan.pdf')).toContainText(
    /[KM]B of 8 MB.*Sending/,
  );

  await button(page, 'Cancel upload').click();
  await sendText(page, 'Wrong file');

  await expect(messagesWith(page, 'plan.pdf')).toHaveCount(0);
  await expect.poll(listMessages).toMatchObject([{ text: 'Wrong file' }]);
  await devtools.detach();
});

for (const { network, reason, action } of [
  {
    network: 'metered',
    reason: 'Waiting for Wi-Fi',
    action: 'Always on mobile data',
  },
  {
    network: 'constrained',
    reason: 'Waiting for a better connection',
    action: 'Send now',
  },
] as const) {
  test(`on a ${network} network a file waits, with the reason, until "${action}"`, async ({
    server,
    openPhone,
  }) => {
    const { member, path, listMessages } = await createGroup(server);
    const phone = await openPhone(member, { path, network });
    const message = messagesWith(phone.page, 'plan.pdf');

    await sendAttachment(phone, 'File', createPdf());
    await expect(message).toContainText(reason);
    expect(await listMessages()).toEqual([]);

    await button(phone.page, action).click();
    await expect(message).toContainText('Sent');
  });
}

test('a refused upload shows its reason and is sent by Retry', async ({
  server,
  openPhone,
}) => {
  const { member, path } = await createGroup(server);
  const phone = await openPhone(member, { path });
  const refusal = { reason: 'quota_exceeded', message: 'The storage is full.' };
  await phone.page.route(
    '**/media',
    route => route.fulfill({ status: 413, json: refusal }),
    { times: 1 },
  );
  const message = messagesWith(phone.page, 'plan.pdf');

  await sendAttachment(phone, 'File', createPdf());
  await expect(message).toContainText('Failed');
  await expect(message).toContainText(refusal.message);

  await button(phone.page, 'Retry').click();
  await expect(message).toContainText('Sent');
});
