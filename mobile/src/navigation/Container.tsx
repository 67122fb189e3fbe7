import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmProvider } from '../components/common';
import { useUnreadCount } from '../hooks/useConversations';
import { SplashScreen } from '../screens/auth/SplashScreen';
import { useTheme } from '../theme';
import type { StackParams } from '../types/navigation';

type ContainerProps = ComponentProps<typeof NavigationContainer<StackParams>>;

/** The navigation container of both root navigators. Unmounting it closes any open confirmation. */
export function Container({ children, ...rest }: ContainerProps) {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.primary.solid,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.danger.solid,
      },
    }),
    [dark, colors],
  );
  const unreadCount = useUnreadCount();

  function formatTitle(screenTitle: string | undefined) {
    const title = compact([screenTitle, t('common.appName')]).join(' · ');
    return unreadCount > 0
      ? t('desk.unreadTitle', { count: unreadCount, title })
      : title;
  }

  return (
    <NavigationContainer
      {...rest}
      theme={theme}
      fallback={<SplashScreen />}
      documentTitle={{ formatter: options => formatTitle(options?.title) }}
    >
      <ConfirmProvider>
        <View role="main" style={styles.fill}>
          {children}
        </View>
      </ConfirmProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
