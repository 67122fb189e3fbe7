import { screen } from '@testing-library/react-native';
import { AppText, Header, Sheet } from '@turnout/mobile/src/components/common';
import { renderWithProviders } from './support/providers';

const getMaxFontScale = text =>
  screen.getByText(text).props.maxFontSizeMultiplier;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a header limits the font scale of its controls', async () => {
  await renderWithProviders(<Header leading="cancel" title="Broadcast" />);
  expect(getMaxFontScale('Cancel')).toBe(1.4);
});

test("a sheet that a header opens does not inherit the header's limit", async () => {
  const sheet = (
    <Sheet visible title="Duty" onClose={jest.fn()}>
      <AppText>Battery</AppText>
    </Sheet>
  );
  await renderWithProviders(<Header title="Comms" right={sheet} />);
  expect(getMaxFontScale('Battery')).toBe(2);
});
