import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Platform,
  TextInput,
  type TextInputKeyPressEventData,
  type TextInputProps,
} from 'react-native';
import { useIsDesk } from '../../hooks/useDesk';
import { size, space, themedStyles, useTheme } from '../../theme';

type BrowserKey = TextInputKeyPressEventData & {
  shiftKey?: boolean;
  isComposing?: boolean;
};

/** Beside a hardware keyboard, a tablet shows at most a bar of suggestions. */
const suggestionBarHeight = 100;

/** Enter sends on a hardware keyboard, and inserts a line break on an on-screen keyboard. */
function useEnterToSend(send: () => void): TextInputProps {
  const isDesk = useIsDesk();
  const [isSoftKeyboard, setIsSoftKeyboard] = useState(Platform.OS !== 'web');
  if (Platform.OS !== 'web') {
    return {
      // A floating keyboard also reports a small height, so a phone never sends on Enter.
      submitBehavior: isDesk && !isSoftKeyboard ? 'submit' : 'newline',
      onSubmitEditing: send,
      onChange: () =>
        setIsSoftKeyboard(
          (Keyboard.metrics()?.height ?? 0) > suggestionBarHeight,
        ),
    };
  }
  return {
    onPointerDown: ({ nativeEvent }) =>
      setIsSoftKeyboard(nativeEvent.pointerType === 'touch'),
    onKeyPress(event) {
      const { key, shiftKey, isComposing }: BrowserKey = event.nativeEvent;
      if (key === 'Enter' && !shiftKey && !isComposing && !isSoftKeyboard) {
        event.preventDefault();
        send();
      }
    },
  };
}

interface MessageFieldProps {
  ref: Ref<TextInput>;
  value: string;
  onChangeText(text: string): void;
  onSend(): void;
}

export function MessageField({ onSend, ...input }: MessageFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const isDesk = useIsDesk();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      multiline
      // On a tablet, focus would open the on-screen keyboard over the messages.
      autoFocus={isDesk && Platform.OS === 'web'}
      aria-label={t('comms.composer.label')}
      placeholder={t('comms.composer.label')}
      placeholderTextColor={colors.muted}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...useEnterToSend(onSend)}
      {...input}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.field, isFocused && styles.focused]}
    />
  );
}

const useStyles = themedStyles(colors => ({
  field: {
    // A phone's field grows with its text by itself.
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
    flex: 1,
    minHeight: size.touch,
    maxHeight: 136,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: size.touch / 2,
    borderColor: colors.outline,
    backgroundColor: colors.page,
    color: colors.text,
    fontSize: 16,
    lineHeight: 22,
  },
  focused: {
    borderColor: colors.primary.solid,
    outlineColor: colors.primary.solid,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
}));
