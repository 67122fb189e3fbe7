import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, shadow, space, themedStyles } from '../../theme';
import { Badge, Button, IconButton } from '../common';
import type { JumpTarget } from './useViewport';

interface JumpUpButtonProps {
  target: JumpTarget;
  onPress(): void;
}

export function JumpUpButton({ target, onPress }: JumpUpButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { kind, count } = target;
  return (
    <Button
      compact
      tone={kind === 'unread' ? 'primary' : 'warning'}
      icon="arrow-upward"
      label={t(`comms.conversation.above.${kind}`, { count })}
      onPress={onPress}
      style={styles.top}
    />
  );
}

interface JumpToEndButtonProps {
  unreadCount: number;
  onPress(): void;
}

export function JumpToEndButton({
  unreadCount,
  onPress,
}: JumpToEndButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.bottom}>
      <IconButton
        icon="keyboard-double-arrow-down"
        label={t('comms.conversation.toNewest')}
        onPress={onPress}
        style={styles.raised}
      />
      <Badge
        count={unreadCount}
        tone="primary"
        label={t('comms.list.unread', { count: unreadCount })}
        style={styles.badge}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  raised: {
    ...shadow.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  top: {
    ...shadow.md,
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    paddingRight: space.lg,
    borderRadius: radius.round,
  },
  bottom: { position: 'absolute', right: space.md, bottom: space.md },
  badge: { position: 'absolute', top: -space.xs, right: -space.xs },
}));
