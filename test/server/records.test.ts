import { AuditEntry, type RequestOf, type Routes } from '@turnout/contract';
import { strFromU8, unzipSync } from 'fflate';
import { rm } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { parseCsv, startRollCall } from '../support/alerts';
import { createOrg, type Person } from '../support/api';
import {
  acknowledge,
  endAlert,
  openGroup,
  raiseMayday,
  removeMember,
  send,
  sendAlert,
  upload,
} from '../support/comms';
import { startServer, type TestServer } from '../support/server';
import { setDuty } from '../support/units';

let server: TestServer;
let admin: Person, ann: Person;

beforeAll(async () => {
  server = await startServer();
  const org = await createOrg(server, { members: 1 });
  [admin, ann] = [org.admin, org.members[0]!];
  await acknowledge(ann, await sendAlert(admin, 'Evacuate'));
  await endAlert(admin, await raiseMayday(ann));
  await ann.call('updateMe', { body: { displayName: '=José' } });
});
afterAll(() => server.stop());

const fetchTrail = async (
  query: RequestOf<Routes['listAudit']>['query'] = {},
) => (await admin.call('listAudit', { query })).entries;

const downloadExport = async (path: string) =>
  Buffer.from(await (await admin.fetch(`/exports/${path}`)).arrayBuffer());

describe('the audit trail', () => {
  test('holds alerts and maydays, with names as they were', async () => {
    const entries = AuditEntry.array().parse(await fetchTrail({ limit: 5 }));
    expect(entries.reverse()).toMatchObject([
      {
        action: 'alert_sent',
        actorName: 'Admin',
        detail: { text: 'Evacuate', recipients: 1 },
      },
      { action: 'alert_acknowledged', actorName: 'Member 1' },
      { action: 'alert_ended', actorId: null },
      { action: 'mayday_raised', actorName: 'Member 1' },
      { action: 'mayday_cleared', actorName: 'Admin', subjectName: 'Member 1' },
    ]);
  });

  test('holds invites, joins, duty, roll calls, policy, roles and removals in order', async () => {
    const { admin: owner, members } = await createOrg(server, { members: 1 });
    const member = members[0]!;
    await setDuty(member, true);
    await acknowledge(member, await startRollCall(owner), 'ok');
    await owner.call('updatePolicy', { body: { guestsSeeMap: true } });
    await owner.call('updateMember', {
      params: { userId: member.userId },
      body: { role: 'admin' },
    });
    await removeMember(owner, member);

    const { entries } = await owner.call('listAudit');
    expect(entries.map(({ action }) => action).reverse()).toEqual([
      'org_created',
      'invite_created',
      'member_joined',
      'duty_started',
      'roll_call_started',
      'roll_call_answered',
      'policy_changed',
      'role_changed',
      'duty_ended',
      'member_removed',
    ]);
  });

  test('is filtered by category, person and time, and paged', async () => {
    const all = await fetchTrail();
    const { userId } = ann;
    const ofAnn = all.filter(({ actorId, subjectId }) =>
      [actorId, subjectId].includes(userId),
    );
    const { at } = all[3]!;
    expect(await fetchTrail({ category: 'mayday' })).toEqual(all.slice(0, 2));
    expect(await fetchTrail({ userId })).toEqual(ofAnn);
    expect(
      await fetchTrail({ userId, before: ofAnn[0]!.id, limit: 2 }),
    ).toEqual(ofAnn.slice(1, 3));
    expect(await fetchTrail({ from: at })).toEqual(
      all.filter(entry => entry.at >= at),
    );
    expect(await fetchTrail({ to: at })).toEqual(
      all.filter(entry => entry.at < at),
    );
  });

  test.each([
    "update audit_entries set actor_name = 'Nobody'",
    'delete from audit_entries',
    'truncate audit_entries',
  ])('refuses "%s"', async statement => {
    await expect(server.database.query(statement)).rejects.toThrow(
      'append-only',
    );
  });
});

describe('an export', () => {
  test('of the trail holds all of it, oldest first, ending with itself', async () => {
    const rows = parseCsv(await downloadExport('audit'));
    const entries = (await fetchTrail()).reverse();
    expect(rows.map(row => Number(row.Entry))).toEqual(
      entries.map(({ id }) => id),
    );
    expect(rows.at(-1)).toMatchObject({ Action: 'exported', By: 'Admin' });
  });

  test('of a roster says who acknowledged, and when', async () => {
    const alert = await sendAlert(admin, 'Shelter');
    const { ackAt } = await acknowledge(ann, alert);
    expect(parseCsv(await downloadExport(`alerts/${alert.id}`))).toMatchObject([
      {
        Name: "'=José",
        State: 'acknowledged',
        Acknowledged: ackAt,
        Alert: 'Shelter',
      },
    ]);
    expect((await fetchTrail())[0]?.detail).toEqual({
      what: 'roster',
      alertId: alert.id,
    });
  });

  test('keeps formulas as text, accents whole and coordinates as numbers', async () => {
    const group = await openGroup(admin, []);
    const formulas = ['=1+1', '+1 312', '-5 °C', '@all'];
    const prose = 'Señal "火災";=2\nsecond line';
    for (const text of [...formulas, prose]) {
      await send(admin, group, text);
    }
    await send(admin, group, null, {
      kind: 'pin',
      pin: { lat: 41.9, lng: -87.6 },
    });
    const csv = await downloadExport(`conversations/${group.id}`);
    const rows = parseCsv(csv);

    expect(csv.toString('hex', 0, 3)).toBe('efbbbf');
    expect(rows.map(row => row.Text)).toEqual([
      ...formulas.map(text => `'${text}`),
      prose,
      '',
    ]);
    expect(rows.at(-1)?.Longitude).toBe('-87.6');
  });

  test('of a long conversation holds each message of the period once', async () => {
    const group = await openGroup(admin, []);
    await server.database.query(
      `insert into messages (org_id, conversation_id, sender_id, client_id, device_id, kind, text,
         critical, lane, seq, place, created_at, sent_at, device_time)
       select $1, $2, $3, gen_random_uuid(), $3, 'text', n, false, 2, n, n, at, at, at
       from generate_series(1, 1500) n, to_timestamp(n) at`,
      [admin.orgId, group.id, admin.userId],
    );
    const [from, to] = [101, 1301].map(second =>
      new Date(second * 1000).toISOString(),
    );
    const rows = parseCsv(
      await downloadExport(`conversations/${group.id}?from=${from}&to=${to}`),
    );
    expect(rows.map(row => Number(row.Text))).toEqual(
      Array.from({ length: 1200 }, (_, index) => 101 + index),
    );
  });

  test('as a ZIP gives each attachment a safe name of its own, and lists any that is lost', async () => {
    const group = await openGroup(admin, []);
    const names = [
      'План 火災 100% #2.pdf',
      'a.txt',
      'a.txt',
      '../..\\up:.',
      `${'火'.repeat(250)}.pdf`,
    ];
    for (const [index, name] of names.entries()) {
      const body = new FormData();
      body.append('name', name);
      body.append('file', new Blob([`file ${index}`]));
      const { body: attachment } = await admin.attempt('uploadMedia', { body });
      await send(admin, group, null, { kind: 'file', attachment });
    }
    const lost = await upload(admin, 'x', 'lost.txt');
    await send(admin, group, null, { kind: 'file', attachment: lost });
    const lostId = lost.url.replace('/media/', '');
    await rm(`${server.env.MEDIA_DIR}/${lostId.slice(0, 2)}/${lostId}`);

    const zip = unzipSync(
      await downloadExport(`conversations/${group.id}?format=zip`),
    );
    const paths = parseCsv(zip['messages.csv']!).map(
      row => row['File in ZIP']!,
    );
    expect(strFromU8(zip['missing-attachments.txt']!).trim()).toBe(paths.pop());
    expect(paths.map(path => strFromU8(zip[path]!))).toEqual(
      names.map((_, index) => `file ${index}`),
    );
    expect(paths[0]).toContain(names[0]);
    expect(paths[4]).toMatch(/\.pdf$/);
    for (const path of paths) {
      expect(path).toMatch(/^attachments\/\d+-[^/\\:]*[^/\\:.]$/);
      expect(Buffer.byteLength(path)).toBeLessThan(255);
    }
  });

  test('of a conversation that the admin is not in is refused', async () => {
    const { id } = await openGroup(ann, []);
    expect((await admin.fetch(`/exports/conversations/${id}`)).status).toBe(
      403,
    );
  });
});
