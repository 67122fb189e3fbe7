import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { button, field } from './screens';

export const getDialog = (page: Page, name: string) =>
  page.getByRole('dialog', { name, exact: true });

export const clickDialogButton = (
  page: Page,
  dialogName: string,
  name: string,
) =>
  getDialog(page, dialogName)
    .getByRole('button', { name, exact: true })
    .click();

export const getPinnedAlerts = (page: Page) =>
  page.getByRole('region', { name: 'Open alerts' });

export const getMaydayStatus = (page: Page) =>
  page.getByRole('alert', { name: 'Your mayday' });

export const getRosterRow = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });

/** Fills the open composer with a critical alert and submits it for confirmation. */
export async function composeCriticalAlert(page: Page, text: string) {
  await page.getByRole('switch', { name: 'Critical' }).click();
  await field(page, 'Message').fill(text);
  await button(page, 'Send critical alert').click();
}

/** Holds the mayday button until the mayday is raised. */
export async function holdMaydayButton(page: Page) {
  await button(page, 'Mayday').hover();
  await page.mouse.down();
  await expect(getMaydayStatus(page)).toBeVisible();
  await page.mouse.up();
}

/** Clicks `trigger` and returns the bytes of the file that it downloads. */
export async function downloadFile(trigger: Locator) {
  const [download] = await Promise.all([
    trigger.page().waitForEvent('download'),
    trigger.click(),
  ]);
  return readFile(await download.path());
}
