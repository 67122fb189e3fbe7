import { expect, test, type Locator, type Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createOrg } from '../../support/api';
import { byId, openGroup } from '../../support/comms';
import { button, field } from './screens';
import type { TestPhone } from './testPhone';

type FileInput = Parameters<TestPhone['chooseFile']>[1];
type Picker = 'Choose a photo' | 'Take a photo' | 'File';

export const megabyte = 2 ** 20;

/** The group "Warehouse fire" with "Admin" and "Member 1", and the app's path to it. */
export async function createGroup(server: Parameters<typeof createOrg>[0]) {
  const { admin, members } = await createOrg(server, { members: 1 });
  const group = await openGroup(admin, members);
  return {
    admin,
    member: members[0]!,
    group,
    path: `/comms/${group.id}`,
    listMessages: async () =>
      (await admin.call('listMessages', byId(group))).messages,
  };
}

export async function createPhoto(width = 2400, height = 1800) {
  const image = sharp({
    create: { width, height, channels: 3, background: 'teal' },
  });
  const buffer = await image.jpeg().toBuffer();
  return { name: 'scene.jpg', mimeType: 'image/jpeg', buffer };
}

/** Returns the file's path. Playwright passes a path to the browser much faster than a large buffer. */
export async function writeTestFile(name: string, bytes: Buffer) {
  const path = test.info().outputPath(name);
  await writeFile(path, bytes);
  return path;
}

export const getDialogButton = (page: Page, name: string) =>
  page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name}`) });

export async function pickAttachment(
  phone: TestPhone,
  picker: Picker,
  file: FileInput,
) {
  await button(phone.page, 'Attach').click();
  await phone.chooseFile(getDialogButton(phone.page, picker), file);
}

export async function sendAttachment(
  phone: TestPhone,
  picker: Picker,
  file: FileInput,
  caption = '',
) {
  await pickAttachment(phone, picker, file);
  await field(phone.page, 'Caption').fill(caption);
  await getDialogButton(phone.page, 'Send').click();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

export async function openAttachment(page: Page, fileName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, `Open ${fileName}`).click(),
  ]);
  return download;
}

/** The intrinsic width of the image inside `parent`. */
export const getImageWidth = (parent: Locator) =>
  parent
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.naturalWidth);

export const getConversationCard = (page: Page, title: string) =>
  page.getByRole('button').filter({ hasText: title, visible: true });

export const waitUntilLive = (page: Page) =>
  page.waitForFunction(
    () => window.client?.stores.connection.getState().phase === 'live',
  );
