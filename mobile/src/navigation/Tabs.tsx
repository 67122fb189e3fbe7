import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useIsDesk } from '../hooks/useDesk';
import { useSeesMap } from '../hooks/useOrg';
import { CommsScreen } from '../screens/comms/CommsScreen';
import { DeskCommsScreen, DeskMapScreen } from '../screens/desk/DeskTabScreens';
import { MapScreen } from '../screens/map/MapScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParams } from '../types/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderNothing = () => null;

export function Tabs() {
  const { t } = useTranslation();
  const seesMap = useSeesMap();
  const isDesk = useIsDesk();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={isDesk ? renderNothing : renderTabBar}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
      })}
    >
      {seesMap && (
        <Tab.Screen name="Map" component={isDesk ? DeskMapScreen : MapScreen} />
      )}
      <Tab.Screen
        name="Comms"
        component={isDesk ? DeskCommsScreen : CommsScreen}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
