import { defaultPolicy, Organization } from '@turnout/contract';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { apiOf, createOrg, join, signIn } from '../support/api';
import { outcomeOf, refused } from '../support/refusals';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

const fire = { name: 'Fire', color: '#DC2626' };

describe('an organization', () => {
  it('starts empty, with its creator as admin', async () => {
    const ann = await signIn(server);
    const org = await ann.call('createOrg', {
      body: { name: '  Lakeside   Fire ' },
    });

    expect(Organization.parse(org)).toEqual(org);
    expect(org).toMatchObject({ name: 'Lakeside Fire', policy: defaultPolicy });
    expect((await ann.call('getMe')).memberships).toMatchObject([
      { orgId: org.id, role: 'admin' },
    ]);
    expect(await ann.call('listUnits')).toEqual({ units: [] });
    expect(await ann.call('listConversations')).toEqual({ conversations: [] });
    expect(await ann.call('listAgencies')).toEqual({ agencies: [] });
  });

  it('is created once when the request is repeated with its clientId', async () => {
    const ann = await signIn(server);
    const body = { name: 'Lakeside Fire', clientId: randomUUID() };

    const [first, second] = await Promise.all([
      ann.call('createOrg', { body }),
      ann.call('createOrg', { body }),
    ]);

    expect(second).toEqual(first);
    expect((await ann.call('getMe')).memberships).toHaveLength(1);
  });

  it('refuses a non-member who sends its id as the clientId', async () => {
    const { org } = await createOrg(server);
    const nonMember = await signIn(server);

    const response = await nonMember.attempt('createOrg', {
      body: { name: org.name, clientId: org.id },
    });

    expect(response).toMatchObject(refused(403, 'not_a_member'));
  });

  it('can be limited to listed addresses, domains and numbers', async () => {
    const limited = await startServer(
      {
        ORG_CREATORS:
          'Chief@example.org @County.example; city.example, (312) 555-0142',
      },
      { beside: server },
    );
    onTestFinished(limited.stop);

    for (const [identifier, may] of [
      ['chief@example.org', true],
      ['anyone@county.example', true],
      ['anyone@city.example', true],
      ['+13125550142', true],
      ['deputy@example.org', false],
      ['anyone@notcounty.example', false],
      ['county.example@example.org', false],
    ] as const) {
      const person = await signIn(limited, { identifier });
      const answer = await person.attempt('createOrg', {
        body: { name: 'New' },
      });
      expect(outcomeOf(answer), identifier).toBe(
        may ? 'ok' : 'org_creation_limited',
      );
      expect((await person.call('getServerInfo')).mayCreateOrg).toBe(may);
    }
  });

  it('is picked by header for someone who has several, each with its own role', async () => {
    const [home, host] = [await createOrg(server), await createOrg(server)];
    const ann = await join(host.admin, home.admin, { role: 'guest' });
    const undecided = apiOf(server, { accessToken: ann.accessToken });

    expect(await undecided.attempt('getOrg')).toMatchObject(
      refused(400, 'org_required'),
    );
    expect(
      (await ann.attempt('listMembers', { orgId: home.org.id.toUpperCase() }))
        .status,
    ).toBe(200);
    expect(
      await ann.attempt('listMembers', { orgId: host.org.id }),
    ).toMatchObject(refused(403, 'admin_only'));
    expect(await ann.attempt('getOrg', { orgId: 'nonsense' })).toMatchObject(
      refused(403, 'not_a_member'),
    );

    await ann.call('leaveOrg', { orgId: host.org.id });
    expect(await undecided.call('getOrg')).toEqual(home.org);
  });
});

describe('the policy', () => {
  it('changes only in the fields given, and not at all if one is out of range', async () => {
    const { admin } = await createOrg(server);
    const policy = await admin.call('updatePolicy', {
      body: { updateIntervalSec: 15 },
    });
    const bad = await admin.attempt('updatePolicy', {
      body: { guestsSeeMap: true, updateIntervalSec: 301 },
    });

    expect(policy).toEqual({ ...defaultPolicy, updateIntervalSec: 15 });
    expect(bad.body.message).toMatch(/^updateIntervalSec: .*300/);
    expect((await admin.call('getOrg')).policy).toEqual(policy);
  });

  it("opens and closes guests' map at their next request", async () => {
    const { admin, guests } = await createOrg(server, { guests: 1 });

    for (const guestsSeeMap of [false, true, false]) {
      await admin.call('updatePolicy', { body: { guestsSeeMap } });
      expect(outcomeOf(await guests[0]!.attempt('listUnits'))).toBe(
        guestsSeeMap ? 'ok' : 'forbidden',
      );
    }
  });
});

describe('an agency', () => {
  it('has a name of its own, whatever the case or spacing', async () => {
    const { admin } = await createOrg(server);
    const { id } = await admin.call('createAgency', { body: fire });

    expect(
      await admin.attempt('createAgency', {
        body: { ...fire, name: ' FIRE ' },
      }),
    ).toMatchObject(refused(409, 'name_taken'));
    expect(
      await admin.call('updateAgency', {
        params: { id },
        body: { color: ' 2563EB' },
      }),
    ).toMatchObject({
      name: 'Fire',
      color: '#2563EB',
    });
  });

  it('leaves its members in the organization when deleted', async () => {
    const { admin } = await createOrg(server);
    const { id } = await admin.call('createAgency', { body: fire });
    expect(
      (await admin.call('updateMe', { body: { agencyId: id } })).memberships,
    ).toMatchObject([{ agencyId: id }]);

    await admin.call('deleteAgency', { params: { id } });

    expect((await admin.call('listMembers')).members).toMatchObject([
      { agencyId: null },
    ]);
  });

  it('of another organization is refused, and nothing else in that request is saved', async () => {
    const [{ admin }, other] = [
      await createOrg(server),
      await createOrg(server),
    ];
    const { id } = await other.admin.call('createAgency', { body: fire });

    expect(
      await admin.attempt('updateMe', {
        body: { agencyId: id, callsign: 'E-12' },
      }),
    ).toMatchObject(refused(400, 'agency_unknown'));
    expect((await admin.call('getMe')).user.callsign).toBe('CMD');
  });
});

it('writes each act of administration to the audit trail, and no act that changed nothing', async () => {
  const { admin, members } = await createOrg(server, { members: 1 });
  const params = { userId: members[0]!.userId };
  const agency = await admin.call('createAgency', { body: fire });
  const { code } = await admin.call('createInvite', {
    body: { role: 'guest' },
  });
  const guest = await signIn(server, { name: 'Liaison' });
  for (const repeatable of [
    () => guest.call('acceptInvite', { body: { code } }),
    () => admin.call('revokeInvite', { params: { code } }),
    () => admin.call('renameOrg', { body: { name: 'Lakeside' } }),
    () =>
      admin.call('updatePolicy', {
        body: { ...defaultPolicy, guestsSeeMap: true },
      }),
    () =>
      admin.call('updateMember', {
        params,
        body: { role: 'admin', agencyId: agency.id },
      }),
    () => admin.call('removeMember', { params }),
  ]) {
    await repeatable();
    await repeatable();
  }
  await guest.call('leaveOrg');
  await admin.call('deleteAgency', { params: agency });

  expect((await admin.call('listAudit')).entries.reverse()).toMatchObject([
    { action: 'org_created' },
    { action: 'invite_created' },
    { action: 'member_joined', actorName: 'Member 1' },
    { action: 'agency_saved', detail: fire },
    { action: 'invite_created', detail: { code, role: 'guest' } },
    { action: 'member_joined', actorName: 'Liaison', detail: { code } },
    { action: 'invite_revoked' },
    {
      action: 'org_renamed',
      detail: { from: 'Lakeside County', to: 'Lakeside' },
    },
    { action: 'policy_changed', detail: { guestsSeeMap: true } },
    { action: 'agency_changed', detail: { from: null, to: 'Fire' } },
    { action: 'role_changed', detail: { from: 'member', to: 'admin' } },
    { action: 'member_removed', actorName: 'Admin', subjectName: 'Member 1' },
    { action: 'member_left', actorName: 'Liaison' },
    { action: 'agency_deleted', detail: { name: 'Fire' } },
  ]);
});
