import { UnitStatus } from '@turnout/contract';
import { countBy, xor } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAgencyList } from '../../hooks/useAgencyList';
import type { UnitBoard } from '../../hooks/useUnitBoard';
import { space } from '../../theme';
import type { UnitFilter } from '../../utils/units';
import { Chip, ChipRow } from '../common';
import { statusLooks } from '../duty/statusLooks';

export function FilterChips({ board }: { board: UnitBoard }) {
  const { units, filter } = board;
  const { agencyIds, statuses } = filter;
  const { t } = useTranslation();
  const agencies = useAgencyList();
  const counts = useMemo<Record<string, number>>(
    () => ({
      ...countBy(units, unit => unit.agency?.id ?? ''),
      ...countBy(units, unit => unit.duty.status),
    }),
    [units],
  );
  function change(part: Partial<UnitFilter>) {
    if (board.selected) {
      board.select(null);
    }
    board.setFilter({ ...filter, ...part });
  }

  return (
    <ChipRow label={t('map.filters')} contentStyle={styles.chips}>
      <Chip
        label={t('map.all')}
        selected={agencyIds.length + statuses.length === 0}
        onPress={() => change({ agencyIds: [], statuses: [] })}
      />
      {agencies.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          dot={color}
          count={counts[id] ?? 0}
          selected={agencyIds.includes(id)}
          onPress={() => change({ agencyIds: xor(agencyIds, [id]) })}
        />
      ))}
      {UnitStatus.options.map(status => (
        <Chip
          key={status}
          label={t(`duty.status.${status}`)}
          icon={statusLooks[status].icon}
          count={counts[status] ?? 0}
          selected={statuses.includes(status)}
          onPress={() => change({ statuses: xor(statuses, [status]) })}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: space.sm },
});
