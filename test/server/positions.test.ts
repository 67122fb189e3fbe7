import { defaultPolicy, freshnessOf, toFix } from '@turnout/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createOrg, join, signIn } from '../support/api';
import { startServer, type TestServer } from '../support/server';
import { connect } from '../support/socket';
import { fixAt, report, setDuty, unitsOf } from '../support/units';

const logLines: string[] = [];
let server: TestServer;
beforeAll(async () => {
  server = await startServer(
    { LOG_LEVEL: 'debug' },
    { onLog: line => logLines.push(line) },
  );
});
afterAll(() => server.stop());

const minute = 60_000;
const ago = (ms: number) => ({
  recordedAt: new Date(Date.now() - ms).toISOString(),
});
const freshness = ({ at }) => freshnessOf(Date.now() - at, defaultPolicy);
const waitForFix = (desk, lat) =>
  desk.until(() => desk.fixes().find(fix => fix.lat === lat));

async function createWatchedUnit() {
  const { admin, members } = await createOrg(server, { members: 1 });
  const [unit] = members;
  await setDuty(unit, true);
  const desk = await connect(server, admin);
  desk.watch();
  const stored = async () => (await unitsOf(admin))[0].fix;
  return { admin, unit, desk, stored };
}

describe('a fix', () => {
  test('reaches a watcher from HTTP and from the socket, and nobody who shows no map', async () => {
    const { unit, desk } = await createWatchedUnit();
    const phone = await connect(server, unit);
    const { slot } = phone.members()[0];
    await report(unit, 41.1, { headingDeg: 90, speedMps: 12.5 });
    expect(await waitForFix(desk, 41.1)).toMatchObject({
      slot,
      lng: -87.6298,
      headingDeg: 90,
      speedMps: 12.5,
    });
    phone.send({ t: 'fix', fix: toFix(fixAt(41.2)) });
    await waitForFix(desk, 41.2);

    desk.send({ t: 'watch', watch: null });
    await report(unit, 41.3);
    await Promise.all([desk.flush(), phone.flush()]);
    expect(desk.fixes().at(-1)?.lat).toBe(41.2);
    expect(phone.fixes()).toEqual([]);
  });

  test('is sent again, no younger, for each new watch', async () => {
    const { unit, desk } = await createWatchedUnit();
    await report(unit, 41.1, ago(20 * minute));
    const first = await waitForFix(desk, 41.1);
    expect(freshness(first)).toBe('stale');
    expect(Math.round((Date.now() - first.at) / minute)).toBe(20);

    desk.watch({ watchId: 2 });
    const again = await desk.until(() =>
      desk.of('positions').find(({ watchId }) => watchId === 2),
    );
    expect(again.fixes).toEqual([first]);
  });

  test('dated next year does not pin the marker or keep it fresh', async () => {
    const { unit, desk, stored } = await createWatchedUnit();
    await report(unit, 41.1, ago(-365 * 1440 * minute));
    expect((await waitForFix(desk, 41.1)).at).toBeLessThanOrEqual(Date.now());
    await report(unit, 41.1045);
    await waitForFix(desk, 41.1045);
    expect((await stored())?.lat).toBe(41.1045);
  });

  test('loses to a newer one that came first, in its own batch or an earlier one', async () => {
    const { unit, desk, stored } = await createWatchedUnit();
    const phone = await connect(server, unit);
    await report(unit, 41.1, ago(minute));
    await report(unit, 40.1, ago(2 * minute));
    phone.send({ t: 'fix', fix: toFix(fixAt(41.2)) });
    phone.send({ t: 'fix', fix: toFix(fixAt(40.2, ago(1000))) });
    await waitForFix(desk, 41.2);
    expect((await stored())?.lat).toBe(41.2);
    expect(desk.fixes().filter(({ lat }) => lat < 41)).toEqual([]);
  });

  test('repeated with a new time keeps a parked unit fresh, and the unit stays listed once its link is cut', async () => {
    const { unit, desk, stored } = await createWatchedUnit();
    const phone = await connect(server, unit, { lowBandwidth: true });
    await report(unit, 41.1, ago(90 * minute));
    expect(freshness(await waitForFix(desk, 41.1))).toBe('hidden');
    phone.send({ t: 'fix', fix: toFix(fixAt(41.1)) });
    await desk.until(() => desk.fixes().map(freshness).includes('fresh'));
    phone.ws.terminate();
    await phone.closed;
    expect((await stored())?.lat).toBe(41.1);
  });

  test('that is impossible is refused with its cause, and the last good one stays', async () => {
    const { unit, desk, stored } = await createWatchedUnit();
    const phone = await connect(server, unit);
    await report(unit, 0, { lng: 32.5 });
    for (const [change, reason] of [
      [{ lat: 0, lng: 0 }, 'no_position'],
      [{ lat: 91 }, 'invalid_latitude'],
      [{ lng: -180.5 }, 'invalid_longitude'],
      [{ lng: undefined }, 'invalid_request'],
    ] as const) {
      await expect(report(unit, 41, change)).rejects.toMatchObject({
        status: 400,
        reason,
      });
    }
    for (const change of [{ lat: 0, lng: 0 }, { lat: 91 }, { at: NaN }]) {
      phone.send({ t: 'fix', fix: { ...toFix(fixAt(41)), ...change } });
    }
    await phone.flush();
    await report(unit, 40, ago(minute));
    expect(await stored()).toMatchObject({ lat: 0, lng: 32.5 });
    expect(desk.fixes().every(({ lng }) => lng === 32.5)).toBe(true);
  });

  test('keeps its side of the antimeridian', async () => {
    const { admin, unit, desk } = await createWatchedUnit();
    await setDuty(admin, true);
    await report(unit, 52, { lng: 179.999 });
    await report(admin, 52, { lng: -179.999 });
    desk.watch({ watchId: 2 });
    const { fixes } = await desk.until(() =>
      desk.of('positions').find(({ watchId }) => watchId === 2),
    );
    expect(fixes.map(({ lng }) => lng).sort()).toEqual([-179.999, 179.999]);
  });

  test('counts only from the device that last went on duty', async () => {
    const { unit, stored } = await createWatchedUnit();
    const tablet = await signIn(server, { identifier: unit.identifier });
    await expect(report(tablet, 41.15)).rejects.toThrow('not_reporting_device');
    await setDuty(tablet, true);
    const outcomes = await Promise.allSettled([
      report(tablet, 41.15),
      report(unit, 41.1),
    ]);
    expect(outcomes).toMatchObject([
      { status: 'fulfilled' },
      { reason: { reason: 'not_reporting_device' } },
    ]);
    expect((await stored())?.lat).toBe(41.15);
  });

  test("from a new reporting device replaces the old device's newer fix", async () => {
    const { unit, desk, stored } = await createWatchedUnit();
    await report(unit, 41.1);
    await waitForFix(desk, 41.1);

    const tablet = await signIn(server, { identifier: unit.identifier });
    await setDuty(tablet, true);
    await report(tablet, 41.15, ago(minute));
    await waitForFix(desk, 41.15);
    expect((await stored())?.lat).toBe(41.15);
  });

  test('on the socket goes to the organization in which its sender is on duty', async () => {
    const { unit, desk } = await createWatchedUnit();
    const away = await createWatchedUnit();
    await join(away.admin, unit, { role: 'guest' });
    const phone = await connect(server, unit);
    void phone.call('setDuty', { onDuty: true, sharing: true });
    phone.send({ t: 'fix', fix: toFix(fixAt(41.7)) });
    await waitForFix(away.desk, 41.7);
    await desk.flush();
    expect(desk.fixes()).toEqual([]);
  });
});

describe('tracking', () => {
  test('follows sharing and the policy, and each stop erases the fix', async () => {
    const { admin, unit, desk, stored } = await createWatchedUnit();
    const force = (forceSharingOnDuty: boolean) =>
      admin.call('updatePolicy', { body: { forceSharingOnDuty } });
    await report(unit, 41.1);
    await setDuty(unit, true, false);
    expect(await stored()).toBeNull();
    await expect(report(unit, 41.2)).rejects.toThrow('not_sharing');

    await force(true);
    await report(unit, 41.3);
    await waitForFix(desk, 41.3);
    await force(false);
    expect(await stored()).toBeNull();
    desk.frames.length = 0;
    desk.watch({ watchId: 2 });
    await expect(report(unit, 41.4)).rejects.toThrow('not_sharing');
    await desk.flush();
    expect(desk.fixes()).toEqual([]);
  });

  test('shows a guest the map only while the policy allows', async () => {
    const { admin, unit } = await createWatchedUnit();
    const guest = await join(admin, await signIn(server), { role: 'guest' });
    const allow = (guestsSeeMap: boolean) =>
      admin.call('updatePolicy', { body: { guestsSeeMap } });
    const phone = await connect(server, guest);
    phone.watch();
    await report(unit, 41.1);
    await phone.flush();
    expect(phone.fixes()).toEqual([]);

    await allow(true);
    await waitForFix(phone, 41.1);
    await allow(false);
    await report(unit, 41.2);
    await phone.until(() => phone.of('synced').length === 3);
    await phone.flush();
    expect(phone.fixes().map(({ lat }) => lat)).toEqual([41.1]);
  });

  test('tells a watcher who was away that the unit went off duty, and gives no fix', async () => {
    const { admin, unit, desk } = await createWatchedUnit();
    await report(unit, 41.1);
    const cursors = desk.cursors();
    await setDuty(unit, false);

    const back = await connect(server, admin, { cursors });
    back.watch();
    await back.flush();
    await back.flush();
    expect(back.events()).toMatchObject([{ duty: { onDuty: false } }]);
    expect(back.fixes()).toEqual([]);
  });
});

describe('going off duty with a fix in flight', () => {
  /** Sends one fix just before going off duty, and two after. */
  async function goOffDutyBetweenFixes(unit) {
    const socket = await connect(server, unit);
    socket.send({ t: 'fix', fix: toFix(fixAt(71.23452, { lng: 156.78912 })) });
    await socket.call('setDuty', { onDuty: false, sharing: true });
    socket.send({ t: 'fix', fix: toFix(fixAt(71.23453, { lng: 156.78913 })) });
    await socket.flush();
    await expect(report(unit, 71.23454)).rejects.toThrow('off_duty');
  }

  async function dumpAllTables() {
    const tables = await server.database.query(`
      select query_to_xml(format('table %I.%I', schemaname, tablename), true, false, '')::text
      from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
    return JSON.stringify(tables);
  }

  const coordinatePattern = /71\.2345|156\.7891/;

  test('leaves the position in no table', async () => {
    const { unit } = await createWatchedUnit();
    await report(unit, 71.23451, { lng: 156.78911 });
    expect(await dumpAllTables()).toMatch(coordinatePattern);

    await goOffDutyBetweenFixes(unit);
    expect(await dumpAllTables()).not.toMatch(coordinatePattern);
  });

  test('leaves the position in no log line, even at debug level', async () => {
    const { unit } = await createWatchedUnit();
    await report(unit, 71.23451, { lng: 156.78911 });
    await goOffDutyBetweenFixes(unit);

    expect(logLines).not.toEqual([]);
    expect(logLines.join()).not.toMatch(coordinatePattern);
  });

  test('sends a watcher no fix after the duty event', async () => {
    const { unit, desk } = await createWatchedUnit();
    await report(unit, 71.23451);
    await waitForFix(desk, 71.23451);
    await goOffDutyBetweenFixes(unit);
    await desk.until(() => desk.events('duty').length > 0);
    await desk.flush();

    const kinds = desk.kinds();
    expect(kinds.lastIndexOf('positions')).toBeLessThan(
      kinds.indexOf('events'),
    );
  });
});
