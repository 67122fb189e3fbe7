import { createNetwork } from '@turnout/mobile/src/native/network';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter } from 'react-native';
import { nativeModules } from './support/native-modules';

let listener;
let unsubscribe;

const emitNetInfo = state =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
const emitConstrained = constrained =>
  DeviceEventEmitter.emit('onConstrainedChange', constrained);
const emitConnected = connected =>
  DeviceEventEmitter.emit('onConnectedChange', connected);

const cellular = {
  type: 'cellular',
  isConnected: true,
  details: { isConnectionExpensive: true },
};
const disconnected = { type: 'none', isConnected: false, details: null };

beforeEach(async () => {
  nativeModules.Networking.sendRequest = jest.fn();
  listener = jest.fn();
  unsubscribe = createNetwork('https://turnout.example.org').subscribe(
    listener,
  );
  await flushPromises();
});

afterEach(() => unsubscribe());

test('reports the initial state', () => {
  expect(listener.mock.calls).toEqual([
    [{ connected: true, metered: false, constrained: false }],
  ]);
});

test.each([
  [cellular, { connected: true, metered: true }],
  [disconnected, { connected: false, metered: false }],
  [{ type: 'unknown', isConnected: null, details: null }, { connected: true }],
])('maps %j to %j', (netInfo, expected) => {
  emitNetInfo(netInfo);
  expect(listener).toHaveBeenLastCalledWith(expect.objectContaining(expected));
});

test('treats a satellite link that NetInfo cannot see as connected', () => {
  emitNetInfo(disconnected);
  emitConstrained(true);
  expect(listener).toHaveBeenLastCalledWith(
    expect.objectContaining({ connected: true, constrained: true }),
  );
});

test('reports a connection that NetInfo has missed, as it can in the iOS background', () => {
  emitNetInfo(disconnected);
  emitConnected(true);
  expect(listener).toHaveBeenLastCalledWith({
    connected: true,
    metered: true,
    constrained: false,
  });
});

test('reports no connection once both NetInfo and the native monitor have lost it', () => {
  emitConnected(true);
  emitNetInfo(disconnected);
  emitConnected(false);
  expect(listener).toHaveBeenLastCalledWith(
    expect.objectContaining({ connected: false }),
  );
});

test('does not repeat an unchanged state', () => {
  emitConstrained(false);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('sends no reachability request', async () => {
  emitNetInfo(cellular);
  await flushPromises();
  expect(nativeModules.Networking.sendRequest).not.toHaveBeenCalled();
});
