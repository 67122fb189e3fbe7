import { chunk, countBy, range } from 'es-toolkit';
import { afterAll, expect, it } from 'vitest';
import { apiOf, createOrg, newAddress, signIn, type Api } from '../support/api';
import { outcomeOf, refused } from '../support/refusals';
import { startServer } from '../support/server';

const server = await startServer();
const strict = await startServer(
  { SIGN_INS_PER_ADDRESS: '3', REQUESTS_PER_MINUTE: '30' },
  { beside: server },
);
afterAll(server.stop);
afterAll(strict.stop);

/** The status of a request as the proxy would pass it on from this client address. */
async function postFrom(address: string, api: Api, path: string, body: object) {
  const { status } = await api.fetch(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
    body: JSON.stringify(body),
  });
  return status;
}

const askFrom = (address: string, identifier = newAddress()) =>
  postFrom(address, apiOf(strict), '/auth/code', { identifier });

const tenMinutesPass = () =>
  server.database.query(
    "update attempts set resets_at = resets_at - interval '10 minutes'",
  );

it('sends one person five unused codes in ten minutes and twenty in a day, on all instances', async () => {
  const identifier = newAddress();
  const ask = () =>
    apiOf(server).attempt('requestCode', { body: { identifier } });

  for (const round of range(4)) {
    const answers = await Promise.all(range(7).map(ask));
    expect(countBy(answers, outcomeOf), `round ${round}`).toEqual({
      ok: 5,
      rate_limited: 2,
    });
    expect(await askFrom('192.0.2.1', identifier.toUpperCase())).toBe(429);
    await tenMinutesPass();
  }

  const { body, headers } = await ask();
  expect(body.message).toBe(
    'Too many codes were asked for. Try again in 24 hours.',
  );
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(80_000);
});

it.each([
  [
    'an IPv4 address',
    [
      '192.0.2.7',
      '::ffff:192.0.2.7',
      '192.0.2.7:50123',
      '198.51.100.9, 192.0.2.7',
    ],
    '192.0.2.8',
  ],
  [
    'an IPv6 network',
    ['2001:db8::1', '2001:db8::2', '[2001:db8::3]:443', '2001:db8::ffff:4'],
    '2001:db8:0:1::1',
  ],
])(
  'counts codes against %s, whatever a client claims',
  async (_, spellings, neighbour) => {
    const statuses = [];
    for (const address of [...spellings, neighbour]) {
      statuses.push(await askFrom(address));
    }
    expect(statuses).toEqual([204, 204, 204, 429, 204]);
  },
);

it('stops someone who guesses invite codes, even when they then guess right', async () => {
  const { admin } = await createOrg(server);
  const { code } = await admin.call('createInvite', {
    body: { role: 'member' },
  });
  const guesser = await signIn(server);

  const guesses = await Promise.all(
    range(16).map(n =>
      guesser.attempt(n % 2 ? 'previewInvite' : 'acceptInvite', {
        body: { code: `0000${n}` },
      }),
    ),
  );
  expect(countBy(guesses, outcomeOf)).toEqual({
    invite_unknown: 10,
    rate_limited: 6,
  });
  expect(
    await guesser.attempt('acceptInvite', { body: { code } }),
  ).toMatchObject(refused(429, 'rate_limited'));

  await tenMinutesPass();
  expect(
    (await guesser.attempt('acceptInvite', { body: { code } })).status,
  ).toBe(200);
});

it('stops a network that guesses invite codes with one new account after another', async () => {
  const statuses = [];
  for (const n of range(4)) {
    const guesser = apiOf(strict, await signIn(server));
    statuses.push(
      await postFrom('203.0.113.5', guesser, '/invites/accept', {
        code: `00000${n}`,
      }),
    );
  }
  expect(statuses).toEqual([404, 404, 404, 429]);
});

it('limits ordinary requests for each device, not for its neighbours', async () => {
  const [busy, quiet] = [
    apiOf(strict, await signIn(server)),
    apiOf(strict, await signIn(server)),
  ];
  const answers = await Promise.all(range(32).map(() => busy.attempt('getMe')));

  expect(countBy(answers, outcomeOf)).toEqual({ ok: 30, rate_limited: 2 });
  expect((await quiet.attempt('getMe')).status).toBe(200);
});

it('lets 300 people behind one router sign in and join at once', async () => {
  const { admin } = await createOrg(server);
  const { code } = await admin.call('createInvite', {
    body: { role: 'member', maxUses: 300 },
  });

  for (const wave of chunk(range(300), 100)) {
    await Promise.all(
      wave.map(async () =>
        (await signIn(server)).call('acceptInvite', { body: { code } }),
      ),
    );
  }

  expect((await admin.call('listMembers')).members).toHaveLength(301);
}, 180_000);
