import type { UnitBoard } from '../../../hooks/useUnitBoard';
import { PinCard } from './PinCard';
import { UnitCard } from './UnitCard';

export function SelectionCard({ board }: { board: UnitBoard }) {
  const { selected, selection, select } = board;
  const close = () => select(null);
  if (selected) {
    return <UnitCard unit={selected} onClose={close} />;
  }
  return selection?.pin && <PinCard pin={selection.pin} onClose={close} />;
}
