import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createOrg } from '../support/api';
import { startServer, type TestServer } from '../support/server';
import { connect, helloOf, openSocket } from '../support/socket';
import { report, setDuty } from '../support/units';

describe('a first snapshot with the map open', () => {
  const memberCount = 6;
  const bounds = { south: 42, north: 43, west: -88, east: -87 };
  let server: TestServer;
  let phone;
  let unitInView;
  let unitOutOfView;

  beforeAll(async () => {
    server = await startServer();
    const { admin, members } = await createOrg(server, {
      members: memberCount,
    });
    [unitOutOfView, unitInView] = members.slice(-2);
    await setDuty(unitOutOfView, true);
    await setDuty(unitInView, true);
    await report(unitOutOfView, 40.5);
    await report(unitInView, 42.5);
    const desk = await connect(server, admin);
    desk.watch();
    await desk.until(() => desk.fixes().length === 2);

    phone = await openSocket(server, admin.orgId);
    phone.setConfirming(false);
    phone.send(helloOf(admin));
    await phone.until(() => phone.of('welcome').length > 0);
    phone.watch({ bounds });
    await phone.flush();
    phone.setConfirming(true);
    await phone.until(() => phone.of('synced').length > 0);
  });
  afterAll(() => server.stop());

  const getPagedUserIds = () =>
    phone
      .of('snapshot')
      .filter(({ head }) => !head)
      .flatMap(({ members }) => members.map(({ userId }) => userId));

  test('starts with the units on the map, those in view first', () => {
    expect(getPagedUserIds().slice(0, 2)).toEqual([
      unitInView.userId,
      unitOutOfView.userId,
    ]);
  });

  test('sends their fixes before its last page', () => {
    const firstFixIndex = phone.frames.findIndex(
      ({ fixes }) => fixes?.length > 0,
    );
    expect(firstFixIndex).toBeLessThan(phone.kinds().lastIndexOf('snapshot'));
  });

  test('lists every member once', () => {
    const userIds = getPagedUserIds();
    expect(userIds).toHaveLength(memberCount + 1);
    expect(new Set(userIds).size).toBe(memberCount + 1);
  });
});
