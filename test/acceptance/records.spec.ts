import { strFromU8, unzipSync } from 'fflate';
import { parseCsv } from '../support/alerts';
import { createOrg } from '../support/api';
import { openGroup, send, upload } from '../support/comms';
import { setDuty } from '../support/units';
import { button, expect, field, test } from './support';
import { downloadFile } from './support/alerts';

const path = '/admin/records';

test('the audit trail filters by kind, person and dates', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 1 });
  await setDuty(admin, true);
  await setDuty(members[0], true);
  const phone = await openPhone(admin, { path });
  const { page } = phone;
  const entries = page.getByRole('article');

  await page.getByRole('radio', { name: 'Duty' }).click();
  await expect(entries).toHaveCount(2);
  await phone.expectAccessible();

  await button(page, 'Anyone').click();
  await page.getByRole('radio', { name: 'Member 1' }).click();
  await expect(entries).toHaveText([/On duty.*Member 1/]);

  await button(page, 'All time').click();
  await field(page, 'First day').fill('2020-01-01');
  await field(page, 'Last day').fill('2020/1/31');
  await button(page, 'Use these dates').click();
  await expect(page.getByText('No entries')).toBeVisible();
});

test('a conversation is exported as a ZIP with its attachments', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const group = await openGroup(admin, []);
  const attachment = await upload(admin, 'Floor plan', 'plan.txt');
  await send(admin, group, '=Señal', { kind: 'file', attachment });
  const { page } = await openPhone(admin, { path });

  await page.getByRole('tab', { name: 'Messages' }).click();
  await button(page, /^Warehouse fire/).click();
  await page.getByRole('switch', { name: 'Include photos and files' }).click();
  const zip = unzipSync(await downloadFile(button(page, 'Export ZIP')));

  const [row] = parseCsv(zip['messages.csv']);
  expect(row.Text).toBe("'=Señal");
  expect(strFromU8(zip[row['File in ZIP']])).toBe('Floor plan');
});

test('a stalled export shows its progress until it is cancelled', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const { page } = await openPhone(admin, { path });
  await page.route('**/exports/**', () => {});
  const progress = page.getByRole('status').filter({ hasText: 'Exporting' });

  await button(page, 'Export CSV').click();
  await expect(progress).toContainText('Audit trail');

  await button(page, 'Cancel').click();
  await expect(progress).toBeHidden();
});
