import { randomBytes } from 'node:crypto';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createBlobUtilModule, writePickerFile } from './file-system';
import { createNetworkingModule, createWebSocketModule } from './networking';

// Fakes of the native modules. The libraries' own JavaScript, validation included, runs on top.

const maxSqliteParameters = 999;

function createAsyncStorageModule() {
  const rows = new Map();
  const assertParameterCount = keys => {
    if (keys.length > maxSqliteParameters) {
      throw new Error('too many SQL variables');
    }
  };
  return {
    getKeys: async () => [...rows.keys()],
    async getValues(_database, keys) {
      assertParameterCount(keys);
      return keys.map(key => ({ key, value: rows.get(key) ?? null }));
    },
    async setValues(_database, entries) {
      entries.forEach(({ key, value }) => rows.set(key, value));
    },
    async removeValues(_database, keys) {
      assertParameterCount(keys);
      keys.forEach(key => rows.delete(key));
    },
  };
}

function createKeychainModule() {
  const items = new Map();
  return {
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => items.get(service) ?? false,
    ),
    setGenericPasswordForOptions: jest.fn(
      async ({ service }, username, password) => {
        items.set(service, { username, password });
        return { service };
      },
    ),
    resetGenericPasswordForOptions: async ({ service }) =>
      items.delete(service),
  };
}

const mockResolved = (value?: unknown) => jest.fn().mockResolvedValue(value);

const grantAll = async permissions =>
  Object.fromEntries(permissions.map(permission => [permission, 'granted']));

const createModules = () => ({
  TurnoutModule: {
    getBuildSettings: jest.fn(() => ({
      serverHost: 'turnout.example.org',
      hasMapsKey: true,
      hasCriticalAlerts: false,
    })),
    isLocationEnabled: mockResolved(true),
    startAlarm: jest.fn(),
    stopAlarm: jest.fn(),
    startNetworkMonitor: jest.fn(),
    onConnectedChange: listener =>
      DeviceEventEmitter.addListener('onConnectedChange', listener),
    onConstrainedChange: listener =>
      DeviceEventEmitter.addListener('onConstrainedChange', listener),
  },
  ...(Platform.OS === 'android' && {
    ForegroundServiceAndroid: {
      setEnabled: jest.fn(),
      showStatus: jest.fn(),
      requestBatteryExemption: mockResolved(),
    },
  }),
  Networking: createNetworkingModule(),
  WebSocketModule: createWebSocketModule(),
  FileReaderModule: {},
  ReactNativeBlobUtil: createBlobUtilModule(),
  RNAsyncStorage: createAsyncStorageModule(),
  RNKeychainManager: createKeychainModule(),
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNCNetInfo: {
    configure: jest.fn(),
    getCurrentState: async () => ({
      type: 'wifi',
      isConnected: true,
      details: { isConnectionExpensive: false },
    }),
  },
  RNCGeolocation: {
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  },
  RNPermissions: {
    check: mockResolved('granted'),
    request: mockResolved('granted'),
    checkMultiple: jest.fn(grantAll),
    requestMultiple: jest.fn(grantAll),
    checkLocationAccuracy: mockResolved('full'),
    canUseFullScreenIntent: mockResolved(true),
    openSettings: mockResolved(),
  },
  NotifeeApiModule: {
    ANDROID_API_LEVEL: 36,
    createChannels: mockResolved(),
    getChannel: mockResolved({ bypassDnd: true, blocked: false }),
    displayNotification: mockResolved(),
    cancelNotification: mockResolved(),
    cancelAllNotificationsWithIds: mockResolved(),
    cancelAllNotifications: mockResolved(),
    getInitialNotification: mockResolved(null),
    getNotificationSettings: mockResolved({ authorizationStatus: 1, ios: {} }),
    requestPermission: mockResolved({}),
    openNotificationSettings: mockResolved(),
    isBatteryOptimizationEnabled: mockResolved(false),
  },
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  ImageResizer: { createResizedImage: jest.fn() },
  RNDocumentPicker: { pick: jest.fn(), keepLocalCopy: jest.fn() },
  RNCClipboard: { setString: jest.fn() },
  RNMapsAirModule: {
    getCamera: mockResolved({
      center: { latitude: 41.88, longitude: -87.63 },
      zoom: 14,
    }),
  },
});

const createCommonMethods = () => ({
  getConstants: () => ({}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

export const nativeModules = createModules();

/** Resets in place, because libraries keep a reference to their module. */
export function resetNativeModules() {
  for (const [name, methods] of Object.entries(createModules())) {
    Object.assign(nativeModules[name], createCommonMethods(), methods);
  }
}

resetNativeModules();

export function setBuildSettings(overrides: object) {
  const { getBuildSettings } = nativeModules.TurnoutModule;
  getBuildSettings.mockReturnValue({ ...getBuildSettings(), ...overrides });
}

export function emitPosition(coords: object = {}, timestamp = Date.now()) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {
      latitude: 41.88,
      longitude: -87.63,
      accuracy: 5,
      heading: 90,
      speed: 10,
      ...coords,
    },
    timestamp,
  });
}

export function mockPickedDocument(metadata: object, contents: string) {
  const { pick, keepLocalCopy } = nativeModules.RNDocumentPicker;
  pick.mockResolvedValue([{ uri: 'content://documents/1', ...metadata }]);
  keepLocalCopy.mockImplementation(async () => [
    { status: 'success', localUri: writePickerFile('copy', contents) },
  ]);
}

export const getLastNotification = () =>
  nativeModules.NotifeeApiModule.displayNotification.mock.lastCall?.[0];
