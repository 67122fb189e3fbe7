import { createOrg, newAddress } from '../support/api';
import {
  button,
  createPair,
  deskViewport,
  dutySwitch,
  expect,
  field,
  finishFirstRun,
  getAlertTile,
  getConversationRow,
  getSidebarLink,
  messagesWith,
  test,
} from './support';
import {
  createOrgWithUnits,
  getMap,
  getMarker,
  getPinCard,
  getUnitRow,
  offsetKm,
} from './support/map';

test('the unit list, map, conversation list and open conversation are in view at once', async ({
  server,
  openPhone,
}) => {
  const { admin, units } = await createOrgWithUnits(server, [
    { callsign: 'E-12', fix: offsetKm(0, 0) },
  ]);
  await admin.call('openConversation', {
    body: { type: 'group', title: 'Pier fire', memberIds: [units[0]!.userId] },
  });
  const desk = await openPhone(admin, deskViewport);
  const { page } = desk;

  await getConversationRow(page, 'Pier fire').click();

  for (const viewport of [{ width: 900, height: 700 }, deskViewport]) {
    await page.setViewportSize(viewport);
    await expect(getUnitRow(page, 'E-12')).toBeInViewport();
    await expect(getMarker(page, 'E-12')).toBeInViewport();
    await expect(getConversationRow(page, 'Pier fire')).toBeInViewport();
    await expect(field(page, 'Message')).toBeInViewport();
  }
  await desk.expectAccessible();
});

test('an open alert and its live tally stay in view on an admin page', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 2 });
  const broadcast = await admin.call('openConversation', {
    body: { type: 'broadcast', agencyIds: [] },
  });
  const alert = await admin.call('sendMessage', {
    body: {
      clientId: crypto.randomUUID(),
      conversationId: broadcast.id,
      kind: 'alert',
      text: 'Evacuate Pier 4',
      critical: true,
    },
  });
  const { page } = await openPhone(admin, {
    ...deskViewport,
    path: '/admin/members',
  });
  const tile = getAlertTile(page, 'Evacuate Pier 4');
  await expect(tile).toContainText('0 of 2');

  await members[0]!.call('acknowledge', { body: { messageId: alert.id } });

  await expect(tile).toContainText('1 of 2');
});

test('a member reaches the duty switch and the mayday button from Settings', async ({
  server,
  openPhone,
}) => {
  const { member } = await createPair(server);
  const { page } = await openPhone(member, {
    ...deskViewport,
    path: '/settings',
  });

  await dutySwitch(page).click();

  await expect(button(page, 'Mayday')).toBeInViewport();
});

test('a pin opens on the map without closing its conversation', async ({
  server,
  openPhone,
}) => {
  const { member, path, adminSends } = await createPair(server);
  await adminSends({
    kind: 'pin',
    pin: { ...offsetKm(1, 1), label: 'Staging' },
  });
  const { page } = await openPhone(member, { ...deskViewport, path });

  await messagesWith(page, 'Staging').getByText('Staging').click();

  await expect(getPinCard(page)).toContainText('Staging');
  await expect(page).toHaveURL(path);
});

test('the sidebar keeps its width across a reload', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const { page } = await openPhone(admin, deskViewport);
  await expect(page.getByRole('navigation')).toHaveCSS('width', '80px');

  await button(page, 'Expand sidebar').click();
  await expect(page.getByRole('navigation')).toHaveCSS('width', '256px');
  await page.reload();

  await expect(page.getByRole('navigation')).toHaveCSS('width', '256px');
});

test('browser history follows sidebar navigation', async ({
  server,
  openPhone,
}) => {
  const { admin, path, adminSends } = await createPair(server);
  await adminSends({ kind: 'text', text: 'Radio check' });
  const { page } = await openPhone(admin, deskViewport);
  await getConversationRow(page, 'Member 1').click();
  await getSidebarLink(page, 'Members').click();
  await getSidebarLink(page, 'Settings').click();
  await expect(page).toHaveURL('/settings');

  await page.goBack();
  await expect(page).toHaveTitle('Members · Turnout');
  await page.reload();
  await expect(getSidebarLink(page, 'Members')).toHaveAttribute(
    'aria-current',
    'page',
  );
  await page.goBack();

  await expect(page).toHaveURL(path);
  await expect(messagesWith(page, 'Radio check')).toBeVisible();
});

test('resizing across the breakpoint keeps the screen and its unsaved input', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const { page } = await openPhone(admin, deskViewport);
  await button(page, 'Broadcast').click();
  await page.getByRole('textbox').fill('Lake St is closed');

  for (const [width, sidebarCount] of [
    [600, 0],
    [1200, 1],
  ] as const) {
    await page.setViewportSize({ width, height: 900 });
    await expect(page.getByRole('navigation')).toHaveCount(sidebarCount);
    await expect(page.getByRole('textbox')).toHaveValue('Lake St is closed');
  }
});

test('a conversation can be opened and answered with the keyboard alone', async ({
  server,
  openPhone,
}) => {
  const { member, adminSends, storedMessages } = await createPair(server);
  await adminSends({ kind: 'text', text: 'Radio check' });
  const { page } = await openPhone(member, deskViewport);
  const row = getConversationRow(page, 'Admin');
  await expect(row).toBeVisible();

  await button(page, 'Skip to Comms').press('Enter');
  for (const expected of [
    page.getByRole('searchbox', { name: 'Search conversations' }),
    button(page, 'New'),
    row,
  ]) {
    await page.keyboard.press('Tab');
    await expect(expected).toBeFocused();
  }
  await page.keyboard.press('Enter');
  await expect(field(page, 'Message')).toBeFocused();
  await page.keyboard.type('Loud and clear\n');

  await expect
    .poll(storedMessages)
    .toMatchObject([{ text: 'Radio check' }, { text: 'Loud and clear' }]);
});

test('a row of the members table opens that member', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 2 });
  const desk = await openPhone(admin, {
    ...deskViewport,
    path: '/admin/members',
  });
  const row = desk.page.getByRole('row', { name: 'Member 2' });
  await expect(row).toContainText(members[1]!.identifier);
  await desk.expectAccessible();

  await row.press('Enter');

  await expect(desk.page).toHaveURL(`/admin/members/${members[1]!.userId}`);
});

test('an invite can be revoked from the invites table', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const { code } = await admin.call('createInvite', {
    body: { role: 'guest', maxUses: 5 },
  });
  const { page } = await openPhone(admin, {
    ...deskViewport,
    path: '/admin/invites',
  });
  await expect(page.getByRole('row', { name: code })).toContainText('0 of 5');

  await button(page, `Revoke ${code}`).click();
  await button(page, 'Revoke').click();

  await expect(page.getByRole('table')).toContainText('No active invites');
});

test('an invite link takes a new guest to a desk with the group and no map', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 1 });
  const group = await admin.call('openConversation', {
    body: {
      type: 'group',
      title: 'Flood liaison',
      memberIds: [members[0]!.userId],
    },
  });
  const { link } = await admin.call('createInvite', {
    body: { role: 'guest', conversationId: group.id },
  });
  const desk = await openPhone(undefined, { ...deskViewport, path: link });
  const { page } = desk;

  await desk.signIn(newAddress());
  await finishFirstRun(page, 'Lee Park', 'GAS-1');
  await button(page, 'Join').click();
  await getConversationRow(page, 'Flood liaison').click();

  await expect(field(page, 'Message')).toBeInViewport();
  await expect(getMap(page)).toHaveCount(0);
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    /Comms/,
    /Settings/,
  ]);
});
