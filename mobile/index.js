import './src/native/polyfills';
import { getConfiguredServerUrl } from './src/native/buildSettings';
import { createPhoneDevice, createPhoneScreen } from './src/native/device';
import { registerApp } from './src/native/registerApp';

registerApp(createPhoneDevice(getConfiguredServerUrl()), createPhoneScreen());
