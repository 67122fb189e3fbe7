import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useOwnFix } from '../../hooks/useFixes';
import { useNow } from '../../hooks/useNow';
import type { Selection } from '../../hooks/useUnitBoard';
import { themedStyles } from '../../theme';
import type { MapUnit } from '../../utils/units';
import { RowClock } from './RowClock';
import { UnitRow } from './UnitRow';

interface UnitRowsProps {
  units: MapUnit[];
  selectedId: string | undefined;
  /** Scrolls to the top when it changes. */
  scrollResetKey?: unknown;
  onSelect(selection: Selection): void;
}

// Holding the first row in place would leave a new mayday scrolled out of sight above it.
const anchoredAtTop = { disabled: true };

export function UnitRows({
  units,
  selectedId,
  scrollResetKey,
  onSelect,
}: UnitRowsProps) {
  const styles = useStyles();
  const list = useRef<FlashListRef<MapUnit>>(null);
  const from = useOwnFix(useNow());
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <RowClock>
      <FlashList
        ref={list}
        nestedScrollEnabled
        contentContainerStyle={styles.content}
        data={units}
        keyExtractor={unit => unit.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={anchoredAtTop}
        renderItem={({ item }) => (
          <UnitRow
            unit={item}
            from={from}
            selected={item.id === selectedId}
            onSelect={onSelect}
          />
        )}
      />
    </RowClock>
  );
}

const useStyles = themedStyles(colors => ({
  // Without an opaque background, a browser makes compositor layers for each row.
  content: { backgroundColor: colors.card },
}));
