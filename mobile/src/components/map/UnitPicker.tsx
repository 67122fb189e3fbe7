import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { UnitBoard } from '../../hooks/useUnitBoard';
import { Sheet } from '../common';
import { rowHeight } from './UnitRow';
import { UnitRows } from './UnitRows';

interface UnitPickerProps {
  board: UnitBoard;
  ids: string[];
  onClose(): void;
}

/** Chooses among units at one spot. */
export function UnitPicker({ board, ids, onClose }: UnitPickerProps) {
  const { t } = useTranslation();
  const tallest = useWindowDimensions().height * 0.6;
  const units = useMemo(() => {
    const here = new Set(ids);
    return board.units.filter(unit => here.has(unit.id));
  }, [board.units, ids]);

  return (
    <Sheet
      visible
      flush
      title={t('map.pick', { count: units.length })}
      onClose={onClose}
    >
      <View style={{ height: Math.min(tallest, units.length * rowHeight) }}>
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
