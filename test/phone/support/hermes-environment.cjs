const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');
const vm = require('node:vm');
const { WebSocket } = require('ws');

/** Present in Node 20 to 24, but neither in Hermes nor among React Native's polyfills. */
const missingInHermes = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'ArrayBuffer.prototype.resize',
  'ArrayBuffer.prototype.transfer',
  'Atomics',
  'BroadcastChannel',
  'CompressionStream',
  'DecompressionStream',
  'FinalizationRegistry',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Iterator',
  'Map.groupBy',
  'MessageChannel',
  'Object.groupBy',
  'ReadableStream',
  'SharedArrayBuffer',
  'TextDecoder',
  'WebAssembly',
  'crypto',
  'structuredClone',
];

/** React Native's Jest environment without the built-ins that a phone lacks. */
module.exports = class HermesEnvironment extends ReactNativeEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    for (const name of missingInHermes) {
      vm.runInContext(`delete globalThis.${name}`, this.getVmContext());
    }
    // setup.ts replaces these globals with React Native's; the fake native modules need Node's.
    this.global.nodeNetworking = { fetch, AbortController, WebSocket };
    this.global.setTimeout = (...args) => {
      const timeout = setTimeout(...args);
      this.timeouts.push(timeout);
      return timeout;
    };
  }

  async teardown() {
    // React Query's five-minute garbage collection timers would keep Jest from exiting.
    this.timeouts.forEach(clearTimeout);
    // A request that settles after this point would start another one.
    this.global.setTimeout = () => {};
    await super.teardown();
  }
};
