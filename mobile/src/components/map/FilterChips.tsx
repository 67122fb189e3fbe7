import { countBy, without, xor } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAgencyList } from '../../hooks/useAgencyList';
import { useIsDesk } from '../../hooks/useDesk';
import type { UnitBoard } from '../../hooks/useUnitBoard';
import { space } from '../../theme';
import { Chip, ChipRow } from '../common';

/** A chip for each agency, and one for each status that is being filtered on. */
export function FilterChips({ board }: { board: UnitBoard }) {
  const { units, updateFilter } = board;
  const { agencyIds, statuses } = board.filter;
  const { t } = useTranslation();
  const agencies = useAgencyList();
  // A mouse wheel cannot scroll a row sideways.
  const shouldWrap = useIsDesk();
  const counts = useMemo(
    () => countBy(units, unit => unit.agency?.id ?? ''),
    [units],
  );
  if (units.length === 0 || agencies.length + statuses.length === 0) {
    return null;
  }

  return (
    <ChipRow
      label={t('map.filters')}
      wrap={shouldWrap}
      contentStyle={styles.chips}
    >
      <Chip
        label={t('map.all')}
        selected={!board.hasChipFilter}
        onPress={() => updateFilter({ agencyIds: [], statuses: [] })}
      />
      {statuses.map(status => (
        <Chip
          key={status}
          selected
          label={t(`duty.status.${status}`)}
          onPress={() => updateFilter({ statuses: without(statuses, status) })}
        />
      ))}
      {agencies.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          dot={color}
          count={counts[id] ?? 0}
          selected={agencyIds.includes(id)}
          onPress={() => updateFilter({ agencyIds: xor(agencyIds, [id]) })}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chips: {
    marginHorizontal: 0,
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
});
