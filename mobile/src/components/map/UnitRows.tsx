import { FlashList } from '@shopify/flash-list';
import { useOwnFix } from '../../hooks/useFixes';
import { useNow } from '../../hooks/useNow';
import type { Selection } from '../../hooks/useUnitBoard';
import type { MapUnit } from '../../utils/units';
import { UnitRow } from './UnitRow';

interface UnitRowsProps {
  units: MapUnit[];
  selectedId: string | undefined;
  onSelect(selection: Selection): void;
}

// Holding the first row in place would leave a new mayday scrolled out of sight above it.
const anchoredAtTop = { disabled: true };

export function UnitRows({ units, selectedId, onSelect }: UnitRowsProps) {
  const now = useNow(2000);
  const from = useOwnFix(now);
  return (
    <FlashList
      data={units}
      keyExtractor={unit => unit.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={anchoredAtTop}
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
