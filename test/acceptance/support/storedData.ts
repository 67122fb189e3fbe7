import type { Page } from '@playwright/test';

/** Returns every key and value in the app's persistent storage as one string. */
export const readStoredData = (page: Page) =>
  page.evaluate(async () => {
    const { storage } = window.client.device;
    return JSON.stringify(await storage.getMany([...(await storage.keys())]));
  });
