import { act, screen } from '@testing-library/react-native';
import { defaultPolicy } from '@turnout/contract';
import { ListHeading } from '@turnout/mobile/src/components/map/ListHeading';
import { UnitBoardProvider } from '@turnout/mobile/src/components/map/UnitBoardProvider';
import { UnitMapButtons } from '@turnout/mobile/src/components/map/UnitMapButtons';
import { useMapSnapshot } from '@turnout/mobile/src/hooks/useFixes';
import { useMapCamera } from '@turnout/mobile/src/hooks/useMapCamera';
import { useUnitBoard } from '@turnout/mobile/src/hooks/useUnitBoard';
import { createStores } from '@turnout/mobile/src/stores';
import { noFilter } from '@turnout/mobile/src/utils/units';
import { keyBy, range } from 'es-toolkit';
import { renderWithProviders } from './support/providers';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

describe('unit board', () => {
  let stores;
  let board;
  let camera;
  let drawnFixes;

  function Board() {
    board = useUnitBoard();
    camera = useMapCamera();
    drawnFixes = useMapSnapshot(camera.viewport).fixes;
    return <ListHeading board={board} />;
  }

  /** A snapshot is incomplete while its cursor has a `page`. */
  function setDirectory({ unitCount, page }) {
    const userIds = range(unitCount).map(slot => `user-${slot}`);
    const createTable = fields =>
      keyBy(
        userIds.map(userId => ({ userId, ...fields })),
        row => row.userId,
      );
    const directory = {
      cursor: { page },
      org: { policy: defaultPolicy },
      agencies: {},
      members: createTable({ status: 'active' }),
      duties: createTable({ onDuty: true }),
    };
    return act(async () =>
      stores.directory.setState({ byOrg: { org: directory } }),
    );
  }

  function setFixes(count) {
    const fixes = new Map(range(count).map(slot => [slot, { slot }]));
    return act(async () => stores.positions.setState({ fixes }));
  }

  const advanceTime = ms => act(() => jest.advanceTimersByTimeAsync(ms));

  beforeEach(async () => {
    stores = createStores();
    stores.session.setState({ activeOrgId: 'org' });
    await renderWithProviders(
      <UnitBoardProvider>
        <Board />
      </UnitBoardProvider>,
      { stores, clock: { now: Date.now } },
    );
  });

  test('a change of organization clears the filter and the selection', async () => {
    await setDirectory({ unitCount: 1 });
    await act(async () => {
      board.updateFilter({ query: 'E-12' });
      board.select({ userId: 'user-0' });
    });
    await act(async () => stores.session.setState({ activeOrgId: 'other' }));
    expect(board).toMatchObject({ filter: noFilter, selection: null });
  });

  test('lists units while snapshot pages keep arriving', async () => {
    for (const unitCount of range(1, 10)) {
      await setDirectory({ unitCount, page: 'm' });
      await advanceTime(300);
    }
    expect(board.units).not.toHaveLength(0);
  });

  test('does not give the count of an incomplete snapshot', async () => {
    await setDirectory({ unitCount: 2, page: 'm' });
    await advanceTime(1000);
    expect(screen.getByRole('heading')).toHaveTextContent('Loading units…');
  });

  test("gives the count as soon as the snapshot's last page arrives", async () => {
    await setDirectory({ unitCount: 2, page: 'm' });
    await setDirectory({ unitCount: 3 });
    expect(screen.getByRole('heading')).toHaveTextContent('3 units on duty');
  });

  test('does not throttle the first fixes', async () => {
    await setFixes(1000);
    await advanceTime(1);
    expect(drawnFixes.size).toBe(1000);
  });

  test('a new viewport takes the fixes that were being throttled', async () => {
    await setFixes(1000);
    await advanceTime(1);
    await setFixes(1001);
    await advanceTime(500);
    expect(drawnFixes.size).toBe(1000);

    await act(async () => camera.onViewport({ zoom: 12 }));
    expect(drawnFixes.size).toBe(1001);
  });
});

test.each([
  [60, []],
  [100, ['Center on me']],
  [200, ['Fit all units', 'Center on me']],
])(
  'a free height of %d holds the map buttons %j',
  async (availableHeight, expected) => {
    await renderWithProviders(
      <UnitMapButtons
        camera={{ viewport: {} }}
        bottomInset={0}
        availableHeight={availableHeight}
        onFitAll={jest.fn()}
      />,
    );
    const labels = screen
      .queryAllByRole('button')
      .map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(expected);
  },
);
