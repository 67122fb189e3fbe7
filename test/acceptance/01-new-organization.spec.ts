import { newAddress } from '../support/api';
import {
  createOrgOnScreen,
  expect,
  field,
  finishFirstRun,
  tab,
  test,
} from './support';

test('a new organization starts with no units and no conversations', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await expect(field(page, 'Phone or e-mail')).toBeVisible();
  await phone.expectAccessible();
  await phone.signIn(newAddress());
  await finishFirstRun(page, 'Dana Reyes', 'BC-1');
  await expect(field(page, 'Invite code')).toBeVisible();
  await phone.expectAccessible();
  await createOrgOnScreen(page, 'Harbor District');

  await expect(page.getByText('No units on duty')).toBeVisible();
  await tab(page, 'Comms').click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
});
