import '@turnout/mobile/src/native/polyfills';
import {
  createPhoneDevice,
  createPhoneScreen,
} from '@turnout/mobile/src/native/device';
import { registerApp } from '@turnout/mobile/src/native/registerApp';

// The server of `npm run dev`. The iOS simulator shares the host's loopback; Android needs `adb reverse`.
const serverUrl = 'http://127.0.0.1:3000';

registerApp(createPhoneDevice(serverUrl), createPhoneScreen());
