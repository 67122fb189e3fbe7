import { afterAll, expect, it } from 'vitest';
import { createOrg, signIn } from '../../support/api';
import { openDirect, send } from '../../support/comms';
import { startServer } from '../../support/server';

const logLines: string[] = [];
const server = await startServer(
  { LOG_LEVEL: 'debug' },
  { onLog: line => logLines.push(line) },
);
afterAll(server.stop);
const { admin, members } = await createOrg(server, { members: 1 });
const [member] = members;

/** Runs `request` while every write to `table` fails, and returns the resulting log output. */
async function captureFailureLog(
  table: string,
  request: () => Promise<unknown>,
) {
  const startIndex = logLines.length;
  await server.database.query(
    `alter table ${table} add constraint always_fails check (false) not valid`,
  );
  await expect(request()).rejects.toThrow('internal_error');
  await server.database.query(
    `alter table ${table} drop constraint always_fails`,
  );

  const output = logLines.slice(startIndex).join('');
  expect(output).toContain('always_fails');
  return output;
}

it('logs a failed request as JSON with its route and SQLSTATE', async () => {
  const output = await captureFailureLog('users', () =>
    member.call('updateMe', { body: { callsign: 'E-12' } }),
  );

  expect(JSON.parse(output)).toMatchObject({
    level: 'error',
    route: '/me',
    err: { cause: { code: '23514' } },
  });
});

it('omits message text, even if it resembles a stack frame', async () => {
  const direct = await openDirect(admin, member);

  const output = await captureFailureLog('messages', () =>
    send(member, direct, 'Suspect\n    at Mill Road'),
  );

  expect(output).not.toMatch(/Suspect|Mill Road/);
});

it('omits positions', async () => {
  await member.call('setDuty', { body: { onDuty: true, sharing: true } });
  const body = {
    lat: 41.8781,
    lng: -87.6298,
    accuracyM: 5,
    recordedAt: new Date().toISOString(),
  };

  const output = await captureFailureLog('duties', () =>
    member.call('reportFix', { body }),
  );

  expect(output).not.toMatch(/41\.8781|87\.6298/);
});

it('omits an invite code in the request path', async () => {
  const { code } = await admin.call('createInvite', {
    body: { role: 'member' },
  });

  const output = await captureFailureLog('invites', () =>
    admin.call('revokeInvite', { params: { code } }),
  );

  expect(output).not.toContain(code);
});

it('omits the identifier and code of a sign-in', async () => {
  const identifier = 'informant@example.org';

  const output = await captureFailureLog('users', () =>
    signIn(server, { identifier }),
  );

  expect(output).not.toContain(identifier);
  expect(output).not.toContain(server.inbox.letters.at(-1).code);
});

it('omits tokens', async () => {
  const { accessToken, refreshToken } = member;

  await captureFailureLog('sign_ins', () =>
    member.call('refresh', { body: { refreshToken } }),
  );

  expect(logLines.join('')).not.toContain(accessToken);
  expect(logLines.join('')).not.toContain(refreshToken);
});
