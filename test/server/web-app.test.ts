import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { apiOf } from '../support/api';
import { startServer } from '../support/server';

const indexHtml = '<!doctype html><title>Turnout</title>';
const tempDirectory = await mkdtemp(join(tmpdir(), 'turnout-web-'));
await mkdir(join(tempDirectory, 'dist/assets'), { recursive: true });
await writeFile(join(tempDirectory, 'dist/index.html'), indexHtml);
await writeFile(
  join(tempDirectory, 'dist/assets/app-1a2b.js'),
  'start();'.repeat(200),
);
await writeFile(join(tempDirectory, 'dist/.env'), 'secret');
await writeFile(join(tempDirectory, 'outside.txt'), 'secret');

const server = await startServer({
  WEB_DIR: join(tempDirectory, 'dist'),
  MAP_TILE_URL: 'https://{s}.tiles.example.org/{z}/{x}/{y}.png?key=abc',
});
afterAll(server.stop);
afterAll(() => rm(tempDirectory, { recursive: true }));

const anonymous = apiOf(server);
const fetchPage = (path: string) =>
  anonymous.fetch(path, { headers: { accept: 'text/html,*/*;q=0.8' } });

it.each(['/', '/map?lat=41.8', '/comms/42', '/join/ACDEFG', '/members'])(
  'serves index.html to a browser at %s',
  async path => {
    const response = await fetchPage(path);

    expect(await response.text()).toBe(indexHtml);
    expect(response.headers.get('cache-control')).toBe('no-cache');
  },
);

it('allows only its own origin and the tile server in the content security policy', async () => {
  const { headers } = await fetchPage('/join/ACDEFG');

  expect(headers.get('content-security-policy')?.split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "img-src 'self' blob: data: https://*.tiles.example.org",
      `connect-src 'self' blob: ws://127.0.0.1:${server.port}`,
      "frame-ancestors 'none'",
    ]),
  );
});

it('keeps an invite path out of the Referer header', async () => {
  const { headers } = await fetchPage('/join/ACDEFG');

  expect(headers.get('referrer-policy')).toBe('strict-origin');
});

it('serves a hashed asset compressed and immutable', async () => {
  const { headers } = await anonymous.fetch('/assets/app-1a2b.js', {
    headers: { 'accept-encoding': 'br' },
  });

  expect(headers.get('content-encoding')).toBe('br');
  expect(headers.get('cache-control')).toContain('immutable');
});

it('serves /health as JSON to a browser', async () => {
  expect(await (await fetchPage('/health')).json()).toEqual({ status: 'ok' });
});

it.each([
  '/no/such/route',
  '/assets/gone.js',
  '/assets/',
  '/.env',
  '/..%2foutside.txt',
  '/a%00b',
  `/${'x'.repeat(5000)}`,
])('answers the missing or forbidden path $0 with a JSON error', async path => {
  const response = await anonymous.fetch(path);

  expect([400, 403, 404]).toContain(response.status);
  expect(await response.json()).toHaveProperty('reason');
});
