import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, showToast } from '../../components/common';
import { DutyBanner } from '../../components/duty/DutyBanner';
import { DutyToggle } from '../../components/duty/DutyToggle';
import { MapBoard } from '../../components/map/MapBoard';
import { useClient } from '../../hooks/useClient';
import { useMembership } from '../../hooks/useOrg';
import type { TabParams } from '../../types/navigation';
import { pinOfRoute } from '../../utils/routePin';

export function MapScreen({
  navigation,
  route: { params },
}: BottomTabScreenProps<TabParams, 'Map'>) {
  const { t } = useTranslation();
  const { positions } = useClient();
  const membership = useMembership();
  useFocusEffect(useCallback(() => positions.show(), [positions]));

  const target = useMemo(() => {
    const pin = pinOfRoute(params);
    return params?.userId ? { userId: params.userId } : pin ? { pin } : null;
  }, [params]);
  // The params are a request, used once: coming back to the tab must not repeat it.
  useEffect(() => {
    if (target || params?.lat !== undefined) {
      navigation.replaceParams({});
      if (!target) {
        showToast(t('map.pin.invalid'), 'warning');
      }
    }
  }, [navigation, params, target, t]);

  return (
    <Screen
      layout="full"
      header={
        <Header
          leading="none"
          title={t('map.title')}
          subtitle={membership?.orgName}
          right={<DutyToggle />}
        />
      }
    >
      <DutyBanner />
      <MapBoard key={membership?.orgId} target={target} />
    </Screen>
  );
}
