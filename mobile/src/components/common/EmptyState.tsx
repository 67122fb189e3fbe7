import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, IconCircle, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
  /** A ticked list of what still works, or why something is needed. */
  points?: string[];
  action?: Action;
  /** Smaller, for a drawer or a card. */
  compact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  body,
  points,
  action,
  compact,
  children,
}: EmptyStateProps) {
  return (
    <View style={[styles.column, compact && styles.compact]}>
      <IconCircle name={icon} tone={tone} size={compact ? 56 : 80} />
      <AppText role="heading" aria-level={2} variant="section" centred>
        {title}
      </AppText>
      {!!body && (
        <AppText tone="muted" centred>
          {body}
        </AppText>
      )}
      {points?.map(point => (
        <View key={point} style={styles.point}>
          <Icon name="check-circle" size={20} tone="success" />
          <AppText style={styles.pointText}>{point}</AppText>
        </View>
      ))}
      {action && <Button {...action} compact={compact} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  compact: { flexGrow: 0, gap: space.sm, padding: space.lg },
  point: { alignSelf: 'stretch', flexDirection: 'row', gap: space.sm },
  pointText: { flex: 1 },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
