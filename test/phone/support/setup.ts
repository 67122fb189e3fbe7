import {
  AppState,
  Dimensions,
  NativeModules,
  Platform,
  UIManager,
} from 'react-native';
import { removeSandbox } from './file-system';
import { nativeModules, resetNativeModules } from './native-modules';

// Nitro modules are C++ objects, so these two libraries are mocked at their JS interface.
jest.mock('react-native-vision-camera', () => require('./camera'));
jest.mock('react-native-vision-camera-barcode-scanner', () =>
  require('./camera'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

Object.assign(NativeModules, nativeModules);
Object.assign(Platform.constants, {
  Version: 36,
  Manufacturer: 'samsung',
  Model: 'XCover7',
  osVersion: '26.1',
});
const screenSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: screenSize, screen: screenSize });
AppState.currentState = 'active';
// react-native-maps detects the Google Maps pod by this view manager.
jest
  .mocked(UIManager.hasViewManagerConfig)
  .mockImplementation(name => name === 'AIRGoogleMap');

// The preset skips InitializeCore, which installs navigator, URL, FormData, XMLHttpRequest and WebSocket.
/* eslint-disable @react-native/no-deep-imports -- these have no top-level export */
require('react-native/Libraries/Core/setUpNavigator');
require('react-native/Libraries/Core/setUpXHR');
/* eslint-enable @react-native/no-deep-imports */

// On Node 24, Jest reads each lazy global after it has reset the module registry.
// FileReader would then fail to find its native module, so it is loaded now.
NativeModules.FileReaderModule = {};
void globalThis.FileReader;

// Without this hook, react-native-get-random-values assumes a remote debugger and warns.
globalThis.nativeCallSyncHook = jest.fn();
require('@turnout/mobile/src/native/polyfills');

beforeEach(resetNativeModules);
afterAll(removeSandbox);
