import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { useMapNow, useOwnFix } from '../../hooks/useFixes';
import type { Selection } from '../../hooks/useUnitBoard';
import type { MapUnit } from '../../utils/units';
import { UnitRow } from './UnitRow';

interface UnitRowsProps {
  units: MapUnit[];
  selectedId: string | undefined;
  /** Keeps the scroll offset across remounts. */
  scrollOffsetRef?: RefObject<number>;
  /** Scrolls to the top when it changes. */
  scrollResetKey?: unknown;
  onSelect(selection: Selection): void;
}

// Holding the first row in place would leave a new mayday scrolled out of sight above it.
const anchoredAtTop = { disabled: true };

export function UnitRows({
  units,
  selectedId,
  scrollOffsetRef,
  scrollResetKey,
  onSelect,
}: UnitRowsProps) {
  const list = useRef<FlashListRef<MapUnit>>(null);
  const now = useMapNow();
  const from = useOwnFix(now);
  const scrollTo = (offset = 0) =>
    list.current?.scrollToOffset({ offset, animated: false });
  useEffect(() => scrollTo(0), [scrollResetKey]);

  return (
    <FlashList
      ref={list}
      nestedScrollEnabled
      data={units}
      keyExtractor={unit => unit.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={anchoredAtTop}
      onLoad={() => scrollTo(scrollOffsetRef?.current)}
      onScroll={({ nativeEvent }) => {
        if (scrollOffsetRef) {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }
      }}
      renderItem={({ item }) => (
        <UnitRow
          unit={item}
          now={now}
          from={from}
          selected={item.id === selectedId}
          onSelect={onSelect}
        />
      )}
    />
  );
}
