import { act, fireEvent, screen } from '@testing-library/react-native';
import { OrphanedMessagesDialog } from '@turnout/mobile/src/components/comms/OrphanedMessagesDialog';
import { textSharing } from '@turnout/mobile/src/native/sharing';
import { createStores } from '@turnout/mobile/src/stores';
import { renderWithProviders } from './support/providers';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the texts of all orphaned messages are copied with one press', async () => {
  const copy = jest.spyOn(textSharing, 'copy').mockResolvedValue();
  const stores = createStores();
  stores.connection.setState({ phase: 'live' });
  stores.outbox.setState({
    items: ['Two patients', 'Hydrant is dry'].map(text => ({
      clientId: text,
      route: 'sendMessage',
      state: 'failed',
      payload: { conversationId: 'left-group', kind: 'text', text },
    })),
  });
  await renderWithProviders(<OrphanedMessagesDialog />, { stores });

  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Copy text' })),
  );

  expect(copy).toHaveBeenCalledWith('Two patients\n\nHydrant is dry');
});
