import { View } from 'react-native';
import type { UnitBoard } from '../../hooks/useUnitBoard';
import { space, themedStyles } from '../../theme';
import { StatusPicker } from '../duty/StatusPicker';
import { SelectionCard } from './cards/SelectionCard';
import { FilterChips } from './FilterChips';
import { ListHeading } from './ListHeading';
import { NoMapBanner } from './NoMapBanner';
import { UnitList } from './UnitList';
import { UnitSearch } from './UnitSearch';

/** The layout of a build with no map. A card takes its height from the list, so it covers no control. */
export function ListOnlyLayout({ board }: { board: UnitBoard }) {
  const styles = useStyles();
  return (
    <View style={styles.layout}>
      <NoMapBanner />
      <StatusPicker />
      <UnitSearch board={board} />
      <View style={styles.list}>
        <FilterChips board={board} />
        <ListHeading board={board} />
        <UnitList board={board} />
      </View>
      {board.hasSelection && (
        <View style={styles.cardArea}>
          <SelectionCard board={board} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  layout: { flex: 1, backgroundColor: colors.card },
  list: { flex: 1, gap: space.xs, marginTop: space.xs, overflow: 'hidden' },
  cardArea: {
    flexShrink: 1,
    alignItems: 'center',
    padding: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
