import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { size, space, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';

/** True for a screen that the sidebar opens. Its header has no back button. */
export const IsRootScreenContext = createContext(false);

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** The way out. A tab has none. */
  leading?: 'back' | 'cancel' | 'none';
  /** Replaces going back. */
  onLeave?(): void;
  right?: ReactNode;
  /** Replaces the title and subtitle. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  leading: requestedLeading = 'back',
  onLeave,
  right,
  children,
}: HeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isRootScreen = useContext(IsRootScreenContext);
  const leading =
    isRootScreen && requestedLeading === 'back' ? 'none' : requestedLeading;
  const leave = onLeave ?? (() => navigation.goBack());
  const hasLargeText = useHasLargeText();
  const centred = leading === 'cancel' && !hasLargeText;

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <FontScaleLimit>
        <View style={styles.bar}>
          {leading === 'back' && (
            <IconButton
              icon="arrow-back"
              label={t('common.back')}
              onPress={leave}
            />
          )}
          {leading === 'cancel' && (
            <Button
              variant="text"
              label={t('common.cancel')}
              onPress={leave}
              style={styles.side}
            />
          )}
          <View style={[styles.middle, leading === 'none' && styles.first]}>
            {children ?? (
              <>
                <AppText
                  role="heading"
                  variant="section"
                  numberOfLines={1}
                  centred={centred}
                  style={leading !== 'back' && styles.capitals}
                >
                  {title}
                </AppText>
                {!!subtitle && (
                  <AppText
                    variant="small"
                    tone="muted"
                    numberOfLines={1}
                    centred={centred}
                  >
                    {subtitle}
                  </AppText>
                )}
              </>
            )}
          </View>
          <View style={[styles.right, centred && styles.side]}>{right}</View>
        </View>
      </FontScaleLimit>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  header: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  bar: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  middle: { flex: 1 },
  first: { paddingLeft: space.md },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.6 },
  side: { minWidth: 76 },
  right: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
}));
