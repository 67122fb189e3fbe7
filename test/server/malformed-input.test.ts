import {
  ErrorReply,
  routes,
  type Route,
  type RouteName,
} from '@turnout/contract';
import { isPlainObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { pathOf, type Parts } from '../support/api';
import { upload } from '../support/comms';
import { startServer } from '../support/server';
import { createFixture } from './access/fixture';
import { prepareRequest } from './access/requests';

const server = await startServer({ REQUESTS_PER_MINUTE: '1000000' });
afterAll(server.stop);
const fixture = await createFixture(server);
const { admin, staffGroup, secondMember } = fixture;

/** Set FUZZ_RUNS and FUZZ_SEED for a wider search. */
const runsPerField = Number(process.env.FUZZ_RUNS ?? 5);
const seed = Number(process.env.FUZZ_SEED ?? 8);

const routeEntries = Object.entries(routes) as [RouteName, Route][];

const buildNestedJson = (depth: number) =>
  '['.repeat(depth) + ']'.repeat(depth);

const malformedString = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    'a\0b',
    '\ud800',
    'a\udfff',
    "'; drop table users; --",
    '%',
    '../..',
    '__proto__',
    'x'.repeat(5000),
  ),
  fc.string({ unit: 'binary' }),
);

const malformedValue = fc.oneof(
  { weight: 2, arbitrary: malformedString },
  fc.constantFrom(
    0,
    -1,
    0.5,
    2 ** 31,
    2 ** 53 - 1,
    2 ** 63,
    1e308,
    -1e308,
    5e-324,
  ),
  fc.constantFrom<unknown>(
    null,
    undefined,
    true,
    [],
    [null],
    {},
    { toString: 1 },
    JSON.parse(buildNestedJson(500)),
  ),
  fc.constantFrom<unknown>(
    '00000000-0000-0000-0000-000000000000',
    ['ffffffff-ffff-ffff-ffff-ffffffffffff'],
    '0000-01-01T00:00:00Z',
    '1970-01-01T00:00:00+23:59',
    '9998-12-31T23:59:59.999999999-23:59',
    '2027-02-30T00:00:00Z',
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

const unparsableBodies: [contentType: string, body: BodyInit][] = [
  ['application/json', '{"name":'],
  ['application/json', '{"__proto__":{"role":"admin"}}'],
  ['application/json', '['.repeat(50_000)],
  ['application/json', new Uint8Array([0xff, 0xfe, 0])],
  ['application/xml', '<name/>'],
];

const listPaths = (value: unknown, path: string[]): string[][] => [
  path,
  ...Object.entries(isPlainObject(value) ? value : {}).flatMap(([key, child]) =>
    listPaths(child, [...path, key]),
  ),
];

/** Lists the path of the body and of each field in the route's schemas or in `request`. */
function listFieldPaths(route: Route, request: Parts) {
  return (['params', 'query', 'body'] as const)
    .filter(part => route[part])
    .flatMap(part => {
      const paths = listPaths({ ...route[part].shape, ...request[part] }, [
        part,
      ]);
      return part === 'body' ? paths : paths.slice(1);
    });
}

function replaceField(validRequest: Parts, path: string[], value: unknown) {
  const request = structuredClone(validRequest);
  if (request.body) {
    // The server answers a repeated clientId without reading the other fields.
    set(request, 'body.clientId', randomUUID());
  }
  const needsSerializing = path[0] !== 'body' && typeof value !== 'string';
  return set(request, path, needsSerializing ? JSON.stringify(value) : value);
}

/** Asserts either a success that matches the route's schema, or a 4xx in the error shape. */
function expectValidResponse(route: Route, { status, body }) {
  expect(status).toBeLessThan(500);
  const schema = status >= 400 ? ErrorReply.strict() : route.reply;
  expect(schema?.safeParse(body).error).toBeUndefined();
}

async function fuzzFields(
  name: RouteName,
  prepareValidRequest: () => Promise<Parts>,
) {
  const route: Route = routes[name];
  const validRequest = await prepareValidRequest();
  const paths = listFieldPaths(route, validRequest);

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...paths),
      malformedValue,
      async (path, value) => {
        const response = await admin.attempt(
          name,
          replaceField(validRequest, path, value),
        );
        if (response.status === 429) {
          // Reset the attempt limits, so that later values reach the handler.
          await server.database.query('delete from attempts');
        }
        expectValidResponse(route, response);
      },
    ),
    { seed, numRuns: runsPerField * paths.length, unbiased: true },
  );
}

async function sendRawRequest(name: RouteName, init: RequestInit) {
  const route: Route = routes[name];
  const path = pathOf(
    route,
    route.params ? await prepareRequest(name, fixture, admin) : {},
  );
  const response = await admin.fetch(path, { method: route.method, ...init });
  return { status: response.status, body: await response.json() };
}

describe('a malformed field causes no server error', () => {
  it.each(
    routeEntries.filter(
      ([, route]) => route.params ?? route.query ?? route.body,
    ),
  )('%s', name => fuzzFields(name, () => prepareRequest(name, fixture, admin)));

  it.each(['text', 'alert', 'file', 'photo'])('sendMessage of kind %s', kind =>
    fuzzFields('sendMessage', async () => ({
      body: {
        conversationId: staffGroup.id,
        kind,
        text: 'Side C',
        attachment: ['file', 'photo'].includes(kind)
          ? await upload(admin, 'bytes', 'scene.png', 'image/png')
          : undefined,
      },
    })),
  );

  it.each([
    { type: 'direct', memberIds: [secondMember.userId] },
    { type: 'broadcast', agencyIds: [] },
  ])('openConversation of type $type', body =>
    fuzzFields('openConversation', async () => ({ body })),
  );

  it('uploadMedia', () =>
    fc.assert(
      fc.asyncProperty(
        fc.option(malformedString, { freq: 2 }),
        malformedString,
        malformedString,
        async (name, fileName, type) => {
          const body = new FormData();
          if (name !== null) {
            body.append('name', name);
          }
          body.append('file', new Blob(['bytes'], { type }), fileName);

          expectValidResponse(
            routes.uploadMedia,
            await admin.attempt('uploadMedia', { body }),
          );
        },
      ),
      { seed, numRuns: runsPerField * 3 },
    ));
});

describe('an unparsable body is a client error', () => {
  it.each(routeEntries.filter(([, route]) => route.method !== 'GET'))(
    '%s',
    async (name, route) => {
      for (const [contentType, body] of unparsableBodies) {
        const response = await sendRawRequest(name, {
          headers: { 'content-type': contentType },
          body,
        });

        expect([400, 415]).toContain(response.status);
        expectValidResponse(route, response);
      }
    },
  );
});

describe('a deeply nested body is a client error', () => {
  it.each(routeEntries.filter(([, route]) => route.body))('%s', async name => {
    const response = await sendRawRequest(name, {
      headers: { 'content-type': 'application/json' },
      body: buildNestedJson(50_000),
    });

    expect(response).toMatchObject({
      status: 400,
      body: { reason: 'invalid_request' },
    });
  });
});

it.each([
  ['authorization', 'Bearer ..\xff', 401],
  ['x-org-id', "' or 1=1 \xff", 403],
  ['x-forwarded-for', 'unknown, \xff', 200],
])('answers a malformed %s header', async (header, value, expectedStatus) => {
  const { status } = await sendRawRequest('getOrg', {
    headers: { [header]: value },
  });

  expect(status).toBe(expectedStatus);
});
