import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {
  createPhoneDevice,
  createPhoneScreen,
} from '@turnout/mobile/src/native/device';
import { registerApp } from '@turnout/mobile/src/native/registerApp';
import { AppRegistry, DeviceEventEmitter, Linking } from 'react-native';

/** The tasks that the last `launchApp` registered, by task key. */
export const headlessTasks = {};

/** Registers the app as index.js does, renders its root component and returns its client. */
export async function launchApp(serverUrl: string) {
  // Updates arrive from real sockets at any time, so they cannot all be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((event, listener) =>
      DeviceEventEmitter.addListener(event, listener),
    );
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((taskKey, getTask) => {
      headlessTasks[taskKey] = getTask();
    });
  const client = registerApp(createPhoneDevice(serverUrl), createPhoneScreen());
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  await renderAsync(<Root />);
  return client;
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export const openUrl = (url: string) =>
  act(async () => DeviceEventEmitter.emit('url', { url }));
