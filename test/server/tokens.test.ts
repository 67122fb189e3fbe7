import { range, uniq } from 'es-toolkit';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { apiOf, createOrg, signIn } from '../support/api';
import { lockOrganization } from '../support/locks';
import { outcomeOf, refused } from '../support/refusals';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);
const nobody = apiOf(server);

const tryRefresh = (refreshToken: string) =>
  nobody.attempt('refresh', { body: { refreshToken } });
const refresh = ({ refreshToken }: { refreshToken: string }) =>
  nobody.call('refresh', { body: { refreshToken } });

describe('an access token', () => {
  it('is refused when missing, unsigned, or sealed for another sign-in', async () => {
    const [ann, bob] = [await signIn(server), await signIn(server)];
    const [header, claims] = ann.accessToken.split('.');
    const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');

    for (const accessToken of [
      undefined,
      `${unsigned}.${claims}.`,
      `${header}.${claims}.${bob.accessToken.split('.')[2]}`,
      ann.refreshToken,
    ]) {
      expect(
        await apiOf(server, { accessToken }).attempt('getMe'),
      ).toMatchObject(refused(401, 'token_invalid'));
    }
  });

  it('expires, and a refresh replaces it', async () => {
    const brief = await startServer(
      { ACCESS_TOKEN_SECONDS: '1' },
      { beside: server },
    );
    onTestFinished(brief.stop);
    const ann = await signIn(brief);

    await expect
      .poll(async () => outcomeOf(await ann.attempt('getMe')), {
        interval: 200,
      })
      .toBe('token_expired');
    expect(
      (await apiOf(server, await refresh(ann)).call('getMe')).user.id,
    ).toBe(ann.userId);
  });
});

describe('a refresh token', () => {
  it('gives the same successor until that is used, and is refused after', async () => {
    const ann = await signIn(server);
    const repeats = await Promise.all(range(10).map(() => refresh(ann)));
    const successors = uniq(repeats.map(({ refreshToken }) => refreshToken));
    expect(successors).toHaveLength(1);
    expect(successors).not.toContain(ann.refreshToken);

    const third = await refresh(repeats[0]!);
    expect(await tryRefresh(ann.refreshToken)).toMatchObject(
      refused(401, 'token_invalid'),
    );
    expect((await tryRefresh(third.refreshToken)).status).toBe(200);
  });

  it('cannot be moved to a later generation', async () => {
    const { refreshToken } = await signIn(server);

    expect(await tryRefresh(refreshToken.replace('.1.', '.2.'))).toMatchObject(
      refused(401, 'token_invalid'),
    );
  });

  it('still works when the database is put back to an earlier state', async () => {
    const ann = await signIn(server);
    const latest = await refresh(await refresh(await refresh(ann)));
    await server.database.query(
      'update sign_ins set generation = 0 where id = $1',
      [ann.deviceId],
    );

    expect((await tryRefresh(latest.refreshToken)).status).toBe(200);
  });
});

describe('signing out', () => {
  it('ends both tokens and the duty at once, and can be repeated', async () => {
    const { admin, members } = await createOrg(server, { members: 1 });
    const ann = members[0]!;
    await ann.call('setDuty', { body: { onDuty: true, sharing: true } });

    const body = { refreshToken: ann.refreshToken };
    await nobody.call('signOut', { body });
    await nobody.call('signOut', { body });

    expect(await ann.attempt('getMe')).toMatchObject(
      refused(401, 'signed_out'),
    );
    expect(await tryRefresh(ann.refreshToken)).toMatchObject(
      refused(401, 'signed_out'),
    );
    expect(await admin.call('listUnits')).toEqual({ units: [] });
  });

  it('rejects an in-flight request to start duty', async () => {
    const { org, admin } = await createOrg(server);
    const lock = await lockOrganization(server.database, org.id);
    const response = admin.attempt('setDuty', {
      body: { onDuty: true, sharing: true },
    });
    await lock.waitForBlockedQuery();

    await nobody.call('signOut', {
      body: { refreshToken: admin.refreshToken },
    });
    await lock.release();

    expect(await response).toMatchObject(refused(401, 'signed_out'));
  });

  it('works from another device, whose own duty goes on', async () => {
    const { admin: phone } = await createOrg(server);
    const tablet = await signIn(server, {
      identifier: phone.identifier,
      deviceName: 'Station tablet',
    });
    await phone.call('setDuty', { body: { onDuty: true, sharing: true } });
    expect((await phone.call('listDevices')).devices).toMatchObject([
      { id: phone.deviceId, current: true },
      { id: tablet.deviceId, current: false, name: 'Station tablet' },
    ]);

    await phone.call('signOutDevice', { params: { id: tablet.deviceId } });

    expect(await tablet.attempt('getMe')).toMatchObject(
      refused(401, 'signed_out'),
    );
    expect((await phone.call('listUnits')).units).toHaveLength(1);
  });

  it("cannot be done to someone else's device", async () => {
    const [ann, bob] = [await signIn(server), await signIn(server)];

    expect(
      await ann.attempt('signOutDevice', { params: { id: bob.deviceId } }),
    ).toMatchObject(refused(404, 'not_found'));
    expect((await bob.attempt('getMe')).status).toBe(200);
  });
});
