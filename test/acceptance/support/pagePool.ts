import type { Browser, Page } from '@playwright/test';
import { installCamera } from './camera';

/** Not `close` or `crash`, on which Playwright has listeners of its own. */
const observedEvents = [
  'console',
  'dialog',
  'request',
  'response',
  'weberror',
  'websocket',
];

/** Playwright cannot uninstall `page.clock`. */
const hasFakeClock = (page: Page) =>
  page.evaluate(() => !String(setTimeout).includes('[native code]'));

/**
 * Pages that a worker's tests reuse, each in a browser context of its own.
 * A reused renderer keeps the app's compiled code, which halves the cost of a page load.
 */
export class PagePool {
  private readonly idlePages: Page[] = [];

  constructor(
    private readonly browser: Browser,
    private readonly origin: string,
  ) {}

  /** Returns a blank page with empty storage and history. */
  async acquirePage() {
    return this.idlePages.pop() ?? this.createPage();
  }

  /** Resets tabs, listeners, routes, storage and history. A test undoes any other change to the context itself. */
  async releasePage(page: Page) {
    const context = page.context();
    if (page.isClosed() || (await hasFakeClock(page))) {
      await context.close();
      return;
    }
    for (const target of [page, context]) {
      observedEvents.forEach(event => target.removeAllListeners(event));
      await target.unrouteAll({ behavior: 'ignoreErrors' });
    }
    const otherTabs = context.pages().filter(tab => tab !== page);
    await Promise.all(otherTabs.map(tab => tab.close()));
    await page.goto('about:blank');
    await page.mouse.move(-1, -1);

    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.resetNavigationHistory');
    await devtools.send('Storage.clearDataForOrigin', {
      origin: this.origin,
      storageTypes: 'all',
    });
    await devtools.detach();
    this.idlePages.push(page);
  }

  private async createPage() {
    const context = await this.browser.newContext({
      baseURL: this.origin,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await installCamera(context);
    if (!process.env.SHOTS_DIR) {
      await context.addInitScript('window.omitStreets = true');
    }
    return context.newPage();
  }
}
