import { createOrg } from '../support/api';
import { button, expect, test } from './support';

test('a render error shows a screen that recovers on retry', async ({
  server,
  openPhone,
  pageErrors,
}) => {
  const { admin } = await createOrg(server);
  const { page } = await openPhone(admin);
  await expect(
    page.getByRole('heading', { name: 'No units on duty' }),
  ).toBeVisible();
  const setOrgName = (orgName: unknown) =>
    page.evaluate(
      name =>
        window.client.stores.session.setState(({ memberships }) => ({
          memberships: memberships.map(membership => ({
            ...membership,
            orgName: name,
          })),
        })),
      orgName,
    );

  // React throws when it renders an object as text.
  await setOrgName({});
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await setOrgName('Lakeside County');
  await button(page, 'Try again').click();

  await expect(
    page.getByRole('heading', { name: 'No units on duty' }),
  ).toBeVisible();
  expect(pageErrors.splice(0)).not.toEqual([]);
});
