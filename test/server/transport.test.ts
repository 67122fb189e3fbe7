import { routes } from '@turnout/contract';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { apiOf, createOrg } from '../support/api';
import type { Env } from '../support/deployment';
import { refused } from '../support/refusals';
import { startServer } from '../support/server';
import { connect, openSocket } from '../support/socket';

const server = await startServer({}, { tls: true });
afterAll(server.stop);
const anonymous = apiOf(server);
const { admin } = await createOrg(server);
const getPlaintextEndpoint = ({ port }: { port: number }) => ({
  url: `http://127.0.0.1:${port}`,
});

async function startSecondInstance(env: Env) {
  const instance = await startServer(env, { beside: server });
  onTestFinished(instance.stop);
  return instance;
}

describe('encryption', () => {
  it('serves the socket over TLS', async () => {
    const socket = await connect(server, admin);

    expect(socket.kinds()).toContain('snapshot');
  });

  it('rejects plaintext HTTP when it has a certificate', async () => {
    await expect(
      apiOf(getPlaintextEndpoint(server)).fetch('/health'),
    ).rejects.toThrow();
  });

  it('rejects plaintext connections from outside TRUST_PROXY', async () => {
    const endpoint = getPlaintextEndpoint(
      await startSecondInstance({
        TLS_CERT_FILE: '',
        TLS_KEY_FILE: '',
        TRUST_PROXY: '192.0.2.10',
      }),
    );

    await expect(apiOf(endpoint).fetch('/health')).rejects.toThrow();
    await expect(openSocket(endpoint)).rejects.toThrow();
  });
});

describe('a response', () => {
  it.each(['/me', '/no/such/route', '/%zz'])(
    'to %s has the security headers',
    async path => {
      const { headers } = await admin.fetch(path);

      expect(Object.fromEntries(headers)).toMatchObject({
        'strict-transport-security': 'max-age=31536000',
        'x-content-type-options': 'nosniff',
        'cache-control': 'no-store',
        'content-type': 'application/json; charset=utf-8',
      });
    },
  );

  it('has under 400 bytes of headers', async () => {
    const { headers } = await admin.fetch('/me');

    expect([...headers].join().length).toBeLessThan(400);
  });

  it.each(['br', 'gzip'])(
    'is compressed with %s only above the size threshold',
    async encoding => {
      const getContentEncoding = async (path: string) =>
        (
          await anonymous.fetch(path, {
            headers: { 'accept-encoding': encoding },
          })
        ).headers.get('content-encoding');

      expect(await getContentEncoding('/openapi.json')).toBe(encoding);
      expect(await getContentEncoding('/health')).toBeNull();
    },
  );
});

describe('a request', () => {
  it('of over 128 KB is refused', async () => {
    expect(
      await admin.attempt('createOrg', {
        body: { name: 'x'.repeat(128 * 1024) },
      }),
    ).toMatchObject(refused(413, 'request_too_large'));
  });

  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'without a body may have the content type %s',
    async type => {
      const { status } = await admin.fetch('/me/phone', {
        method: 'DELETE',
        headers: { 'content-type': type },
      });

      expect(status).toBe(200);
    },
  );
});

it.each(['GET', 'HEAD'])(
  'answers %s /health without authentication',
  async method => {
    expect((await anonymous.fetch('/health', { method })).status).toBe(200);
  },
);

it('describes every route in OpenAPI', async () => {
  const { paths } = await (await anonymous.fetch('/openapi.json')).json();
  const operations = Object.values<object>(paths).flatMap(Object.values);

  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(routes).sort(),
  );
});

it("describes a route's authentication, parameters and body in OpenAPI", async () => {
  const { paths } = await (await anonymous.fetch('/openapi.json')).json();

  expect(paths['/members/{userId}'].patch).toMatchObject({
    security: [{ bearer: [] }],
    parameters: [
      { name: 'userId', in: 'path', required: true },
      { name: 'X-Org-Id' },
    ],
    requestBody: {
      content: {
        'application/json': {
          schema: {
            properties: { role: { enum: ['admin', 'member', 'guest'] } },
          },
        },
      },
    },
  });
});

describe('app association files', () => {
  const androidPath = '/.well-known/assetlinks.json';
  const iosPath = '/.well-known/apple-app-site-association';

  it('lists the configured Android app', async () => {
    const instance = await startSecondInstance({
      ANDROID_APP_ID: 'org.example.turnout',
      ANDROID_CERT_SHA256: 'ab'.repeat(32),
    });

    const response = await apiOf(instance).fetch(androidPath);

    expect(await response.json()).toMatchObject([
      {
        target: {
          package_name: 'org.example.turnout',
          sha256_cert_fingerprints: [`${'AB:'.repeat(31)}AB`],
        },
      },
    ]);
  });

  it('lists the configured iOS app', async () => {
    const instance = await startSecondInstance({
      IOS_APP_ID: 'ABCDE12345.org.example.turnout',
    });

    const response = await apiOf(instance).fetch(iosPath);

    expect(await response.json()).toEqual({
      applinks: {
        details: [
          {
            appIDs: ['ABCDE12345.org.example.turnout'],
            components: [{ '/': '/join/*' }],
          },
        ],
      },
    });
  });

  it.each([androidPath, iosPath])(
    'answers %s with 404 when no app is configured',
    async path => {
      expect((await anonymous.fetch(path)).status).toBe(404);
    },
  );
});
