import { expect, test } from 'vitest';
import {
  colleague,
  deviceId,
  duty,
  me,
  organization,
  pass,
  scriptedPhone,
} from './support/scripted';

const station = { lat: 41.8781, lng: -87.6298 };
const away = { lat: 41.89, lng: -87.6298 };
const hours = n => n * 3600_000;

async function onDuty(options?) {
  const phone = await scriptedPhone(options);
  await phone.client.duty.goOnDuty();
  await pass();
  return phone;
}

async function stayFor(phone, seconds) {
  for (let sec = 0; sec < seconds; sec += 5) {
    phone.moveTo(station);
    await pass(5000);
  }
}

test('the receiver does not run off duty', async () => {
  const phone = await scriptedPhone();
  await stayFor(phone, 60);
  expect(phone.isWatched()).toBe(false);
  expect(phone.fixes()).toEqual([]);
});

test('going off duty with no network stops tracking at once, and shows as unconfirmed', async () => {
  const phone = await scriptedPhone();
  const { location } = phone.client.device;
  const { watch } = location;
  let lateCallback;
  location.watch = (onFix, onError) => watch((lateCallback = onFix), onError);
  await phone.client.duty.goOnDuty();
  await stayFor(phone, 5);

  phone.setNetwork({ connected: false });
  phone.client.duty.goOffDuty();
  expect(phone.isWatched()).toBe(false);
  expect(phone.client.duty.current).toMatchObject({
    onDuty: false,
    unconfirmed: true,
  });

  phone.setNetwork();
  lateCallback({
    ...away,
    accuracyM: 5,
    headingDeg: null,
    speedMps: null,
    at: Date.now(),
  });
  await pass(60_000);
  expect(phone.fixes()).toHaveLength(1);
  expect(phone.state('location').fix).toBeNull();
  expect(phone.client.duty.current).toMatchObject({
    onDuty: false,
    unconfirmed: false,
  });
});

test('with the permission denied duty works, sharing is false and nothing is sent, even if policy forces it', async () => {
  const phone = await scriptedPhone({ policy: { forceSharingOnDuty: true } });
  phone.setPermission('denied');
  await phone.client.duty.goOnDuty();
  await stayFor(phone, 60);
  expect(phone.calls('setDuty').map(call => call.body)).toMatchObject([
    { onDuty: true, sharing: false },
  ]);
  expect(phone.fixes()).toEqual([]);
});

test('sharing resumes as the user had set it when location comes back mid-shift', async () => {
  const phone = await onDuty();
  for (const wish of [true, false]) {
    await phone.client.duty.setSharing(wish);
    phone.setPermission('off');
    await pass(6000);
    expect(phone.client.duty.current).toMatchObject({
      onDuty: true,
      sharing: false,
    });
    phone.setPermission('precise');
    await pass(6000);
    expect(phone.client.duty.current).toMatchObject({
      sharing: wish,
      unconfirmed: false,
    });
    expect(phone.isWatched()).toBe(wish);
  }
});

test('a policy change reaches a running phone', async () => {
  const phone = await scriptedPhone();
  await phone.client.duty.setSharing(false);
  await phone.client.duty.goOnDuty();
  await stayFor(phone, 30);
  expect(phone.fixes()).toEqual([]);

  phone.events({
    type: 'org',
    org: organization({ forceSharingOnDuty: true, updateIntervalSec: 15 }),
  });
  await stayFor(phone, 60);
  expect(phone.fixes()).toHaveLength(4);

  phone.events({ type: 'org', org: organization() });
  expect(phone.isWatched()).toBe(false);
});

test('a motionless unit in low-bandwidth mode never turns stale in 90 minutes', async () => {
  const phone = await onDuty();
  phone.client.stores.settings.setState({ lowBandwidth: true });
  await stayFor(phone, 90 * 60);
  const times = [...phone.fixes().map(fix => fix.at), Date.now()];
  const gaps = times.slice(1).map((at, n) => at - times[n]);
  expect(Math.max(...gaps)).toBeLessThan(270_000);
  expect(phone.fixes().length).toBeLessThan(25);
});

test.each([hours(2), -hours(2)])(
  'ages are right on a phone whose clock is %i ms off',
  async wallOffsetMs => {
    const phone = await onDuty({ wallOffsetMs });
    phone.moveTo(station);
    expect(phone.fixes()[0].at).toBe(Date.now());
    expect(phone.client.clock.now()).toBe(Date.now());
  },
);

test('the clock is measured again when the date is changed, and counts sleep when offline', async () => {
  const phone = await scriptedPhone();
  phone.script.wallOffsetMs = hours(2);
  phone.client.clock.now();
  await pass();
  expect(phone.client.clock.now()).toBe(Date.now());

  phone.setNetwork({ connected: false });
  await pass(hours(1));
  phone.script.asleepMs = hours(1);
  expect(phone.client.clock.now()).toBe(Date.now());
});

test('a cached fix that is 20 minutes old is sent as 20 minutes old', async () => {
  const phone = await onDuty();
  phone.moveTo({ ...station, at: Date.now() - 20 * 60_000 });
  expect(Date.now() - phone.fixes()[0].at).toBe(20 * 60_000);
});

test('an impossible fix is not sent', async () => {
  const phone = await onDuty();
  for (const fix of [
    { lat: 0, lng: 0 },
    { lat: 91, lng: 0 },
    { lat: NaN, lng: 3 },
    { lat: 0, lng: 32.5 },
  ]) {
    phone.moveTo(fix);
  }
  expect(phone.fixes()).toMatchObject([{ lat: 0, lng: 32.5 }]);
});

test('tracking goes on after a pin of the current position', async () => {
  const phone = await onDuty();
  const asked = phone.client.location.current();
  await stayFor(phone, 5);
  expect(await asked).toMatchObject(station);
  phone.moveTo(away);
  expect(phone.fixes()).toMatchObject([station, away]);
});

test('word from the server stops tracking, and never starts it', async () => {
  const phone = await onDuty();
  phone.events({ type: 'duty', duty: duty(me) });
  expect(phone.isWatched()).toBe(false);
  await pass();
  phone.events({
    type: 'duty',
    duty: duty(me, { onDuty: true, sharing: true, deviceId }),
  });
  await stayFor(phone, 60);
  expect(phone.isWatched()).toBe(false);
});

test('positions are asked for only while a map is in front', async () => {
  const phone = await scriptedPhone();
  const watches = () =>
    phone.sent.filter(f => f.t === 'watch').map(f => f.watch !== null);
  const hide = phone.client.positions.show();
  phone.setActive(false);
  phone.setActive(true);
  hide();
  expect(watches()).toEqual([true, false, true, false]);
});

test("a unit's fix leaves the device when it goes off duty", async () => {
  const phone = await scriptedPhone();
  phone.client.positions.show();
  const { watchId } = phone.sent.at(-1).watch;
  phone.emit({
    t: 'positions',
    watchId,
    fixes: [{ ...station, slot: 2, at: Date.now() }],
  });
  await pass(11_000);
  expect([...phone.disk.entries.values()].join()).toContain('41.8781');
  phone.events({ type: 'duty', duty: duty(colleague) });
  await pass(11_000);
  expect([...phone.disk.entries.values()].join()).not.toContain('41.8781');
});
