import type { Point } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { useCoordinateText } from '../../hooks/usePlaceText';
import type { TypedPoint } from '../../utils/typedCoordinates';
import { Banner, Card, LinkRow } from '../common';

interface TypedPointOfferProps {
  typed: TypedPoint;
  onGo(point: Point): void;
}

/** Offers a typed point and says how it was read, or says why it is no place. */
export function TypedPointOffer({ typed, onGo }: TypedPointOfferProps) {
  const { t } = useTranslation();
  const coordinateText = useCoordinateText();
  if ('fault' in typed) {
    return (
      <Banner
        tone="warning"
        icon="wrong-location"
        title={t('map.typed.refused')}
        body={t(`map.typed.fault.${typed.fault}`)}
      />
    );
  }
  return (
    <Card flush>
      <LinkRow
        icon="place"
        title={t('map.typed.go', { place: coordinateText(typed.point) })}
        subtitle={t(`map.typed.read.${typed.notation}`, { echo: typed.echo })}
        onPress={() => onGo(typed.point)}
      />
    </Card>
  );
}
