import {
  act,
  configure,
  fireEvent,
  screen,
} from '@testing-library/react-native';
import { SignInScreen } from '@turnout/mobile/src/screens/auth/SignInScreen';
import { DeviceEventEmitter } from 'react-native';
import { renderWithProviders } from '../support/providers';

configure({ asyncUtilTimeout: 30_000 });

const emitDeviceEvent = (name, event) =>
  act(async () => DeviceEventEmitter.emit(name, event));

beforeEach(() =>
  renderWithProviders(<SignInScreen />, {
    device: { serverUrl: 'https://turnout.example.org' },
    session: { requestCode: async () => {} },
  }),
);

test('the back button returns from the code step with the address kept', async () => {
  const addressField = screen.getByLabelText('Phone or e-mail');
  await act(async () =>
    fireEvent.changeText(addressField, 'chief@example.org'),
  );
  await act(async () => fireEvent(addressField, 'submitEditing'));
  await screen.findByLabelText('Sign-in code');

  await emitDeviceEvent('hardwareBackPress', {});

  expect(screen.getByLabelText('Phone or e-mail')).toHaveDisplayValue(
    'chief@example.org',
  );
});

test('the hero collapses while the keyboard is visible', async () => {
  const tagline = 'Unit map and team messaging';

  await emitDeviceEvent('keyboardDidShow', {
    endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 },
  });
  expect(screen.queryByText(tagline)).not.toBeOnTheScreen();

  await emitDeviceEvent('keyboardDidHide', {});
  expect(screen.getByText(tagline)).toBeOnTheScreen();
});
