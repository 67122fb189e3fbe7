import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { size, space, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, IconCircle, type IconName } from './Icon';
import { Toggle } from './Toggle';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Tints the icon. `danger` colours the title too. */
  tone?: Tone;
  /** Replaces the icon, such as with an avatar. */
  left?: ReactNode;
  /** Wraps below the text when it would leave too little width. */
  right?: ReactNode;
}

/** A line of a section or list, which does nothing when pressed. */
export function Row({
  title,
  subtitle,
  icon,
  tone = 'primary',
  left,
  right,
  mark,
}: RowProps & { mark?: ReactNode }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {left ??
        (icon && !hasLargeText && (
          <IconCircle square name={icon} size={38} tone={tone} />
        ))}
      <View style={styles.content}>
        <View style={[styles.text, hasLargeText && styles.largeText]}>
          <AppText
            variant="cardTitle"
            tone={tone === 'danger' ? tone : 'default'}
            style={styles.title}
          >
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="small" tone="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {right}
      </View>
      {mark}
    </View>
  );
}

interface ControlRowProps extends RowProps {
  disabled?: boolean;
  onPress(): void;
}

function ControlRow({
  control,
  disabled,
  onPress,
  ...row
}: ControlRowProps & { control?: TouchableProps; mark: ReactNode }) {
  return (
    <Touchable
      {...control}
      disabled={disabled}
      onPress={onPress}
      style={disabled && styles.disabled}
    >
      <Row {...row} />
    </Touchable>
  );
}

/** Leads to another screen or, with no chevron, acts. */
export function LinkRow({
  chevron = true,
  ...row
}: ControlRowProps & { chevron?: boolean }) {
  return (
    <ControlRow
      {...row}
      mark={chevron && <Icon name="chevron-right" tone="muted" />}
    />
  );
}

interface SwitchRowProps extends Omit<ControlRowProps, 'onPress'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  return (
    <ControlRow
      {...row}
      control={{
        role: 'switch',
        'aria-checked': value,
        'aria-label': row.title,
        accessibilityHint: row.subtitle,
      }}
      mark={<Toggle on={value} tone={row.tone} />}
      onPress={() => onChange(!value)}
    />
  );
}

interface ChoiceRowProps extends ControlRowProps {
  selected: boolean;
  /** Several may be chosen. */
  multiple?: boolean;
}

export function ChoiceRow({ selected, multiple, ...row }: ChoiceRowProps) {
  const chosenIcon = multiple ? 'check-circle' : 'radio-button-checked';
  return (
    <ControlRow
      {...row}
      control={{
        role: multiple ? 'checkbox' : 'radio',
        'aria-checked': selected,
      }}
      mark={
        selected ? (
          <Icon name={chosenIcon} tone="primary" />
        ) : (
          <Icon name="radio-button-unchecked" tone="muted" />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '42%', gap: 2 },
  largeText: { flexBasis: '70%' },
  title: { fontWeight: '500' },
  disabled: { opacity: 0.65 },
});
