import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../components/common';
import { DutyBanner } from '../../components/duty/DutyBanner';
import { DutyToggle } from '../../components/duty/DutyToggle';
import { MapBoard } from '../../components/map/MapBoard';
import { useClient } from '../../hooks/useClient';
import { useMapTarget } from '../../hooks/useMapTarget';
import { useMembership } from '../../hooks/useOrg';

export function MapScreen() {
  const { t } = useTranslation();
  const { positions } = useClient();
  const membership = useMembership();
  const target = useMapTarget();
  useFocusEffect(useCallback(() => positions.show(), [positions]));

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
