import { expect, field, test } from './support';
import {
  createGroup,
  megabyte,
  pickAttachment,
  writeTestFile,
} from './support/conversation';

test('a 30 MB file is refused with the size limit, and the draft is kept', async ({
  server,
  openPhone,
}) => {
  const { member, path } = await createGroup(server);
  const phone = await openPhone(member, { path });
  const { page } = phone;
  const file = await writeTestFile('drone.mp4', Buffer.alloc(30 * megabyte));
  await field(page, 'Message').fill('Footage of the roof');

  await pickAttachment(phone, 'File', file);

  await expect(
    page.getByText('This file is too large. The limit is 25 MB.'),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('article')).toHaveCount(0);
  await expect(field(page, 'Message')).toHaveValue('Footage of the roof');
});
