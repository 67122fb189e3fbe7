import { limits, readInviteCode } from '@turnout/contract';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { radius, space, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { FieldNote } from './FieldNote';

const kinds = {
  oneTime: {
    read: (typed: string) => typed.normalize('NFKC').replace(/\D/g, ''),
    input: { inputMode: 'numeric', textContentType: 'oneTimeCode' },
  },
  invite: { read: readInviteCode, input: { autoComplete: 'off' } },
} as const;

interface CodeInputProps {
  kind: keyof typeof kinds;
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
  const { read, input } = kinds[kind];

  const offer = (code: string) => {
    if (code.length === limits.codeLength) {
      onComplete?.(code);
    }
  };

  const change = (typed: string) => {
    // Typing or pasting after a refused code starts a new one.
    const startsOver =
      !!error && value.length === limits.codeLength && typed.startsWith(value);
    const code = read(startsOver ? typed.slice(value.length) : typed).slice(
      0,
      limits.codeLength,
    );
    if (code !== value) {
      onChange(code);
      offer(code);
    }
  };

  return (
    <View style={styles.field}>
      <AppText variant="label" tone="neutral">
        {label}
      </AppText>
      <CodeField
        {...input}
        aria-label={label}
        aria-invalid={!!error}
        autoFocus={autoFocus}
        value={value}
        cellCount={limits.codeLength}
        // A paste may hold spaces, or a whole link.
        maxLength={undefined}
        onChangeText={change}
        onSubmitEditing={() => offer(value)}
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              !!error && styles.invalid,
              isFocused && styles.focused,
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
  invalid: { borderColor: colors.danger.mark },
}));
