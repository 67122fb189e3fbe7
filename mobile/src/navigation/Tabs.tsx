import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSeesMap } from '../hooks/useOrg';
import { CommsScreen } from '../screens/comms/CommsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParams } from '../types/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  const { t } = useTranslation();
  const seesMap = useSeesMap();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={drawTabBar}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
      })}
    >
      {seesMap && <Tab.Screen name="Map" component={MapScreen} />}
      <Tab.Screen name="Comms" component={CommsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
