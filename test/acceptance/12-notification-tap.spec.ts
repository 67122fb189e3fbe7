import { createOrg, join } from '../support/api';
import { openDirect, send } from '../support/comms';
import { button, expect, messagesWith, tab, test } from './support';

const text = 'Meet me at staging';

test('with the app closed, tapping a direct-message notification opens that conversation once', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 1 });
  const phone = await openPhone(members[0]);
  const { page } = phone;
  await phone.closeApp();

  const conversation = await openDirect(admin, members[0]);
  await send(admin, conversation, text);
  await phone.tapNotification(text);

  await expect(messagesWith(page, text)).toBeVisible();
  await expect(page).toHaveURL(`/comms/${conversation.id}`);
  await button(page, 'Back').click();
  await expect(tab(page, 'Comms')).toBeVisible();
});

for (const [appState, inFront] of [
  ['foreground', true],
  ['background', false],
] as const) {
  test(`a tap opens its conversation from the ${appState}`, async ({
    server,
    openPhone,
  }) => {
    const { admin, members } = await createOrg(server, { members: 1 });
    const phone = await openPhone(members[0]);
    await phone.set({ inFront });

    await send(admin, await openDirect(admin, members[0]), text);
    await phone.tapNotification(text);

    await expect(messagesWith(phone.page, text)).toBeVisible();
  });
}

test('a tap switches to the organization of its conversation', async ({
  server,
  openPhone,
}) => {
  const { admin: person } = await createOrg(server);
  const phone = await openPhone(person);
  const { admin: otherAdmin } = await createOrg(server, {
    name: 'Harbor Police',
  });
  await join(otherAdmin, person);

  await send(otherAdmin, await openDirect(otherAdmin, person), text);
  await phone.tapNotification(text);

  await expect(messagesWith(phone.page, text)).toBeVisible();
});
