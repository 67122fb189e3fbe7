import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen } from '../../components/common';
import { PinMap } from '../../components/map/PinMap';
import type { PinParams } from '../../types/navigation';
import { pinOfRoute } from '../../utils/routePin';

export function ViewPinScreen() {
  const { t } = useTranslation();
  const pin = pinOfRoute(useRoute<RouteProp<PinParams, 'ViewPin'>>().params);
  return (
    <Screen layout="full" header={<Header title={t('map.pin.title')} />}>
      {pin ? (
        <PinMap key={`${pin.lat} ${pin.lng}`} pin={pin} />
      ) : (
        <EmptyState
          icon="wrong-location"
          tone="warning"
          title={t('map.pin.invalid')}
          body={t('map.pin.invalidBody')}
        />
      )}
    </Screen>
  );
}
