import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNearestFirst } from '../../hooks/useNearestFirst';
import type { UnitBoard } from '../../hooks/useUnitBoard';
import { noFilter } from '../../utils/units';
import { Button, LoadingState } from '../common';
import { NoUnitsState } from './NoUnitsState';
import { UnitRows } from './UnitRows';

/** The units that pass the filter. It fills its parent. */
export function UnitList({ board }: { board: UnitBoard }) {
  const { t } = useTranslation();
  const units = useNearestFirst(board.shown, board.units);
  return (
    <View role="region" aria-label={t('map.list.label')} style={styles.fill}>
      {units.length > 0 ? (
        <UnitRows
          units={units}
          selectedId={board.selected?.id}
          scrollResetKey={board.appliedFilter}
          onSelect={board.select}
        />
      ) : (
        <ScrollView focusable contentContainerStyle={styles.middle}>
          <EmptyList board={board} />
        </ScrollView>
      )}
    </View>
  );
}

function EmptyList({ board }: { board: UnitBoard }) {
  const { t } = useTranslation();
  if (!board.loaded) {
    return <LoadingState />;
  }
  return board.units.length === 0 ? (
    <NoUnitsState />
  ) : (
    <Button
      variant="text"
      icon="filter-alt-off"
      label={t('map.clearFilters')}
      onPress={() => board.updateFilter(noFilter)}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
