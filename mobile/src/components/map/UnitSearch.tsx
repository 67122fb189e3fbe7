import type { Point } from '@turnout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { UnitBoard } from '../../hooks/useUnitBoard';
import { space } from '../../theme';
import { readCoordinates } from '../../utils/typedCoordinates';
import { SearchBox } from '../common';
import { FilterChips } from './FilterChips';
import { TypedPointOffer } from './TypedPointOffer';

interface UnitSearchProps {
  board: UnitBoard;
  /** Goes to the right of the search box. */
  beside?: ReactNode;
}

/** The search box and, under it, the chips or the point that was typed. */
export function UnitSearch({ board, beside }: UnitSearchProps) {
  const { filter, setFilter, shown, select } = board;
  const { t } = useTranslation();
  const read = readCoordinates(filter.query);
  const found = shown.filter(unit => !unit.duty.maydayId);
  // A callsign such as "1ADM12" looks like a mistyped grid reference.
  const typed = read && ('point' in read || found.length === 0) ? read : null;

  function goTo(point: Point) {
    Keyboard.dismiss();
    setFilter({ ...filter, query: '' });
    select({ pin: { ...point, label: '' } });
  }

  function submit() {
    if (found[0] && found.length === 1) {
      select({ userId: found[0].id });
    } else if (typed && 'point' in typed) {
      goTo(typed.point);
    }
  }

  return (
    <View style={styles.search}>
      <View style={[styles.row, styles.inset]}>
        <View style={styles.box}>
          <SearchBox
            label={t('map.search')}
            placeholder={t('map.searchHint')}
            value={filter.query}
            onChangeText={query => {
              select(null);
              setFilter({ ...filter, query });
            }}
            onSubmitEditing={submit}
          />
        </View>
        {beside}
      </View>
      {typed ? (
        <View style={styles.inset}>
          <TypedPointOffer typed={typed} onGo={goTo} />
        </View>
      ) : (
        board.units.length > 0 && <FilterChips board={board} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.xs, paddingTop: space.sm, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  inset: { marginHorizontal: space.md },
  box: { flex: 1 },
});
