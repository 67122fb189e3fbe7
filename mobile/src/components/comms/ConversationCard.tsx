import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStoreOf } from '../../hooks/useClient';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useOwnId } from '../../hooks/useOrg';
import type { ConversationView } from '../../stores/views/conversations';
import { nameOf, previewOf } from '../../stores/views/names';
import { radius, space, themedStyles } from '../../theme';
import { formatWhen } from '../../utils/time';
import { AppText, Badge, Card, Icon, Pill } from '../common';
import { ConversationAvatar } from './Avatars';
import { useMember, useTitle } from './usePeople';

function usePreview({ type, unsent, lastMessage, activeAt }: ConversationView) {
  const { t } = useTranslation();
  const ownId = useOwnId();
  const sender = useMember(lastMessage?.senderId);
  // An unsent message is the preview only until a later one arrives.
  const lastUnsent = unsent.find(({ writtenAt }) => writtenAt === activeAt);
  const last = lastUnsent
    ? { ...lastUnsent.payload, attachment: lastUnsent.file }
    : lastMessage;
  if (!last) {
    return { preview: t('comms.conversation.noMessages'), critical: false };
  }
  const own = lastUnsent !== undefined || lastMessage?.senderId === ownId;
  const name = own ? t('common.you') : nameOf(sender);
  const text = previewOf(last);
  return {
    preview:
      own || type !== 'direct' ? t('comms.list.preview', { name, text }) : text,
    critical: last.critical,
  };
}

interface ConversationCardProps {
  conversation: ConversationView;
  now: number;
  selected: boolean;
  dense: boolean;
  onPress(): void;
}

export function ConversationCard({
  conversation,
  now,
  selected,
  dense,
  onPress,
}: ConversationCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { id, unreadCount, muted, unsent, activeAt } = conversation;
  const title = useTitle(conversation);
  const { preview, critical } = usePreview(conversation);
  const unread = unreadCount > 0;
  const draft = useStoreOf('drafts', state =>
    unread || selected ? undefined : state.byId[id]?.trim(),
  );
  const hasLargeText = useHasLargeText();
  const lineCount = hasLargeText && !dense ? 2 : 1;
  const [failed, queued] = partition(unsent, item => item.state === 'failed');

  return (
    <Card
      flush
      selected={selected}
      stripe={unread ? 'primary' : undefined}
      onPress={onPress}
      style={[styles.card, dense ? styles.dense : unread && styles.unread]}
    >
      {!hasLargeText && (
        <ConversationAvatar
          conversation={conversation}
          size={dense ? 36 : 48}
        />
      )}
      <View style={[styles.fill, !dense && styles.spaced]}>
        <View style={styles.line}>
          <AppText
            variant="cardTitle"
            numberOfLines={lineCount}
            style={styles.fill}
          >
            {title}
          </AppText>
          <AppText variant="caption" tone={unread ? 'primary' : 'muted'}>
            {formatWhen(activeAt, now)}
          </AppText>
        </View>
        <View style={styles.line}>
          {critical && !draft && (
            <Icon name="warning" size={16} tone="danger" />
          )}
          <AppText
            tone={unread ? 'default' : 'muted'}
            numberOfLines={lineCount}
            style={styles.fill}
          >
            {!!draft && (
              <AppText tone="warning">{t('comms.list.draft')}</AppText>
            )}
            {draft || preview}
          </AppText>
          {muted && (
            <View role="img" aria-label={t('comms.list.muted')}>
              <Icon name="notifications-off" size={16} tone="muted" />
            </View>
          )}
          <Badge
            count={unreadCount}
            tone={muted ? 'neutral' : 'primary'}
            label={t('comms.list.unread', { count: unreadCount })}
          />
        </View>
        {unsent.length > 0 && (
          <View style={styles.pills}>
            {queued.length > 0 && (
              <Pill
                tone="warning"
                icon="schedule"
                label={t('comms.list.queued', { count: queued.length })}
              />
            )}
            {failed.length > 0 && (
              <Pill
                tone="danger"
                icon="error"
                label={t('comms.list.failed', { count: failed.length })}
              />
            )}
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
  },
  unread: { backgroundColor: colors.selected },
  dense: {
    marginBottom: 0,
    paddingVertical: 6,
    borderWidth: 0,
    borderBottomWidth: 1,
    borderRadius: 0,
    borderColor: colors.border,
    boxShadow: 'none',
  },
  spaced: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: space.xs,
  },
}));
