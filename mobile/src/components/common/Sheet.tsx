import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  maxFontScale,
  radius,
  size,
  space,
  themedStyles,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { FadeInView } from './FadeInView';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { LinkRow } from './Row';
import { Scrim } from './Scrim';

interface SheetProps {
  visible: boolean;
  title: string;
  /** With no padding, for rows. */
  flush?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A modal panel: at the bottom of a phone, in the middle of a wide window. */
export function Sheet({
  visible,
  title,
  flush,
  onClose,
  children,
}: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const floating = useWindowDimensions().width > size.readable;
  const bottomInset = floating ? 0 : insets.bottom;
  // A notification or link can open another screen, which the sheet must not cover.
  const isScreenFocused = useIsFocused();
  if (!visible || !isScreenFocused) {
    return null;
  }

  return (
    <Layer label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[
          styles.stage,
          floating && styles.middle,
          { paddingTop: insets.top + space.xl },
        ]}
      >
        <FadeInView
          slide
          style={[
            styles.sheet,
            floating && styles.floating,
            { paddingBottom: bottomInset },
          ]}
        >
          <View style={styles.top}>
            <AppText
              role="heading"
              aria-level={2}
              variant="section"
              numberOfLines={2}
              maxFontSizeMultiplier={maxFontScale.title}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              tone="neutral"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !flush && styles.padded]}
          >
            {children}
          </ScrollView>
        </FadeInView>
      </KeyboardAvoidingView>
    </Layer>
  );
}

export interface MenuItem extends Action {
  subtitle?: string;
  tone?: Tone;
}

interface MenuProps extends Omit<SheetProps, 'children' | 'flush'> {
  /** A false entry is left out. */
  items: (MenuItem | false)[];
}

/** A sheet of actions, which closes when one is chosen. */
export function Menu({ items, ...sheet }: MenuProps) {
  return (
    <Sheet flush {...sheet}>
      {items
        .filter(item => item !== false)
        .map(({ label, onPress, ...row }) => (
          <LinkRow
            key={label}
            {...row}
            title={label}
            chevron={false}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  middle: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.card,
  },
  floating: {
    maxWidth: size.form,
    marginBottom: space.xl,
    borderRadius: radius.lg,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
  content: { paddingTop: space.xs, paddingBottom: space.lg },
  padded: { gap: space.lg, paddingHorizontal: space.lg },
}));
