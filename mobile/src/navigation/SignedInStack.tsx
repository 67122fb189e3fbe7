import type { LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertOverlay } from '../components/alerts/AlertOverlay';
import { OrphanedMessagesDialog } from '../components/comms/OrphanedMessagesDialog';
import { UnitBoardProvider } from '../components/map/UnitBoardProvider';
import { SessionNotices } from '../components/settings/SessionNotices';
import { useClient } from '../hooks/useClient';
import { useMembership } from '../hooks/useOrg';
import type { StackParams } from '../types/navigation';
import { joinScreens } from './accountScreens';
import { Container } from './Container';
import { CrashBoundary } from './CrashBoundary';
import { DeskLayout, type DeskLayoutProps } from './DeskLayout';
import { getDeskSection, sectionTitleKeys } from './deskRoutes';
import { linkingFor } from './linking';
import { NotificationTaps } from './NotificationTaps';
import { screensFor, stackScreens } from './stackScreens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const renderLayout = (props: DeskLayoutProps) => (
  <UnitBoardProvider>
    <DeskLayout {...props} />
  </UnitBoardProvider>
);

interface SignedInStackProps {
  getFirstLink: LinkingOptions<StackParams>['getInitialURL'];
}

export function SignedInStack({ getFirstLink }: SignedInStackProps) {
  const { t } = useTranslation();
  const { serverUrl } = useClient().device;
  const membership = useMembership();
  const [ready, setReady] = useState(false);
  const linking = useMemo(
    () => linkingFor(serverUrl, getFirstLink),
    [serverUrl, getFirstLink],
  );

  return (
    <Container linking={linking} onReady={() => setReady(true)}>
      {/* Inside the container, so that AlertOverlay survives a screen's render error. */}
      <CrashBoundary>
        <Stack.Navigator
          layout={renderLayout}
          screenOptions={({ route }) => ({
            headerShown: false,
            title:
              route.name in joinScreens
                ? undefined
                : t(sectionTitleKeys[getDeskSection(route)]),
          })}
        >
          {/* A change of organization closes every screen of the last one. */}
          <Stack.Group navigationKey={membership?.orgId ?? 'none'}>
            {membership && <Stack.Screen name="Tabs" component={Tabs} />}
            {screensFor(membership?.role).map(name => (
              <Stack.Screen
                key={name}
                name={name}
                component={stackScreens[name].component as ComponentType}
              />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </CrashBoundary>
      {ready && <NotificationTaps />}
      <SessionNotices />
      <OrphanedMessagesDialog />
      <AlertOverlay />
    </Container>
  );
}
