import { Housekeeping } from '@turnout/server/src/housekeeping/housekeeping';
import { afterAll, expect, it } from 'vitest';
import { createOrg, signIn } from '../../support/api';
import { outcomeOf } from '../../support/refusals';
import { startServer } from '../../support/server';

const server = await startServer();
afterAll(server.stop);
const { query } = server.database;

const runHousekeeping = () => server.app.get(Housekeeping).run();

it('deletes codes one day after they expire', async () => {
  await signIn(server);
  await query("update codes set expires_at = now() - interval '25 hours'");
  await signIn(server);

  await runHousekeeping();

  expect(await query('select from codes')).toHaveLength(1);
});

it('deletes attempt counters whose window has ended', async () => {
  await signIn(server);
  await query("update attempts set resets_at = now() - interval '1 second'");

  await runHousekeeping();

  expect(await query('select from attempts')).toEqual([]);
});

it('signs out only the devices unused for 180 days', async () => {
  const [unused, active] = [await signIn(server), await signIn(server)];
  await query(
    "update sign_ins set last_seen_at = now() - interval '181 days' where id = $1",
    [unused.deviceId],
  );

  await runHousekeeping();

  expect(outcomeOf(await unused.attempt('getMe'))).toBe('signed_out');
  expect(outcomeOf(await active.attempt('getMe'))).toBe('ok');
});

it('deletes invites 90 days after they expire', async () => {
  const { admin } = await createOrg(server, { members: 1 });
  await query("update invites set expires_at = now() - interval '91 days'");
  const { code } = await admin.call('createInvite', {
    body: { role: 'member' },
  });

  await runHousekeeping();

  expect(await query('select code from invites')).toEqual([{ code }]);
});
