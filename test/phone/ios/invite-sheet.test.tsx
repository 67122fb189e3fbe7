import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { InviteSheet } from '@turnout/mobile/src/components/admin/InviteSheet';
import { Share } from 'react-native';
import { renderWithProviders } from '../support/providers';

const invite = {
  code: 'ACD347',
  link: 'https://turnout.example.org/join/ACD347',
  role: 'member',
  uses: 0,
  maxUses: 10,
  expiresAt: '2030-01-01T00:00:00Z',
};
const waitOptions = { timeout: 30_000 };

test('the invite sheet is hidden while the system share sheet is open', async () => {
  let dismissShareSheet;
  jest.spyOn(Share, 'share').mockReturnValue(
    new Promise(resolve => {
      dismissShareSheet = resolve;
    }),
  );
  await renderWithProviders(
    <InviteSheet invite={invite} onClose={jest.fn()} />,
  );

  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Share' })),
  );
  await waitFor(
    () => expect(screen.queryByText(invite.code)).not.toBeOnTheScreen(),
    waitOptions,
  );
  await act(async () => dismissShareSheet({ action: Share.dismissedAction }));

  expect(
    await screen.findByText(invite.code, {}, waitOptions),
  ).toBeOnTheScreen();
});
