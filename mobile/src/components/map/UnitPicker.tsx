import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { UnitBoard } from '../../hooks/useUnitBoard';
import type { PlacedUnit } from '../../utils/units';
import { Sheet } from '../common';
import { rowHeight } from './UnitRow';
import { UnitRows } from './UnitRows';

interface UnitPickerProps {
  board: UnitBoard;
  choices: PlacedUnit[];
  onClose(): void;
}

/** Chooses among units at one spot. */
export function UnitPicker({ board, choices, onClose }: UnitPickerProps) {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * 0.6;
  const units = useMemo(() => {
    const ids = new Set(choices.map(({ unit }) => unit.id));
    return board.units.filter(unit => ids.has(unit.id));
  }, [board.units, choices]);
  // Large text wraps, so the rows' height is not known.
  const height = useHasLargeText()
    ? maxHeight
    : Math.min(maxHeight, units.length * rowHeight);

  return (
    <Sheet
      visible
      flush
      title={t('map.pick', { count: units.length })}
      onClose={onClose}
    >
      <View style={{ height }}>
        <UnitRows
          units={units}
          selectedId={board.selected?.id}
          onSelect={selection => {
            onClose();
            board.select(selection);
          }}
        />
      </View>
    </Sheet>
  );
}
