import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmProvider } from '../components/common';
import { SplashScreen } from '../screens/auth/SplashScreen';
import { useTheme } from '../theme';
import type { StackParams } from '../types/navigation';

type ContainerProps = ComponentProps<typeof NavigationContainer<StackParams>>;

/** What both navigators stand in. A question that is open goes with it. */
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

  return (
    <NavigationContainer
      {...rest}
      theme={theme}
      fallback={<SplashScreen />}
      documentTitle={{
        formatter: options =>
          [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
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
