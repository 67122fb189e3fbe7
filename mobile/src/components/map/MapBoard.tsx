import { useEffect } from 'react';
import { View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useScreenDevice } from '../../hooks/useClient';
import { useMeasured } from '../../hooks/useMeasured';
import { useUnitBoard, type Selection } from '../../hooks/useUnitBoard';
import { size, space, themedStyles } from '../../theme';
import { StatusPicker } from '../duty/StatusPicker';
import { CardDock } from './cards/CardDock';
import { SelectionCard } from './cards/SelectionCard';
import { DrawerLayout } from './DrawerLayout';
import { FilterChips } from './FilterChips';
import { ListHeading } from './ListHeading';
import { ListOnlyLayout } from './ListOnlyLayout';
import { MaydayBanner } from './MaydayBanner';
import { UnitList } from './UnitList';
import { UnitMap, type MapLayoutProps } from './UnitMap';
import { UnitSearch } from './UnitSearch';

const panelWidth = 340;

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
  const Layout = width >= size.readable ? SideBySideLayout : DrawerLayout;

  return (
    <View style={styles.fill} onLayout={onLayout}>
      <MaydayBanner board={board} />
      {MapView ? (
        width > 0 && <Layout MapView={MapView} board={board} />
      ) : (
        <ListOnlyLayout board={board} />
      )}
    </View>
  );
}

function SideBySideLayout({ MapView, board }: MapLayoutProps) {
  const styles = useStyles();
  const [chips, onChipsLayout] = useMeasured();
  const [card, onCardLayout] = useMeasured();
  return (
    <View style={[styles.fill, styles.row]}>
      <View style={styles.panel}>
        <StatusPicker />
        <View style={styles.panelHead}>
          <UnitSearch board={board} />
          <ListHeading board={board} />
        </View>
        <UnitList board={board} />
      </View>
      <View style={styles.fill}>
        <UnitMap
          MapView={MapView}
          board={board}
          padding={{ top: chips.height, bottom: card.height }}
          buttonInsets={{ top: chips.height, bottom: 0 }}
        />
        <View style={styles.chips} onLayout={onChipsLayout}>
          <FilterChips board={board} />
        </View>
        <CardDock style={styles.besideButtons} onLayout={onCardLayout}>
          <SelectionCard board={board} />
        </CardDock>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  chips: { paddingTop: space.md, pointerEvents: 'box-none' },
  besideButtons: { alignItems: 'flex-start', paddingRight: 80 },
  panelHead: { gap: space.xs, paddingVertical: space.xs },
  panel: {
    width: panelWidth,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.card,
  },
}));
