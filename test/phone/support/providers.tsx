import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { AppContext } from '@turnout/mobile/src/hooks/useClient';
import { i18n } from '@turnout/mobile/src/i18n';
import { textSharing } from '@turnout/mobile/src/native/sharing';
import { createStores } from '@turnout/mobile/src/stores';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

/** Renders one component with the app's providers, empty stores and the given client members. */
export function renderWithProviders(element: ReactNode, clientMembers = {}) {
  const client = { stores: createStores(), ...clientMembers };
  // A finite gcTime would leave a timer running after the test.
  const queryClient = new QueryClient({
    defaultOptions: { mutations: { gcTime: Infinity } },
  });
  return renderAsync(
    <AppContext value={{ client, screen: { text: textSharing } }}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer>{element}</NavigationContainer>
        </QueryClientProvider>
      </I18nextProvider>
    </AppContext>,
  );
}
