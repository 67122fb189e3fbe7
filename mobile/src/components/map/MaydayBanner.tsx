import { useTranslation } from 'react-i18next';
import { useOwnId } from '../../hooks/useOrg';
import type { UnitBoard } from '../../hooks/useUnitBoard';
import { Banner } from '../common';

/** Names those in trouble, wherever the map is looking. Each press shows the next of them. */
export function MaydayBanner({ board }: { board: UnitBoard }) {
  const { t } = useTranslation();
  const ownId = useOwnId();
  const calling = board.units.filter(
    ({ id, duty }) => duty.maydayId && id !== ownId,
  );
  const shownAt = calling.findIndex(unit => unit === board.selected);
  const next = calling[(shownAt + 1) % calling.length];
  return (
    next && (
      <Banner
        flush
        tone="danger"
        icon="sos"
        title={t('map.maydayFrom', {
          callsigns: calling.map(unit => unit.callsign).join(', '),
        })}
        action={{
          label: t('map.show'),
          onPress: () => board.select({ userId: next.id }),
        }}
      />
    )
  );
}
