import { createOrg } from '../support/api';
import { button, expect, messagesWith, test } from './support';
import {
  clickDialogButton,
  composeCriticalAlert,
  getDialog,
} from './support/alerts';

test("a member opens a critical alert from its notification, and acknowledging raises the admin's count", async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 2 });
  const [adminPhone, memberPhone] = await Promise.all([
    openPhone(admin, { path: '/comms' }),
    openPhone(members[0]),
  ]);
  const text = 'Evacuate the north stairwell';
  await memberPhone.closeApp();

  await button(adminPhone.page, 'New').click();
  await button(adminPhone.page, /^Broadcast/).click();
  await composeCriticalAlert(adminPhone.page, text);
  await clickDialogButton(
    adminPhone.page,
    'Send a critical alert to 2 people?',
    'Send',
  );
  const sentAlert = messagesWith(adminPhone.page, text);
  await expect(sentAlert).toContainText('0 of 2 acknowledged');

  await memberPhone.tapNotification(text);
  const alertScreen = getDialog(memberPhone.page, 'Critical alert');
  await expect(alertScreen).toContainText(text);
  expect(await memberPhone.get('sounding')).toBe(true);
  await memberPhone.expectAccessible();
  await button(memberPhone.page, 'Acknowledge').click();

  await expect(sentAlert).toContainText('1 of 2 acknowledged');
  await expect(alertScreen).toBeHidden();
  expect(await memberPhone.get('sounding')).toBe(false);
});
