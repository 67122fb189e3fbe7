import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  ConfirmDialog,
  Sheet,
  showToast,
  Toasts,
} from '@turnout/mobile/src/components/common';
import { useState } from 'react';
import { Button } from 'react-native';
import { renderWithProviders } from './support/providers';

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  jest.useRealTimers();
});

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('two presses before the next render run the confirmed action once', async () => {
  const action = jest.fn();
  await renderWithProviders(
    <ConfirmDialog
      icon="warning"
      title="Send this alert?"
      confirmLabel="Send"
      action={action}
      onAnswer={jest.fn()}
    />,
  );
  const sendButton = screen.getByRole('button', { name: 'Send' });

  await act(async () => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  expect(action).toHaveBeenCalledTimes(1);
});

describe('a toast raised while a sheet is open', () => {
  function SheetScreen() {
    const [isOpen, setOpen] = useState(false);
    return (
      <>
        <Button title="Open" onPress={() => setOpen(true)} />
        <Sheet visible={isOpen} title="Attach" onClose={() => setOpen(false)} />
        <Toasts />
      </>
    );
  }

  beforeEach(async () => {
    await renderWithProviders(<SheetScreen />);
    await pressButton(/open/i);
    await act(async () => showToast('Too large', 'danger'));
  });

  test("is drawn in the sheet's layer", () => {
    const [layer] = screen.getAllByLabelText('Attach');
    expect(within(layer).getByText('Too large')).toBeOnTheScreen();
  });

  test('stays on screen when the sheet closes', async () => {
    await pressButton('Close');
    expect(screen.getByText('Too large')).toBeOnTheScreen();
  });
});
