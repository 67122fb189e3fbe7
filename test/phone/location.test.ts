import { limits } from '@turnout/contract';
import { locator } from '@turnout/mobile/src/native/location';
import { DeviceEventEmitter } from 'react-native';
import { emitPosition, nativeModules } from './support/native-modules';

const geolocation = nativeModules.RNCGeolocation;
let onFix;
let onError;
let stopWatch;

beforeEach(() => {
  onFix = jest.fn();
  onError = jest.fn();
  stopWatch = locator.watch(onFix, onError);
});

afterEach(() => stopWatch());

const getFixTimes = () => onFix.mock.calls.map(([fix]) => fix.at);

test('converts a position to a fix', () => {
  emitPosition({}, 1000.4);
  expect(onFix).toHaveBeenCalledWith({
    lat: 41.88,
    lng: -87.63,
    accuracyM: 5,
    headingDeg: 90,
    speedMps: 10,
    at: 1000,
  });
});

test.each([
  [{ heading: -1 }, { headingDeg: null }],
  [{ speed: -1 }, { speedMps: null, headingDeg: null }],
  [{ speed: null }, { speedMps: null }],
  [{ speed: limits.speedMps + 1 }, { speedMps: null }],
  [
    { speed: 0, heading: 0 },
    { speedMps: 0, headingDeg: null },
  ],
  [{ accuracy: 1e9 }, { accuracyM: limits.accuracyM }],
])('maps %j to %j', (coords, expected) => {
  emitPosition(coords);
  expect(onFix).toHaveBeenCalledWith(expect.objectContaining(expected));
});

test.each([-1, NaN])('drops a position with accuracy %d', accuracy => {
  emitPosition({ accuracy });
  expect(onFix).not.toHaveBeenCalled();
});

test('throttles to one fix per two seconds', () => {
  [0, 1000, 2000, 3000, 4000].forEach(time => emitPosition({}, time));
  expect(getFixTimes()).toEqual([0, 2000, 4000]);
});

test('keeps reporting after the clock is set back', () => {
  [7_200_000, 5000].forEach(time => emitPosition({}, time));
  expect(getFixTimes()).toEqual([7_200_000, 5000]);
});

test('requests high-accuracy updates for a stationary phone', () => {
  expect(geolocation.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({ enableHighAccuracy: true, distanceFilter: 0 }),
  );
});

test('enables background updates', () => {
  expect(geolocation.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ enableBackgroundLocationUpdates: true }),
  );
});

test('reports a provider error', () => {
  DeviceEventEmitter.emit('geolocationError', { code: 1 });
  expect(onError).toHaveBeenCalledTimes(1);
});

test('stops the native watch on unsubscribe', () => {
  stopWatch();
  expect(geolocation.stopObserving).toHaveBeenCalledTimes(1);
});

test('ignores a position that arrives after unsubscribe', () => {
  stopWatch();
  emitPosition();
  expect(onFix).not.toHaveBeenCalled();
});

test('reports "off" when system location is disabled', async () => {
  nativeModules.TurnoutModule.isLocationEnabled.mockResolvedValue(false);
  expect(await locator.permission()).toBe('off');
});
