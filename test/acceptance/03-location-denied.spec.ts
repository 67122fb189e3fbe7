import { decodeClientFrame } from '@turnout/contract';
import { button, dutySwitch, expect, test } from './support';
import { createOrgWithUnits, fetchUnits } from './support/map';

/** Collects the fixes sent over HTTP, and over sockets that open after this call. */
function recordSentFixes(page) {
  const fixes = [];
  page.on('request', request => {
    if (request.url().endsWith('/location')) {
      fixes.push(request.postDataJSON());
    }
  });
  page.on('websocket', socket =>
    socket.on('framesent', ({ payload }) => {
      const frame = decodeClientFrame(payload);
      if (frame.t === 'fix') {
        fixes.push(frame.fix);
      }
    }),
  );
  return fixes;
}

test('with location denied, going on duty shows the banner and sends no fix until it is allowed', async ({
  openPhone,
  server,
}) => {
  const { admin, member } = await createOrgWithUnits(server, []);
  const phone = await openPhone(member, { locationPermission: 'denied' });
  const { page } = phone;
  const sentFixes = recordSentFixes(page);
  await phone.openApp();
  const banner = page.getByText('Location off: others cannot see you');

  await dutySwitch(page).click();
  await expect(banner).toBeVisible();
  await expect
    .poll(() => fetchUnits(admin))
    .toMatchObject([{ sharing: false, fix: null }]);
  expect(await phone.get('locating')).toBe(false);
  expect(sentFixes).toEqual([]);

  await button(page, 'Fix').click();
  await button(page, 'Open system settings').click();
  await expect(banner).toHaveCount(0);
  await expect.poll(() => sentFixes.length).toBeGreaterThan(0);
});
