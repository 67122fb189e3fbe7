import type { Page } from '@playwright/test';

/** Options for `openPhone` that give the desk layout. */
export const deskViewport = { width: 1440, height: 900 };

export const getSidebarLink = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('link', { name });

/** A row of the conversation list, by the start of its title. */
export const getConversationRow = (page: Page, name: string) =>
  page.getByRole('region', { name: 'Comms' }).getByRole('button', { name });

/** A tile of the alert bar that contains `text`. */
export const getAlertTile = (page: Page, text: string) =>
  page
    .getByRole('region', { name: 'Open alerts' })
    .getByRole('button')
    .filter({ hasText: text });
