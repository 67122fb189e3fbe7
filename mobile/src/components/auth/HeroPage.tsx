import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import {
  radius,
  shadow,
  size,
  space,
  themedStyles,
  useTheme,
} from '../../theme';
import { AppText, IconButton, Logo } from '../common';
import { HeroRings } from './HeroRings';
import { LightStatusBar } from './LightStatusBar';

const heroHeightRatio = 0.29;

export interface HeroPageProps {
  title: string;
  body: string;
  /** Small print at the foot of the sheet. */
  footer?: ReactNode;
  onBack?(): void;
  children: ReactNode;
}

/** The frame of each step that leads into an organization: the name on navy, and a sheet over it. */
export function HeroPage({
  title,
  body,
  footer,
  onBack,
  children,
}: HeroPageProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const wide = width > size.readable;
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasLargeText = useHasLargeText();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <LightStatusBar />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          wide && styles.centred,
          { paddingTop: insets.top },
        ]}
      >
        {isKeyboardVisible || hasLargeText ? (
          <View style={styles.compactHero}>
            <Logo size={32} />
            <AppText variant="section" color={colors.onHero}>
              {t('common.appName')}
            </AppText>
          </View>
        ) : (
          <View
            style={[
              styles.hero,
              !wide && { minHeight: height * heroHeightRatio },
            ]}
          >
            <HeroRings>
              <Logo size={height < 700 ? 56 : 88} />
            </HeroRings>
            <AppText
              variant="display"

              color={colors.onHero}
            >
              {t('common.appName')}
            </AppText>
            <AppText color={colors.onHeroMuted} centred>
              {t('auth.tagline')}
            </AppText>
          </View>
        )}
        <View
          style={[
            styles.sheet,
            wide ? styles.card : styles.growingSheet,
            { paddingBottom: insets.bottom + space.xl },
          ]}
        >
          <View style={styles.intro}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText tone="muted">{body}</AppText>
          </View>
          {children}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </ScrollView>
      {onBack && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          color={colors.onHero}
          onPress={onBack}
          style={[styles.back, { top: insets.top + space.xs }]}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.hero },
  content: { flexGrow: 1, overflow: 'hidden' },
  centred: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: space.xxxl,
  },
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xl,
  },
  compactHero: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  sheet: {
    gap: space.lg,
    padding: space.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  growingSheet: { flexGrow: 1 },
  card: { ...shadow.lg, width: size.form, borderRadius: radius.sheet },
  intro: { gap: space.xs, paddingTop: space.xs },
  footer: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  back: { position: 'absolute', left: space.xs, backgroundColor: colors.hero },
}));
