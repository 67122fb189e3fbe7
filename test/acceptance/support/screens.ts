import type { FrameLocator, Page } from '@playwright/test';
import type { Inbox } from '@turnout/dev/src/inbox';

type App = Page | FrameLocator;

export const field = (app: App, name: string) =>
  app.getByRole('textbox', { name, exact: true });

export const button = (app: App, name: string | RegExp) =>
  app.getByRole('button', { name, exact: true });

export const tab = (app: App, name: 'Map' | 'Comms' | 'Settings') =>
  app.getByRole('tab', { name });

export async function signInOnScreen(
  app: App,
  inbox: Pick<Inbox, 'takeCode'>,
  identifier: string,
) {
  await field(app, 'Phone or e-mail').fill(identifier);
  await button(app, 'Send code').click();
  await field(app, 'Sign-in code').fill(await inbox.takeCode(identifier));
}

export async function finishFirstRun(app: App, name: string, callsign: string) {
  await field(app, 'Name').fill(name);
  await field(app, 'Callsign').fill(callsign);
  await button(app, 'Continue').click();
}

export async function createOrgOnScreen(app: App, name: string) {
  await button(app, 'Create an organization').click();
  await field(app, 'Organization name').fill(name);
  await button(app, 'Create').click();
}

export async function joinByCode(app: App, code: string) {
  await field(app, 'Invite code').fill(code);
  await button(app, 'Join').click();
}

export const dutySwitch = (app: App) =>
  app.getByRole('switch', { name: 'On duty' });

/** The messages of the open conversation that hold this text. */
export const messagesWith = (app: App, hasText: string) =>
  app.getByRole('article').filter({ hasText });

export async function sendText(app: App, text: string) {
  await field(app, 'Message').fill(text);
  await button(app, 'Send').click();
}
