import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createOrg } from '../support/api';
import { spawnServer } from '../support/server-process';
import { buildWorkspace } from '../support/workspace';
import { expect, signInOnScreen, test } from './support';
import { collectErrors } from './support/console';
import { getMap } from './support/map';
import { startTileServer } from './support/tileServer';

// The dev site draws its own street map, so these tests use the release build.
let webDir;

test.beforeAll(async () => {
  webDir = await mkdtemp(join(tmpdir(), 'turnout-web-'));
  await buildWorkspace('web', '--outDir', webDir);
});
test.afterAll(() => rm(webDir, { recursive: true }));
test.beforeEach(({ context, pageErrors }) =>
  collectErrors(context, pageErrors),
);
test.use({ viewport: { width: 390, height: 844 } });

const startServer = (env = {}) => spawnServer({ ...env, WEB_DIR: webDir });

async function openMapAtPin(page, server, { identifier }) {
  await page.goto(`${server.url}/map?lat=41.8781&lng=-87.6298`);
  await signInOnScreen(page, server.inbox, identifier);
  return getMap(page);
}

test.describe('with MAP_TILE_URL', () => {
  let tileServer;
  let server;
  test.beforeAll(async () => {
    tileServer = await startTileServer();
    server = await startServer({
      MAP_TILE_URL: tileServer.urlTemplate,
      MAP_ATTRIBUTION: '© <County> GIS',
    });
  });
  test.afterAll(() => Promise.all([server.stop(), tileServer.stop()]));

  test('the map draws the tile under its centre, with the credit as plain text', async ({
    page,
  }) => {
    const { admin } = await createOrg(server);
    const map = await openMapAtPin(page, server, admin);
    await expect(
      map.locator('img[src$="/15/8407/12178.png"]'),
    ).toHaveJSProperty('naturalWidth', 256);
    await expect(map.getByText('© <County> GIS')).toBeVisible();
    await expect(map).not.toContainText('MAP_TILE_URL');
  });

  test('tiles that fail to load give way to the grid and a notice', async ({
    page,
  }) => {
    await page.route(/\/\d+\/\d+\/\d+\.png$/, route =>
      route.fulfill({ body: 'not an image' }),
    );
    const { admin } = await createOrg(server);
    const map = await openMapAtPin(page, server, admin);
    await expect(map.getByText('The street map did not load.')).toBeVisible();
    await expect(map.locator('canvas.leaflet-tile').last()).toBeVisible();
  });
});

test.describe('without MAP_TILE_URL', () => {
  let server;
  test.beforeAll(async () => {
    server = await startServer();
  });
  test.afterAll(() => server.stop());

  test('a member sees a grid and a scale, and no hint', async ({ page }) => {
    const { members } = await createOrg(server, { members: 1 });
    const map = await openMapAtPin(page, server, members[0]);
    await expect(map.locator('canvas.leaflet-tile').last()).toBeVisible();
    await expect(map.getByText(/^\d+ ft$/)).toBeVisible();
    await expect(map).not.toContainText('MAP_TILE_URL');
  });

  test('an admin is told what to set', async ({ page }) => {
    const { admin } = await createOrg(server);
    const map = await openMapAtPin(page, server, admin);
    await expect(map.getByText('Set MAP_TILE_URL on the server')).toBeVisible();
  });
});
