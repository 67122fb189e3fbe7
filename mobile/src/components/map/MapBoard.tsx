import { useEffect, useState, type ComponentType } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { MapViewProps } from '../../device/mapView';
import { useBackButton } from '../../hooks/useBackButton';
import { useScreenDevice } from '../../hooks/useClient';
import { useMeasured } from '../../hooks/useMeasured';
import {
  useUnitBoard,
  type Selection,
  type UnitBoard,
} from '../../hooks/useUnitBoard';
import { size, themedStyles } from '../../theme';
import { StatusPicker } from '../duty/StatusPicker';
import { CardDock } from './cards/CardDock';
import { SelectionCard } from './cards/SelectionCard';
import { ListHeading } from './ListHeading';
import { MaydayBanner } from './MaydayBanner';
import { NoMapBanner } from './NoMapBanner';
import { handleHeight, UnitDrawer } from './UnitDrawer';
import { UnitList } from './UnitList';
import { UnitMap } from './UnitMap';
import { rowHeight } from './UnitRow';
import { UnitSearch } from './UnitSearch';

const panelWidth = 340;
const roomForButtons = 130;

/** The map, the list and the card, laid out for the room that its parent gives. */
export function MapBoard({ target }: { target: Selection | null }) {
  const styles = useStyles();
  const { MapView } = useScreenDevice();
  const board = useUnitBoard();
  const [{ width }, onLayout] = useMeasured();
  const { select } = board;
  useEffect(() => {
    if (target) {
      select(target);
    }
  }, [select, target]);
  useBackButton(board.selection ? () => select(null) : undefined);
  const Layout = width >= size.readable ? SideBySide : Stacked;

  return (
    <View style={styles.fill} onLayout={onLayout}>
      <MaydayBanner board={board} />
      {MapView ? (
        width > 0 && <Layout MapView={MapView} board={board} />
      ) : (
        <ListAlone board={board} />
      )}
    </View>
  );
}

interface LayoutProps {
  MapView: ComponentType<MapViewProps>;
  board: UnitBoard;
}

function Stacked({ MapView, board }: LayoutProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [{ height }, onLayout] = useMeasured();
  const [{ height: top }, onTopLayout] = useMeasured();
  const [card, onCardLayout] = useMeasured();
  const [stop, setStop] = useState(1);

  const low = handleHeight * Math.max(1, fontScale * 0.8);
  const high = Math.max(low, height - top);
  const middle = Math.min(low + 2.4 * rowHeight, high);
  const carded = !!(board.selected ?? board.selection?.pin);
  const drawerCovers = stop === 0 ? low : middle;
  const bottom = carded ? card.height : drawerCovers;
  const cramped =
    height - top - bottom < roomForButtons || (stop === 2 && !carded);

  return (
    <>
      <StatusPicker />
      <View style={styles.fill} onLayout={onLayout}>
        {height > 0 && (
          <UnitMap
            MapView={MapView}
            board={board}
            padding={{ top, bottom }}
            buttons={cramped ? 'none' : 'usual'}
            buttonsAbove={bottom}
          />
        )}
        <View style={styles.overMap} onLayout={onTopLayout}>
          <UnitSearch board={board} />
        </View>
        <View style={[styles.foot, carded && styles.hidden]}>
          {height > 0 && (
            <UnitDrawer
              board={board}
              stops={[low, middle, high]}
              stop={stop}
              onStop={setStop}
            />
          )}
        </View>
        <CardDock onLayout={onCardLayout}>
          <SelectionCard board={board} />
        </CardDock>
      </View>
    </>
  );
}

function SideBySide({ MapView, board }: LayoutProps) {
  const styles = useStyles();
  const [card, onCardLayout] = useMeasured();
  return (
    <View style={[styles.fill, styles.row]}>
      <View style={styles.panel}>
        <Panel board={board} />
      </View>
      <View style={styles.fill}>
        <UnitMap
          MapView={MapView}
          board={board}
          padding={{ top: 0, bottom: card.height }}
          buttons="full"
          buttonsAbove={0}
        />
        <CardDock onLayout={onCardLayout}>
          <SelectionCard board={board} />
        </CardDock>
      </View>
    </View>
  );
}

function ListAlone({ board }: { board: UnitBoard }) {
  const styles = useStyles();
  return (
    <View style={[styles.fill, styles.surface]}>
      <NoMapBanner />
      <Panel board={board} />
      <CardDock>
        <SelectionCard board={board} />
      </CardDock>
    </View>
  );
}

function Panel({ board }: { board: UnitBoard }) {
  return (
    <>
      <StatusPicker />
      <UnitSearch board={board} />
      <ListHeading board={board} />
      <UnitList board={board} />
    </>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  surface: { backgroundColor: colors.card },
  overMap: { pointerEvents: 'box-none' },
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  hidden: { display: 'none' },
  panel: {
    width: panelWidth,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
}));
