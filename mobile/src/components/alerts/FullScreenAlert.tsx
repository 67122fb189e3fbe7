import { compact } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space, useTheme, white } from '../../theme';
import { AppText, Banner, Card, Icon, Layer } from '../common';
import { alertLooks } from './alertWords';
import {
  FullScreenAlertButton,
  type AlertAction,
} from './FullScreenAlertButton';

/** A tap aimed at the screen underneath, or at the previous alert, must not answer this one. */
const inputDelayMs = 600;
const maxHeadlineLength = 140;
/** Window height, in dp at a font scale of 1, below which the icon is omitted. */
const minIconWindowHeight = 660;
/** Height of a landscape window, in dp, below which the buttons go beside the text. */
const minStackedWindowHeight = 500;

interface FullScreenAlertProps {
  kind: keyof typeof alertLooks;
  subtitle?: string;
  /** Rendered above `text`. */
  warning?: string;
  text: string;
  actions: AlertAction[];
  children: ReactNode;
}

/** Covers the window with one alert. Neither Android's back button nor Escape closes it. */
export function FullScreenAlert({
  kind,
  subtitle,
  warning,
  text,
  actions,
  children,
}: FullScreenAlertProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const [isInputEnabled, setInputEnabled] = useState(false);
  const { icon, tone } = alertLooks[kind];
  const backgroundColor = tone === 'danger' ? colors.danger.solid : colors.hero;
  const title = t(`alerts.kind.${kind}`);
  const isHeadline = text.length <= maxHeadlineLength;
  const hasIcon = isHeadline && height / fontScale >= minIconWindowHeight;
  const isSideBySide = width > height && height < minStackedWindowHeight;

  useAnnouncement(compact([title, warning, text]).join('. '));
  useEffect(() => {
    Keyboard.dismiss();
    const timer = setTimeout(() => setInputEnabled(true), inputDelayMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Layer urgent label={title}>
      <StatusBar barStyle="light-content" />
      <View
        style={[
          styles.fill,
          isSideBySide && styles.row,
          {
            backgroundColor,
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
          },
        ]}
      >
        {/* Takes the initial focus, so that a user who is typing does not answer with the space bar. */}
        <ScrollView
          tabIndex={0}
          style={styles.noFocusRing}
          contentContainerStyle={[styles.column, styles.content]}
        >
          <View style={styles.heading}>
            {hasIcon && (
              <View
                style={[styles.iconRing, { borderColor: colors.heroInset }]}
              >
                <View style={styles.icon}>
                  <Icon name={icon} size={40} color={backgroundColor} />
                </View>
              </View>
            )}
            <AppText
              role="heading"
              variant="display"
              color={white}
              centred
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </AppText>
            {!!subtitle && (
              <AppText variant="cardTitle" color={white} centred>
                {subtitle}
              </AppText>
            )}
          </View>
          <Card role="alert" style={styles.card}>
            {!!warning && (
              <Banner tone="warning" icon="history" title={warning} />
            )}
            <AppText variant={isHeadline ? 'title' : 'section'}>{text}</AppText>
            {children}
          </Card>
        </ScrollView>
        <View
          style={[
            styles.column,
            styles.buttons,
            isSideBySide && styles.sideButtons,
          ]}
        >
          {actions.map(action => (
            <FullScreenAlertButton
              key={action.label}
              {...action}
              disabled={!isInputEnabled}
            />
          ))}
        </View>
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  noFocusRing: { outlineStyle: 'solid', outlineWidth: 0 },
  column: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    padding: space.lg,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  heading: { alignItems: 'center', gap: space.xs },
  iconRing: {
    marginBottom: space.sm,
    borderWidth: 10,
    borderRadius: radius.round,
  },
  icon: {
    padding: space.lg,
    borderRadius: radius.round,
    backgroundColor: white,
  },
  title: { textTransform: 'uppercase', letterSpacing: 1 },
  card: { padding: 20, borderWidth: 0 },
  buttons: { gap: space.md, paddingTop: space.sm },
  sideButtons: { width: '42%', paddingLeft: 0 },
});
