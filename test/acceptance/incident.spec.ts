import { parseCsv } from '../support/alerts';
import { createOrg } from '../support/api';
import {
  button,
  deskViewport,
  dutySwitch,
  expect,
  getAlertTile,
  getSidebarLink,
  test,
} from './support';
import {
  clickDialogButton,
  composeCriticalAlert,
  downloadFile,
  getDialog,
  getMaydayStatus,
  getRosterRow,
  holdMaydayButton,
} from './support/alerts';
import { getMarker, getUnitRow, offsetKm } from './support/map';

const alertText = 'Warehouse fire at 5th and Main. All units respond.';

test(
  'a desk and three phones work one incident',
  { tag: '@incident' },
  async ({ server, openPhone }) => {
    test.slow();
    const { admin, members } = await createOrg(server, { members: 3 });
    const [desk, ...phones] = await Promise.all([
      openPhone(admin, deskViewport),
      ...members.map((member, index) =>
        openPhone(member, { position: offsetKm(index, index) }),
      ),
    ]);
    const [enRoutePhone, maydayPhone, silentPhone] = phones;
    const { page } = desk;

    await test.step('the units go on duty', async () => {
      for (const [index, phone] of phones.entries()) {
        await dutySwitch(phone.page).click();
        await expect(getUnitRow(page, `M-${index + 1}`)).toBeVisible();
      }
    });

    await test.step('the desk sends a critical alert', async () => {
      await button(page, 'Broadcast').click();
      await composeCriticalAlert(page, alertText);
      await clickDialogButton(
        page,
        'Send a critical alert to 3 people?',
        'Send',
      );
    });

    await test.step('each unit acknowledges it', async () => {
      const tile = getAlertTile(page, alertText);
      for (const [index, phone] of phones.entries()) {
        await expect(tile).toContainText(`${index} of 3 acknowledged`);
        await clickDialogButton(phone.page, 'Critical alert', 'Acknowledge');
      }
      await expect(tile).toBeHidden();
    });

    await test.step('M-1 reports en route', async () => {
      await enRoutePhone.page.getByRole('radio', { name: 'En route' }).click();
      await expect(getUnitRow(page, 'M-1')).toContainText('En route');
    });

    await test.step('M-2 raises a mayday offline', async () => {
      await maydayPhone.set({ network: 'airplane' });
      await holdMaydayButton(maydayPhone.page);
      await expect(getMaydayStatus(maydayPhone.page)).toContainText(
        'Not sent yet: use your radio',
      );
      await expect(getDialog(page, 'Mayday')).toBeHidden();
    });

    await test.step('the mayday is delivered when the network returns', async () => {
      await maydayPhone.set({ network: 'good' });
      await expect(getDialog(page, 'Mayday')).toContainText(
        /M-2 Member 2 needs help.*41\.887/,
      );
      expect(await desk.get('sounding')).toBe(true);
      await expect(getMaydayStatus(maydayPhone.page)).toContainText(
        'Delivered',
      );
      await expect(enRoutePhone.page.getByText('Mayday: M-2')).toBeVisible();
    });

    await test.step('the desk acknowledges the mayday', async () => {
      await clickDialogButton(page, 'Mayday', 'Acknowledge and show on map');
      await expect(getMarker(page, 'M-2')).toHaveAccessibleName(/Mayday/);
      await expect(getMaydayStatus(maydayPhone.page)).toContainText(
        'Acknowledged by Admin',
      );
    });

    await test.step('M-3 does not answer a roll call', async () => {
      await button(page, 'Roll call').click();
      await button(page, 'Start roll call').click();
      await clickDialogButton(page, 'Send a roll call to 3 people?', 'Send');
      const tile = getAlertTile(page, 'Are you OK?');
      await clickDialogButton(enRoutePhone.page, 'Roll call', 'OK');
      await expect(tile).toContainText('1 of 3 answered');
      await clickDialogButton(maydayPhone.page, 'Roll call', 'Need help');
      await expect(tile).toContainText(/2 of 3 answered.*1 needs help/);
      await expect(getDialog(silentPhone.page, 'Roll call')).toBeVisible();

      await tile.click();
      await expect(getRosterRow(page, 'Member 2')).toContainText(
        /Asked for help.*41\.887/,
      );
      await expect(getRosterRow(page, 'Member 3')).toContainText(
        /On their device.*41\.896/,
      );
      await expect(getRosterRow(page, 'Member 1')).toContainText('Answered OK');
    });

    await test.step("the roll call's export matches its roster", async () => {
      expect(
        parseCsv(await downloadFile(button(page, 'Export roster'))),
      ).toMatchObject([
        { Callsign: 'M-2', State: 'acknowledged', Answer: 'need_help' },
        { Callsign: 'M-3', State: 'reached', Answer: '' },
        { Callsign: 'M-1', State: 'acknowledged', Answer: 'ok' },
      ]);
    });

    await test.step('the desk clears the mayday', async () => {
      await getAlertTile(page, 'Mayday').click();
      await button(page, 'Clear mayday').click();
      await clickDialogButton(page, 'Clear this mayday?', 'Clear mayday');
      await expect(getMaydayStatus(maydayPhone.page)).toBeHidden();
    });

    await test.step("the audit trail's export matches the incident", async () => {
      await getSidebarLink(page, 'Records').click();
      await expect(
        page.getByRole('table', { name: 'Audit trail' }),
      ).toContainText('Mayday cleared');
      await desk.expectAccessible();
      const rows = parseCsv(await downloadFile(button(page, 'Export CSV')));
      const entries = rows
        .slice(rows.findIndex(row => row.Action === 'duty_started'))
        .map(row => [row.Action, row.By, JSON.parse(row.Detail)]);

      expect(entries).toMatchObject([
        ['duty_started', 'Member 1', {}],
        ['duty_started', 'Member 2', {}],
        ['duty_started', 'Member 3', {}],
        ['alert_sent', 'Admin', { text: alertText, recipients: 3 }],
        ['alert_acknowledged', 'Member 1', {}],
        ['alert_acknowledged', 'Member 2', {}],
        ['alert_acknowledged', 'Member 3', {}],
        ['alert_ended', '', {}],
        ['status_changed', 'Member 1', { status: 'en_route' }],
        ['mayday_raised', 'Member 2', {}],
        ['mayday_acknowledged', 'Admin', {}],
        ['roll_call_started', 'Admin', { recipients: 3 }],
        ['roll_call_answered', 'Member 1', { answer: 'ok' }],
        ['roll_call_answered', 'Member 2', { answer: 'need_help' }],
        ['exported', 'Admin', { what: 'roster' }],
        ['mayday_cleared', 'Admin', {}],
        ['exported', 'Admin', { what: 'audit' }],
      ]);
    });
  },
);
