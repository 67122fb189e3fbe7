import { createOrg } from '../support/api';
import { button, createPair, expect, field, test } from './support';

test.describe('agencies', () => {
  test('an agency is added with a colour typed without its #', async ({
    server,
    openPhone,
  }) => {
    const { admin } = await createOrg(server);
    const { page } = await openPhone(admin, { path: '/admin/agencies' });

    await button(page, 'Add agency').click();
    await field(page, 'Agency name').fill('Fire');
    await field(page, 'Colour code').fill(' 7c3aed ');
    await button(page, 'Save').click();

    await button(page, /^Fire/).click();
    await expect(page.getByRole('radio', { name: 'Purple' })).toBeChecked();
  });

  test('a duplicate agency name shows an error on the name field', async ({
    server,
    openPhone,
  }) => {
    const { admin } = await createOrg(server);
    await admin.call('createAgency', {
      body: { name: 'Police', color: '#2563EB' },
    });
    const phone = await openPhone(admin, { path: '/admin/agencies' });
    const { page } = phone;

    await button(page, 'Add agency').click();
    await field(page, 'Agency name').fill(' police ');
    await button(page, 'Save').click();

    await expect(page.getByRole('alert')).toContainText(
      'already has this name',
    );
    await expect(field(page, 'Agency name')).toHaveAttribute(
      'aria-invalid',
      'true',
    );
    await phone.expectAccessible();
  });
});

test.describe('members', () => {
  test('an admin finds a member and changes their agency and role', async ({
    server,
    openPhone,
  }) => {
    const { admin, members } = await createOrg(server, { members: 1 });
    const agency = await admin.call('createAgency', {
      body: { name: 'Fire', color: '#DC2626' },
    });
    const phone = await openPhone(admin, { path: '/admin/members' });
    const { page } = phone;

    await page.getByRole('searchbox').fill('m1');
    await button(page, /^Member 1/).click();
    await button(page, /^Agency/).click();
    await page.getByRole('radio', { name: 'Fire' }).click();
    await expect(button(page, /^Agency/)).toContainText('Fire');
    await page.getByRole('radio', { name: /^Admin/ }).click();
    await button(page, 'Change role').click();

    await expect(page.getByRole('radio', { name: /^Admin/ })).toBeChecked();
    expect((await members[0]!.call('getMe')).memberships).toMatchObject([
      { role: 'admin', agencyId: agency.id },
    ]);
    await phone.expectAccessible();
  });

  test('an admin sets a member off duty', async ({ server, openPhone }) => {
    const { admin, member } = await createPair(server);
    await member.call('setDuty', { body: { onDuty: true, sharing: true } });
    const { page } = await openPhone(admin, {
      path: `/admin/members/${member.userId}`,
    });

    await button(page, 'Set off duty').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Set off duty' })
      .click();

    await expect(button(page, 'Set off duty')).toHaveCount(0);
    expect((await admin.call('listUnits')).units).toEqual([]);
  });

  test('a removed member’s messages stay, labelled "former member"', async ({
    server,
    openPhone,
  }) => {
    const { admin, member } = await createPair(server);
    const group = await admin.call('openConversation', {
      body: { type: 'group', title: 'Station 4', memberIds: [member.userId] },
    });
    await member.call('sendMessage', {
      body: {
        clientId: crypto.randomUUID(),
        conversationId: group.id,
        kind: 'text',
        text: 'Hydrant 12 is dry',
      },
    });
    const phone = await openPhone(admin, {
      path: `/admin/members/${member.userId}`,
    });
    const { page } = phone;

    await button(page, 'Remove member').click();
    await button(page, 'Remove').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await phone.openApp(`/comms/${group.id}`);

    await expect(
      page.getByRole('article').filter({ hasText: 'Hydrant 12 is dry' }),
    ).toContainText('former member');
  });
});

test.describe('policy', () => {
  test('values out of range show an error on each field', async ({
    server,
    openPhone,
  }) => {
    const { admin } = await createOrg(server);
    const phone = await openPhone(admin, { path: '/admin/policy' });
    const { page } = phone;

    await field(page, 'Update interval').fill('5');
    await field(page, 'Stale after').fill('4000');
    await field(page, 'Stale after').press('Enter');

    await expect(page.getByRole('alert')).toContainText([
      '15 or more',
      '3,600 or less',
    ]);
    await phone.expectAccessible();
  });

  test('a longer interval proposes a longer stale time', async ({
    server,
    openPhone,
  }) => {
    const { admin } = await createOrg(server);
    const { page } = await openPhone(admin, { path: '/admin/policy' });

    await field(page, 'Update interval').fill('120');
    await button(page, 'Use it').click();
    await button(page, 'Save').click();

    await expect
      .poll(async () => (await admin.call('getOrg')).policy)
      .toMatchObject({ updateIntervalSec: 120, staleAfterSec: 1200 });
  });

  test('a failed save keeps the edits, and the retry sends only those', async ({
    server,
    openPhone,
  }) => {
    const { admin } = await createOrg(server);
    const phone = await openPhone(admin, { path: '/admin/policy' });
    const { page } = phone;
    await expect(page.getByText(/0 B of .* used/)).toBeVisible();
    await page.getByRole('switch', { name: 'Require sharing on duty' }).click();
    await field(page, 'Organization name').fill('Lakeside Fire');

    await phone.set({ network: 'airplane' });
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText(
      'Cannot reach the server',
    );
    await admin.call('updatePolicy', { body: { guestsSeeMap: true } });
    await phone.set({ network: 'good' });
    await button(page, 'Save').click();

    await expect
      .poll(() => admin.call('getOrg'))
      .toMatchObject({
        name: 'Lakeside Fire',
        policy: { forceSharingOnDuty: true, guestsSeeMap: true },
      });
  });
});
