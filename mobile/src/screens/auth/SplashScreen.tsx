import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '../../components/common';
import { themedStyles } from '../../theme';

/** Carries on from the system's launch screen while the stored sign-in is read. */
export function SplashScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.splash}
    >
      <Logo size={112} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.hero,
  },
}));
