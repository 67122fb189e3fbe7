import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Client } from './client';
import { Toasts } from './components/common';
import type { ScreenDevice } from './device';
import { AppContext } from './hooks/useClient';
import { useSessionQueries } from './hooks/useSessionQueries';
import { i18n } from './i18n';
import { CrashBoundary } from './navigation/CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemeContext, themes } from './theme';

interface AppProps {
  client: Client;
  screen: ScreenDevice;
}

export function App({ client, screen }: AppProps) {
  const app = useMemo(() => ({ client, screen }), [client, screen]);
  const queries = useSessionQueries(client);
  const chosenTheme = useStore(client.stores.settings, state => state.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[chosenTheme === 'system' ? systemTheme : chosenTheme];

  return (
    <AppContext value={app}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queries}>
          <ThemeContext value={theme}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar
                  barStyle={theme.dark ? 'light-content' : 'dark-content'}
                />
                <CrashBoundary>
                  <RootNavigator />
                </CrashBoundary>
                <Toasts />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeContext>
        </QueryClientProvider>
      </I18nextProvider>
    </AppContext>
  );
}
