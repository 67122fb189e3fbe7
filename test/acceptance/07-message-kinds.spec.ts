import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { button, expect, field, messagesWith, test } from './support';
import {
  createGroup,
  createPhoto,
  getDialogButton,
  getImageWidth,
  megabyte,
  openAttachment,
  sendAttachment,
  writeTestFile,
} from './support/conversation';
import { getMarker, getPinCard } from './support/map';

test('a photo, a 10 MB PDF and a pin sent to a group reach another member', async ({
  server,
  openPhone,
}) => {
  const { admin, member, path } = await createGroup(server);
  const sender = await openPhone(admin, {
    path,
    position: { lat: 41.8844, lng: -87.6487 },
  });
  const recipient = await openPhone(member, { path });
  const { page } = recipient;

  await test.step('the photo appears at 1600 px with its caption', async () => {
    await sendAttachment(sender, 'Take a photo', await createPhoto(), 'Side C');
    await expect
      .poll(() => getImageWidth(messagesWith(page, 'Side C')))
      .toBe(1600);
  });

  await test.step('the PDF downloads byte for byte', async () => {
    const pdf = randomBytes(10 * megabyte);
    pdf.write('%PDF-1.7\n');
    await sendAttachment(sender, 'File', await writeTestFile('plan.pdf', pdf));
    await expect(messagesWith(page, 'plan.pdf')).toContainText('10 MB');

    const download = await openAttachment(page, 'plan.pdf');
    expect(pdf.equals(await readFile(await download.path()))).toBe(true);
  });

  await test.step('the pin appears with its label', async () => {
    await button(sender.page, 'Attach').click();
    await getDialogButton(sender.page, 'Current position').click();
    await field(sender.page, 'Label').fill('Staging');
    await getDialogButton(sender.page, 'Send').click();
    await expect(messagesWith(page, 'Staging')).toBeVisible();
    await recipient.expectAccessible();
  });

  await test.step('tapping the pin opens the Map at that point', async () => {
    await button(page, 'Show Staging on the map').click();
    await expect(getMarker(page, 'Pin')).toBeInViewport();
    await expect(getPinCard(page)).toContainText('41.88440, -87.64870');
  });
});
