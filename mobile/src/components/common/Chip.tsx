import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { radius, size, space, themedStyles, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Dot } from './Pill';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Left out for a chip that acts and does not stay chosen. */
  selected?: boolean;
  /** One of several of which only one is chosen. */
  single?: boolean;
  dot?: string;
  icon?: IconName;
  count?: number;
  onPress(): void;
}

export function Chip({
  label,
  selected,
  single,
  dot,
  icon,
  count,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const color = selected ? colors.primary.onSolid : colors.text;
  const choice = single ? 'radio' : 'checkbox';
  const shownIcon = selected ? 'check' : icon;

  return (
    <Touchable
      role={selected === undefined ? 'button' : choice}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={[styles.target, hasLargeText && styles.largeTarget]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {shownIcon ? (
          <Icon name={shownIcon} size={16} color={color} />
        ) : (
          !!dot && <Dot color={dot} />
        )}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="small" color={selected ? color : colors.muted}>
            {count}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** The group's accessible name. */
  label: string;
  /** Runs onto more lines instead of scrolling sideways. */
  wrap?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChipRow({ label, wrap, contentStyle, children }: ChipRowProps) {
  const styles = useStyles();
  const chips = (
    <View
      role="group"
      aria-label={label}
      style={[styles.row, wrap && styles.wrap, contentStyle]}
    >
      {children}
    </View>
  );
  return wrap ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  target: {
    minHeight: size.touch,
    maxWidth: 280,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
  largeTarget: { maxWidth: 336 },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.primary.solid,
    backgroundColor: colors.primary.solid,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', marginHorizontal: -space.xs },
}));
