import { limits } from '@turnout/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { getNextCode, type CodeKind } from '../../utils/codeEntry';
import { AppText } from './AppText';
import { FieldNote } from './FieldNote';

const inputPropsByKind = {
  oneTime: { inputMode: 'numeric', textContentType: 'oneTimeCode' },
  invite: { autoComplete: 'off' },
} as const;

interface CodeInputProps {
  kind: CodeKind;
  label: string;
  value: string;
  hint?: string;
  error?: string;
  autoFocus?: boolean;
  onChange(code: string): void;
  /** The last cell was filled, or Enter was pressed on a whole code. */
  onComplete?(code: string): void;
}

export function CodeInput({
  kind,
  label,
  value,
  hint,
  error,
  autoFocus,
  onChange,
  onComplete,
}: CodeInputProps) {
  const styles = useStyles();
  const { dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, limits.codeLength - 1);

  const submitIfComplete = (code: string) => {
    if (code.length === limits.codeLength) {
      onComplete?.(code);
    }
  };

  const changeText = (text: string) => {
    const code = getNextCode({ kind, code: value, hasError: !!error }, text);
    if (code !== value) {
      onChange(code);
      submitIfComplete(code);
    }
  };

  return (
    <View style={styles.field}>
      <AppText variant="label" tone="neutral">
        {label}
      </AppText>
      <CodeField
        {...inputPropsByKind[kind]}
        aria-label={label}
        aria-invalid={!!error}
        autoFocus={autoFocus}
        value={value}
        cellCount={limits.codeLength}
        // A paste may hold spaces, or a whole link.
        maxLength={undefined}
        // Android offers no paste menu on an empty input whose caret is hidden.
        caretHidden={false}
        keyboardAppearance={dark ? 'dark' : 'light'}
        onChangeText={changeText}
        onSubmitEditing={() => submitIfComplete(value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        textInputStyle={styles.input}
        rootStyle={styles.cells}
        renderCell={({ index, symbol }) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              isFocused && index === activeIndex && styles.focused,
              !!error && styles.invalid,
            ]}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.4}>
              {symbol}
            </AppText>
          </View>
        )}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: { gap: 6 },
  cells: { gap: space.sm },
  // The cells draw the characters.
  input: { color: 'transparent' },
  cell: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderWidth: 2,
    borderColor: colors.primary.solid,
    backgroundColor: colors.selected,
  },
  invalid: { borderColor: colors.danger.mark, backgroundColor: colors.card },
}));
