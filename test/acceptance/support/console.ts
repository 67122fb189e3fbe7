import type { BrowserContext } from '@playwright/test';
import { sitePaths } from '@turnout/dev/src/site/paths';

// Chromium logs every request that is refused or cut, however well the app handles it.
const failedRequest =
  /^Failed to load resource|^WebSocket connection to .* failed/;
const serverFault = /status of 500/;

/** Adds to `errors` whatever the context's pages throw, or log as an error. */
export function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', thrown =>
    errors.push(thrown.error().stack || String(thrown.error())),
  );
  context.on('console', message => {
    const text = `${message.text()} (${message.location().url})`;
    const expected =
      failedRequest.test(text) &&
      text.includes(sitePaths.link) &&
      !serverFault.test(text);
    if (message.type() === 'error' && !expected) {
      errors.push(text);
    }
  });
}
