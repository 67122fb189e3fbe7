import { countChars } from '@turnout/contract';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radius, size, space, themedStyles, useTheme } from '../../theme';
import { AppText } from './AppText';
import { FieldNote } from './FieldNote';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves the label to screen readers. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste is never cut short unseen. */
  maxChars?: number;
  icon?: IconName;
  right?: ReactNode;
}

export function TextField({
  label,
  labelHidden,
  hint,
  error,
  maxChars,
  icon,
  right,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const length = countChars(input.value ?? '');

  return (
    <View style={styles.field}>
      {!labelHidden && (
        <View style={styles.top}>
          <AppText variant="label" tone="neutral" style={styles.label}>
            {label}
          </AppText>
          {maxChars !== undefined && (
            <AppText
              variant="caption"
              tone={length > maxChars ? 'danger' : 'muted'}
            >
              {t('common.field.length', { length, max: maxChars })}
            </AppText>
          )}
        </View>
      )}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={22} tone="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.afterIcon,
            input.multiline && styles.multiline,
            style,
          ]}
        />
        {right}
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: { gap: 6 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary.solid,
    outlineColor: colors.primary.solid,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {
    borderColor: colors.danger.mark,
    outlineColor: colors.danger.mark,
  },
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.lg,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterIcon: { paddingLeft: space.sm },
  multiline: {
    minHeight: 120,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
}));
