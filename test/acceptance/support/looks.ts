import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { join } from 'node:path';

const settleMs = 500;

export async function expectAccessible(page: Page) {
  // Text that is still fading in has too little contrast.
  await expect
    .poll(async () => {
      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
        );
    })
    .toEqual([]);
}

/** Saves NAME-WIDTH-light.png and NAME-WIDTH-dark.png for each width, in SHOTS_DIR if that is set. */
export async function shoot(page: Page, name: string, widths = [360, 1440]) {
  const folder = process.env.SHOTS_DIR ?? test.info().outputDir;
  const viewport = page.viewportSize()!;
  for (const width of widths) {
    await page.setViewportSize({ width, height: width < 600 ? 740 : 900 });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(settleMs);
      await page.screenshot({
        path: join(folder, `${name}-${width}-${colorScheme}.png`),
      });
    }
  }
  await page.setViewportSize(viewport);
}
