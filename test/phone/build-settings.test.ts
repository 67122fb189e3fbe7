import { getConfiguredServerUrl } from '@turnout/mobile/src/native/buildSettings';
import { setBuildSettings } from './support/native-modules';

test.each([
  ['turnout.example.org', 'https://turnout.example.org'],
  [' Turnout.Example.ORG ', 'https://turnout.example.org'],
  ['https://turnout.example.org/', 'https://turnout.example.org'],
  ['turnout.example.org:8443', 'https://turnout.example.org:8443'],
])('converts SERVER_HOST %j to %s', (serverHost, expected) => {
  setBuildSettings({ serverHost });
  expect(getConfiguredServerUrl()).toBe(expected);
});

test.each(['', 'http://turnout.example.org', 'turnout.example.org/api'])(
  'rejects SERVER_HOST %j',
  serverHost => {
    setBuildSettings({ serverHost });
    expect(getConfiguredServerUrl).toThrow('SERVER_HOST');
  },
);
