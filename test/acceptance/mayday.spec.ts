import { createOrg } from '../support/api';
import { raiseMayday } from '../support/comms';
import { button, dutySwitch, expect, test } from './support';
import {
  clickDialogButton,
  getDialog,
  getMaydayStatus,
  holdMaydayButton,
} from './support/alerts';

const fetchAlerts = async admin => (await admin.call('listAlerts')).alerts;

async function openOnDutyPhone(server, openPhone) {
  const { admin, members } = await createOrg(server, { members: 1 });
  const { page } = await openPhone(members[0]);
  await dutySwitch(page).click();
  return { admin, page };
}

test('a brush of the mayday button sends nothing', async ({
  server,
  openPhone,
}) => {
  const { admin, page } = await openOnDutyPhone(server, openPhone);
  await page.clock.install();

  await button(page, 'Mayday').click();
  await expect(page.getByText('Not sent. Hold for 2 seconds')).toBeVisible();
  await page.clock.fastForward(3000);

  await expect(getMaydayStatus(page)).toBeHidden();
  expect(await fetchAlerts(admin)).toEqual([]);
});

test('a user who cannot hold the button confirms a mayday instead', async ({
  server,
  openPhone,
}) => {
  const { admin, page } = await openOnDutyPhone(server, openPhone);

  // A screen reader dispatches a click with no pointer events.
  await button(page, 'Mayday').dispatchEvent('click');
  await button(page, /Can’t hold it/).dispatchEvent('click');
  await clickDialogButton(page, 'Send a mayday?', 'Send mayday');

  await expect
    .poll(() => fetchAlerts(admin))
    .toMatchObject([{ kind: 'mayday' }]);
});

test('a guest with no map raises and clears a mayday', async ({
  server,
  openPhone,
}) => {
  const { admin, guests } = await createOrg(server, { guests: 1 });
  const { page } = await openPhone(guests[0]);
  await dutySwitch(page).click();
  await holdMaydayButton(page);
  await expect(getMaydayStatus(page)).toContainText('no admin has it yet');

  await button(page, 'Clear').click();
  await clickDialogButton(page, 'Clear your mayday?', 'Clear mayday');

  await expect
    .poll(() => fetchAlerts(admin))
    .toMatchObject([{ kind: 'mayday', endedAt: expect.any(String) }]);
});

test('a mayday names its unit without scrolling on a phone in landscape', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 1 });
  await members[0].call('raiseMayday', {
    body: {
      clientId: crypto.randomUUID(),
      pin: { lat: 41.88, lng: -87.63 },
      createdAt: new Date(Date.now() - 600_000).toISOString(),
    },
  });

  const { page } = await openPhone(admin, { width: 740, height: 360 });

  await expect(
    getDialog(page, 'Mayday').getByText('M-1 Member 1 needs help'),
  ).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Acknowledge')).toBeInViewport({ ratio: 1 });
});

test('an admin relays a mayday as a critical alert in one step', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 2 });
  await raiseMayday(members[0]);
  const { page } = await openPhone(admin);

  await clickDialogButton(page, 'Mayday', 'Acknowledge and relay to all');

  await expect
    .poll(() => fetchAlerts(admin))
    .toMatchObject([
      { kind: 'critical', text: 'MAYDAY: M-1 Member 1 needs help.' },
      { kind: 'mayday', tally: { acknowledgedBy: ['Admin'] } },
    ]);
});
