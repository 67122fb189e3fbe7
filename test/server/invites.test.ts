import { Invite, inviteAlphabet, Membership } from '@turnout/contract';
import { countBy, range } from 'es-toolkit';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { apiOf, createOrg, signIn, type Api } from '../support/api';
import { outcomeOf, refused } from '../support/refusals';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);
const { org, admin, members } = await createOrg(server, { members: 1 });
const memberIds = members.map(({ userId }) => userId);

const invite = (body = {}) =>
  admin.call('createInvite', { body: { role: 'member', ...body } });
const accept = (person: Api, code: string) =>
  person.attempt('acceptInvite', { body: { code } });
const listed = async (code: string) =>
  (await admin.call('listInvites')).invites.find(one => one.code === code);
const group = (title: string) =>
  admin.call('openConversation', { body: { type: 'group', title, memberIds } });

describe('making an invite', () => {
  it('gives a code without look-alike characters, and its link', async () => {
    const made = await invite({ maxUses: 3 });

    expect(Invite.parse(made)).toEqual(made);
    expect(made.code).toMatch(new RegExp(`^[${inviteAlphabet}]{6}$`));
    expect(made).toMatchObject({
      link: `${server.url}/join/${made.code}`,
      maxUses: 3,
      uses: 0,
    });
    expect(await listed(made.code)).toMatchObject(made);
  });

  it.each([
    [{ expiresAt: '2020-01-01T00:00:00Z' }, 'invalid_expiry'],
    [{ expiresAt: '2999-01-01T00:00:00Z' }, 'invalid_expiry'],
    [{ maxUses: 0 }, 'invalid_request'],
    [{ role: 'admin' }, 'invalid_request'],
  ])('refuses %j', async (body, reason) => {
    expect(
      await admin.attempt('createInvite', {
        body: { role: 'member', ...body },
      }),
    ).toMatchObject(refused(400, reason));
  });

  it("cannot lead into a direct conversation or another organization's group", async () => {
    const direct = await admin.call('openConversation', {
      body: { type: 'direct', memberIds },
    });
    const outsider = (await createOrg(server)).admin;
    const body = { role: 'guest', conversationId: (await group('Private')).id };

    await expect(invite({ conversationId: direct.id })).rejects.toMatchObject({
      status: 400,
    });
    expect(await outsider.attempt('createInvite', { body })).toMatchObject(
      refused(404, 'not_found'),
    );
  });
});

describe('joining', () => {
  it('shows the organization and role first, which uses nothing', async () => {
    const { code } = await invite();
    const ann = await signIn(server);

    expect(await ann.call('previewInvite', { body: { code } })).toEqual({
      code,
      orgId: org.id,
      orgName: org.name,
      role: 'member',
      conversationTitle: null,
      alreadyMember: false,
    });
    expect(await listed(code)).toMatchObject({ uses: 0 });
  });

  it('takes the code however it is typed, and counts one person once', async () => {
    const { code, link } = await invite({ maxUses: 1 });
    const ann = await signIn(server);
    const membership = Membership.parse((await accept(ann, code)).body);

    for (const typed of [
      ` ${code.toLowerCase()} `,
      `${code.slice(0, 3)}-${code.slice(3)}`,
      [...code].join(' '),
      `Join us: ${link}?from=sms`,
    ]) {
      expect((await accept(ann, typed)).body).toEqual(membership);
    }
  });

  it('names why a code fails, and makes no membership', async () => {
    const [revoked, expired, usedUp] = [
      await invite(),
      await invite(),
      await invite({ maxUses: 1 }),
    ];
    await admin.call('revokeInvite', {
      params: { code: revoked.code.toLowerCase() },
    });
    await server.database.query(
      "update invites set expires_at = now() - interval '1 second' where code = $1",
      [expired.code],
    );
    await accept(await signIn(server), usedUp.code);
    const ann = await signIn(server);

    for (const [code, reason] of [
      [revoked.code, 'invite_revoked'],
      [expired.code, 'invite_expired'],
      [usedUp.code, 'invite_used_up'],
      ['000000', 'invite_unknown'],
    ] as const) {
      expect(
        outcomeOf(await ann.attempt('previewInvite', { body: { code } })),
      ).toBe(reason);
      expect(outcomeOf(await accept(ann, code))).toBe(reason);
      expect(await listed(code)).toBeUndefined();
    }
    expect((await ann.call('getMe')).memberships).toEqual([]);
  });

  it('gives the last use to one of twenty who race for it on two instances', async () => {
    const second = await startServer({}, { beside: server });
    onTestFinished(second.stop);
    const { code } = await invite({ maxUses: 1 });
    const people = await Promise.all(range(20).map(() => signIn(server)));
    const before = (await admin.call('listMembers')).members.length;

    const answers = await Promise.all(
      people.map((person, n) =>
        accept(apiOf(n % 2 ? server : second, person), code),
      ),
    );

    expect(countBy(answers, outcomeOf)).toEqual({ ok: 1, invite_used_up: 19 });
    expect((await admin.call('listMembers')).members).toHaveLength(before + 1);
  });

  it('puts a guest in the one group that the invite names', async () => {
    const [incident] = [await group('Mill fire'), await group('Command')];
    const { code } = await invite({
      role: 'guest',
      conversationId: incident.id,
    });
    const liaison = await signIn(server);

    expect(
      await liaison.call('previewInvite', { body: { code } }),
    ).toMatchObject({ conversationTitle: 'Mill fire' });
    expect((await accept(liaison, code)).body).toMatchObject({ role: 'guest' });
    expect(
      (await liaison.call('listConversations')).conversations,
    ).toMatchObject([{ id: incident.id }]);
  });

  it('raises a guest to member, and never lowers a role', async () => {
    const [forGuests, forMembers] = [
      await invite({ role: 'guest' }),
      await invite(),
    ];
    const ann = await signIn(server);
    await accept(ann, forGuests.code);

    expect((await accept(ann, forMembers.code)).body.role).toBe('member');
    expect((await accept(ann, forGuests.code)).body.role).toBe('member');
    expect((await accept(admin, forGuests.code)).body.role).toBe('admin');
    expect(await listed(forGuests.code)).toMatchObject({ uses: 1 });
  });
});

describe('coming back', () => {
  async function joined() {
    const { code } = await invite();
    const ann = await signIn(server);
    await accept(ann, code);
    return { ann, code, params: { userId: ann.userId } };
  }

  it('needs an invite made after the removal', async () => {
    const { ann, code, params } = await joined();
    await admin.call('removeMember', { params });

    expect(outcomeOf(await accept(ann, code))).toBe('invite_predates_removal');
    const asGuest = await invite({ role: 'guest' });
    expect((await accept(ann, asGuest.code)).body).toMatchObject({
      role: 'guest',
      status: 'active',
    });
    expect(outcomeOf(await accept(ann, code))).toBe('invite_predates_removal');
  });

  it('does not let an old invite undo being made a guest', async () => {
    const { ann, code, params } = await joined();
    await admin.call('updateMember', { params, body: { role: 'guest' } });

    expect(outcomeOf(await accept(ann, code))).toBe('invite_predates_removal');
  });

  it('lets someone who left by choice use the same invite, without their old rank', async () => {
    const { ann, code, params } = await joined();
    await admin.call('updateMember', { params, body: { role: 'admin' } });
    await ann.call('leaveOrg');

    expect((await accept(ann, code)).body).toMatchObject({
      role: 'member',
      status: 'active',
    });
  });
});
