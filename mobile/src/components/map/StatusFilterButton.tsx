import { UnitStatus } from '@turnout/contract';
import { countBy, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnitBoard } from '../../hooks/useUnitBoard';
import { ChoiceRow, IconButton, Sheet } from '../common';
import { statusLooks } from '../duty/statusLooks';

export function StatusFilterButton({ board }: { board: UnitBoard }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="filter-list"
        variant={board.filter.statuses.length > 0 ? 'tinted' : 'plain'}
        label={t('map.statusFilter')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <StatusFilterSheet board={board} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface StatusFilterSheetProps {
  board: UnitBoard;
  onClose(): void;
}

function StatusFilterSheet({ board, onClose }: StatusFilterSheetProps) {
  const { t } = useTranslation();
  const { statuses } = board.filter;
  const counts = countBy(board.units, unit => unit.duty.status);
  return (
    <Sheet visible flush title={t('map.statusFilter')} onClose={onClose}>
      {UnitStatus.options.map(status => (
        <ChoiceRow
          key={status}
          multiple
          {...statusLooks[status]}
          title={t(`duty.status.${status}`)}
          subtitle={t('map.unitCount', { count: counts[status] ?? 0 })}
          selected={statuses.includes(status)}
          onPress={() =>
            board.updateFilter({ statuses: xor(statuses, [status]) })
          }
        />
      ))}
    </Sheet>
  );
}
