import type { Pin } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../common';
import { CoordinateLine } from './CoordinateLine';
import { Facts, FromMe } from './Facts';
import { PlaceCard } from './PlaceCard';
import { SharePinButton } from './SharePinButton';

export function PinCard({ pin, onClose }: { pin: Pin; onClose?(): void }) {
  const { t } = useTranslation();
  return (
    <PlaceCard
      label={t('map.pin.title')}
      emblem={<IconCircle name="place" size={40} />}
      title={pin.label || t('map.pin.title')}
      onClose={onClose}
    >
      <Facts>
        <FromMe to={pin} />
      </Facts>
      <CoordinateLine point={pin} />
      <SharePinButton {...pin} />
    </PlaceCard>
  );
}
