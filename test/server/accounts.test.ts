import { afterAll, describe, expect, it } from 'vitest';
import { apiOf, createOrg, join, signIn } from '../support/api';
import { outcomeOf, refused } from '../support/refusals';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

describe('a profile', () => {
  it('can be filled in before joining anything', async () => {
    const ann = await signIn(server);
    const { user } = await ann.call('updateMe', {
      body: { displayName: ' Ann   O’Neil ', callsign: 'E-12', agencyId: null },
    });

    expect(user).toMatchObject({ displayName: 'Ann O’Neil', callsign: 'E-12' });
  });

  it('takes a callsign of twelve characters, counted as code points', async () => {
    const ann = await signIn(server);
    const save = (callsign: string) =>
      ann.attempt('updateMe', { body: { callsign } });

    expect((await save('🚒'.repeat(12))).status).toBe(200);
    expect((await save('x'.repeat(13))).body).toEqual({
      reason: 'too_long',
      message: 'callsign: Must be at most 12 characters.',
    });
  });
});

describe('the number for missed alerts', () => {
  it('counts once its code is typed in, and can be removed', async () => {
    const ann = await signIn(server);
    await ann.call('requestPhoneCode', { body: { phone: '(312) 555-0150' } });
    const body = {
      phone: '312.555.0150',
      code: await server.inbox.takeCode('+13125550150'),
    };
    expect((await ann.call('getMe')).user.alertPhone).toBeNull();

    expect((await ann.call('setPhone', { body })).user.alertPhone).toBe(
      '+13125550150',
    );
    expect((await ann.call('removePhone')).user.alertPhone).toBeNull();
  });

  it('has a code that works for no other number, account or purpose', async () => {
    const [ann, bob] = [await signIn(server), await signIn(server)];
    const phone = '+13125550151';
    await ann.call('requestPhoneCode', { body: { phone } });
    const code = await server.inbox.takeCode(phone);

    for (const answer of [
      await ann.attempt('setPhone', { body: { phone: '+13125550152', code } }),
      await bob.attempt('setPhone', { body: { phone, code } }),
      await apiOf(server).attempt('verifyCode', {
        body: { identifier: phone, code },
      }),
    ]) {
      expect(outcomeOf(answer)).toBe('code_wrong');
    }
  });
});

describe('deleting an account', () => {
  it('ends its memberships, duty and sign-ins, and frees its address', async () => {
    const { admin, members } = await createOrg(server, { members: 1 });
    const ann = members[0]!;
    const { identifier } = ann;
    const tablet = await signIn(server, { identifier });
    await ann.call('setDuty', { body: { onDuty: true, sharing: true } });

    await ann.call('deleteMe');

    expect(await tablet.attempt('getMe')).toMatchObject(
      refused(401, 'signed_out'),
    );
    expect(await admin.call('listUnits')).toEqual({ units: [] });
    expect((await admin.call('listMembers')).members).toHaveLength(1);
    expect(
      JSON.stringify(await server.database.query('table users')),
    ).not.toContain(identifier);
    expect(
      await (await signIn(server, { identifier })).call('getMe'),
    ).toMatchObject({
      user: { displayName: '' },
      memberships: [],
    });
  });

  it('erases the name and callsign from the user row', async () => {
    const user = await signIn(server, { name: 'Pat Chief', callsign: 'C-1' });

    await user.call('deleteMe');

    expect(
      await server.database.query(
        'select display_name, callsign from users where id = $1',
        [user.userId],
      ),
    ).toEqual([{ display_name: '', callsign: '' }]);
  });

  it('is refused, with nothing changed, while others depend on its owner as admin', async () => {
    const host = await createOrg(server);
    const ann = await join(host.admin, await signIn(server));
    ann.orgId = (
      await ann.call('createOrg', { body: { name: 'Harbor Patrol' } })
    ).id;
    await join(ann, await signIn(server));

    const answer = await ann.attempt('deleteMe');

    expect(answer).toMatchObject(refused(409, 'last_admin'));
    expect(answer.body.message).toContain('Harbor Patrol');
    expect((await ann.call('getMe')).memberships).toHaveLength(2);
  });

  it('closes an organization in which its owner was alone', async () => {
    const { admin } = await createOrg(server);
    const { code } = await admin.call('createInvite', {
      body: { role: 'member' },
    });

    await admin.call('deleteMe');

    const latecomer = await signIn(server);
    expect(
      outcomeOf(await latecomer.attempt('acceptInvite', { body: { code } })),
    ).toBe('invite_revoked');
  });
});
