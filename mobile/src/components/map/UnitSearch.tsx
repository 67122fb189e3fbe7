import type { Point } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsDesk } from '../../hooks/useDesk';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { UnitBoard } from '../../hooks/useUnitBoard';
import { radius, shadow, space } from '../../theme';
import { matchUnits, searchUnits } from '../../utils/units';
import { MaydayButton } from '../alerts/MaydayButton';
import { SearchBox } from '../common';
import { TypedPointOffer } from './TypedPointOffer';

interface UnitSearchProps {
  board: UnitBoard;
  /** Leaves only the mayday button. */
  isCollapsed?: boolean;
}

/** The search box and the typed point. The mayday button sits beside it, where no drawer, card or keyboard covers it. */
export function UnitSearch({ board, isCollapsed }: UnitSearchProps) {
  const { units, filter, updateFilter, select } = board;
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const hasLargeText = useHasLargeText();

  function selectPoint(point: Point) {
    Keyboard.dismiss();
    updateFilter({ query: '' });
    select({ pin: { ...point, label: '' } });
  }

  function selectOnlyResult() {
    // The board's results are debounced, and may predate the last keystroke.
    const { shown, typedPoint } = searchUnits(units, filter);
    const [match, ...otherMatches] = matchUnits(shown, filter.query);
    if (typedPoint && 'point' in typedPoint) {
      selectPoint(typedPoint.point);
    } else if (match && otherMatches.length === 0) {
      select({ userId: match.id });
    }
  }

  return (
    <View style={styles.search}>
      <View style={styles.row}>
        <View style={[styles.box, isCollapsed && styles.hidden]}>
          <SearchBox
            label={t('map.search')}
            placeholder={t(
              hasLargeText ? 'map.shortSearchHint' : 'map.searchHint',
            )}
            value={filter.query}
            onChangeText={query => updateFilter({ query })}
            onSubmitEditing={selectOnlyResult}
          />
        </View>
        {!isDesk && <MaydayButton />}
      </View>
      {board.typedPoint && (
        <TypedPointOffer typed={board.typedPoint} onGo={selectPoint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  box: { ...shadow.sm, flex: 1, borderRadius: radius.md },
  hidden: { display: 'none' },
});
