import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common';
import type { TabParams } from '../types/navigation';
import { pinOfRoute } from '../utils/routePin';
import type { Selection } from './useUnitBoard';

/** The unit or pin in the Map route's params. Clears the params, so that returning to the route does not select it again. */
export function useMapTarget(): Selection | null {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParams, 'Map'>>();
  const { params } = useRoute<RouteProp<TabParams, 'Map'>>();

  const target = useMemo(() => {
    if (params?.userId) {
      return { userId: params.userId };
    }
    const pin = pinOfRoute(params);
    return pin ? { pin } : null;
  }, [params]);

  useEffect(() => {
    if (target || params?.lat !== undefined) {
      navigation.replaceParams({});
      if (!target) {
        showToast(t('map.pin.invalid'), 'warning');
      }
    }
  }, [navigation, params, target, t]);

  return target;
}
