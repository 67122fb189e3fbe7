import type { Pin } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { useCoordinateText } from '../../hooks/usePlaceText';
import { InsetCard, type InsetCardProps } from './InsetCard';

interface PinCardProps extends Pick<InsetCardProps, 'onPress' | 'onLongPress'> {
  pin: Pin;
}

export function PinCard({ pin, ...presses }: PinCardProps) {
  const { t } = useTranslation();
  const coordinateText = useCoordinateText();
  const label = pin.label || t('comms.pin.unnamed');
  return (
    <InsetCard
      icon="place"
      tone="danger"
      title={label}
      detail={coordinateText(pin)}
      label={t('comms.pin.open', { label })}
      {...presses}
    />
  );
}
