import { act, fireEvent, screen } from '@testing-library/react-native';
import { MaydayButton } from '@turnout/mobile/src/components/alerts/MaydayButton';
import { ConfirmProvider } from '@turnout/mobile/src/components/common';
import { createStores } from '@turnout/mobile/src/stores';
import { Platform } from 'react-native';
import { renderWithProviders } from './support/providers';

let raiseMayday;

beforeEach(async () => {
  jest.useFakeTimers();
  raiseMayday = jest.fn();
  const stores = createStores();
  stores.duty.setState({
    shift: { orgId: 'org', sharing: true, seenAt: null },
  });
  await renderWithProviders(
    <ConfirmProvider>
      <MaydayButton />
    </ConfirmProvider>,
    { stores, alerts: { raiseMayday } },
  );
});

afterEach(() => jest.useRealTimers());

const fireOnButton = (name, eventName, ...args) =>
  act(async () =>
    fireEvent(screen.getByRole('button', { name }), eventName, ...args),
  );

const advanceTime = ms => act(() => jest.advanceTimersByTimeAsync(ms));

test('a hold of two seconds raises one mayday', async () => {
  await fireOnButton('Mayday', 'pressIn');
  await advanceTime(2000);
  expect(raiseMayday).toHaveBeenCalledTimes(1);
});

test('shorter holds do not add up to a mayday', async () => {
  for (const durationMs of [1900, 1900]) {
    await fireOnButton('Mayday', 'pressIn');
    await advanceTime(durationMs);
    await fireOnButton('Mayday', 'pressOut');
  }
  await advanceTime(5000);
  expect(raiseMayday).not.toHaveBeenCalled();
});

test('a screen reader raises a mayday through a confirmation', async () => {
  await (Platform.OS === 'ios'
    ? fireOnButton('Mayday', 'accessibilityTap')
    : fireOnButton('Mayday', 'accessibilityAction', {
        nativeEvent: { actionName: 'activate' },
      }));
  expect(raiseMayday).not.toHaveBeenCalled();

  await fireOnButton('Send mayday', 'press');
  expect(raiseMayday).toHaveBeenCalledTimes(1);
});
