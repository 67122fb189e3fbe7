import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, size, space, useTheme, white } from '../../theme';
import {
  AppText,
  Banner,
  Card,
  Icon,
  Layer,
  Touchable,
  type Action,
} from '../common';
import { alertLooks } from './alertWords';

/** A tap that was meant for the screen underneath, or for the alert before, must not answer this one. */
const armAfterMs = 600;

/** Longer words are set smaller, so that more of them fit. */
const headlineChars = 140;

interface TakeoverProps {
  kind: keyof typeof alertLooks;
  /** Under the heading, such as its organization and its place in the queue. */
  context?: string;
  /** Goes before the words. */
  warning?: string;
  words: string;
  answers: Action[];
  /** Lesser ways to answer. */
  shortcuts?: Action[];
  children: ReactNode;
}

/** The whole window, given over to one alert. Nothing but an answer closes it. */
export function Takeover({
  kind,
  context,
  warning,
  words,
  answers,
  shortcuts = [],
  children,
}: TakeoverProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [armed, setArmed] = useState(false);
  const { icon, tone } = alertLooks[kind];
  const ground = tone === 'danger' ? colors.danger.solid : colors.hero;
  const title = t(`alerts.kind.${kind}`);

  useAnnouncement([title, warning, words].filter(Boolean).join('. '));
  useEffect(() => {
    Keyboard.dismiss();
    const timer = setTimeout(() => setArmed(true), armAfterMs);
    return () => clearTimeout(timer);
  }, []);

  const button = (
    { label, icon: mark, onPress }: Action,
    look: object,
    color: string,
  ) => (
    <Touchable
      key={label}
      aria-label={label}
      disabled={!armed}
      onPress={onPress}
      style={[styles.button, look]}
    >
      {mark && <Icon name={mark} color={color} />}
      <AppText
        variant={look === styles.answer ? 'button' : 'cardTitle'}
        color={color}
        centred
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );

  return (
    <Layer label={title}>
      <StatusBar barStyle="light-content" />
      <View
        style={[
          styles.fill,
          { backgroundColor: ground, paddingTop: top, paddingBottom: bottom },
        ]}
      >
        {/* It takes the focus first, so that someone who is typing does not answer with the space bar. */}
        <ScrollView
          tabIndex={0}
          style={styles.unringed}
          contentContainerStyle={[styles.column, styles.content]}
        >
          <View style={styles.heading}>
            <View style={[styles.halo, { borderColor: colors.heroInset }]}>
              <View style={styles.disc}>
                <Icon name={icon} size={40} color={ground} />
              </View>
            </View>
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
            {!!context && (
              <AppText variant="cardTitle" color={white} centred>
                {context}
              </AppText>
            )}
          </View>
          <Card role="alert" style={styles.card}>
            {!!warning && (
              <Banner tone="warning" icon="history" title={warning} />
            )}
            <AppText
              variant={words.length > headlineChars ? 'section' : 'title'}
            >
              {words}
            </AppText>
            {children}
          </Card>
        </ScrollView>
        <View style={[styles.column, styles.buttons]}>
          {shortcuts.map(each => button(each, styles.shortcut, white))}
          {answers.map(each =>
            button(
              each,
              styles.answer,
              each.icon === 'sos' ? colors.danger.solid : ground,
            ),
          )}
        </View>
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unringed: { outlineStyle: 'solid', outlineWidth: 0 },
  column: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    padding: space.lg,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  heading: { alignItems: 'center', gap: space.xs },
  halo: { marginBottom: space.sm, borderWidth: 10, borderRadius: radius.round },
  disc: {
    padding: space.lg,
    borderRadius: radius.round,
    backgroundColor: white,
  },
  title: { textTransform: 'uppercase', letterSpacing: 1 },
  card: { padding: 20, borderWidth: 0 },
  buttons: { gap: space.md, paddingTop: space.sm },
  button: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  answer: { minHeight: 64, backgroundColor: white },
  shortcut: { borderWidth: 2, borderColor: white },
  label: { flexShrink: 1 },
});
