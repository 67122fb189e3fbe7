import { FlashList } from '@shopify/flash-list';
import { renderAsync, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

const createList = data => (
  <FlashList
    data={data}
    keyExtractor={item => item}
    renderItem={({ item }) => <Text>{item}</Text>}
  />
);

const findLayoutHandler = element =>
  element.props.onLayout ?? findLayoutHandler(element.parent);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the patched FlashList ignores a row's layout event that arrives after the row was removed", async () => {
  await renderAsync(createList(['E-12', 'P-7']));
  const onLayout = findLayoutHandler(screen.getByText('P-7'));

  await screen.rerenderAsync(createList(['E-12']));

  const layout = { width: 400, height: 60 };
  expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
});

test('the patched FlashList keeps its rows in data order in a browser', async () => {
  await renderAsync(createList(['E-2', 'E-3']));
  const platform = jest.replaceProperty(Platform, 'OS', 'web');

  await screen.rerenderAsync(createList(['E-1', 'E-2', 'E-3']));
  platform.restore();

  const rows = screen.getAllByText(/^E-/).map(row => row.props.children);
  expect(rows).toEqual(['E-1', 'E-2', 'E-3']);
});
