import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent } from 'react-native';
import { useNow } from '../../hooks/useNow';
import type { ConversationView } from '../../stores/views/conversations';
import { shadow, space, themedStyles } from '../../theme';
import { Badge, EmptyState, IconButton } from '../common';
import { HistoryEdge } from './Markers';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { PhotoViewer } from './PhotoViewer';
import type { Entry } from './timeline';
import { useThread } from './useThread';

/** Within this share of the list's height from its end, the list follows new messages. */
const followWithin = 0.2;

const holdPlace = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: followWithin,
  animateAutoScrollToBottom: false,
};

const isAtEnd = ({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent) =>
  contentSize.height - contentOffset.y <=
  layoutMeasurement.height * (1 + followWithin);

interface MessageListProps {
  conversation: ConversationView;
  visible: boolean;
}

export function MessageList({ conversation, visible }: MessageListProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const now = useNow(60_000);
  const list = useRef<FlashListRef<Entry>>(null);
  const [atEnd, setAtEnd] = useState(true);
  const [menuKey, setMenuKey] = useState<string | null>(null);
  const [photoKey, setPhotoKey] = useState<string | null>(null);
  const { entries, hasEarlier, failed, loadEarlier } = useThread(
    conversation,
    visible,
    atEnd,
  );
  const inMenu = menuKey && entries.find(({ key }) => key === menuKey);
  const inViewer = photoKey && entries.find(({ key }) => key === photoKey);

  const writtenAt = conversation.unsent.at(-1)?.writtenAt ?? 0;
  const followed = useRef(writtenAt);
  useEffect(() => {
    if (writtenAt > followed.current) {
      followed.current = writtenAt;
      list.current?.scrollToEnd({ animated: false });
    }
  }, [writtenAt]);

  if (entries.length === 0) {
    return (
      <View style={styles.fill}>
        <EmptyState
          icon="chat"
          title={t('comms.conversation.noMessages')}
          body={t('comms.conversation.noMessagesBody')}
        />
      </View>
    );
  }

  return (
    <View
      role="region"
      aria-label={t('comms.conversation.messages')}
      style={styles.fill}
    >
      <FlashList
        ref={list}
        data={entries}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={holdPlace}
        keyboardShouldPersistTaps="handled"
        onStartReached={loadEarlier}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setAtEnd(isAtEnd(nativeEvent))}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <HistoryEdge
            hasEarlier={hasEarlier}
            failed={failed}
            onRetry={loadEarlier}
          />
        }
        renderItem={({ item }) => (
          <MessageRow
            entry={item}
            named={conversation.type !== 'direct'}
            now={now}
            onMenu={setMenuKey}
            onPhoto={setPhotoKey}
          />
        )}
      />
      {!atEnd && (
        <View style={styles.toNewest}>
          <IconButton
            icon="keyboard-double-arrow-down"
            label={t('comms.conversation.toNewest')}
            onPress={() => list.current?.scrollToEnd({ animated: false })}
            style={styles.toNewestButton}
          />
          <Badge
            count={conversation.unreadCount}
            tone="primary"
            label={t('comms.list.unread', { count: conversation.unreadCount })}
            style={styles.badge}
          />
        </View>
      )}
      {!!inMenu && (
        <MessageMenu entry={inMenu} onClose={() => setMenuKey(null)} />
      )}
      {!!inViewer && (
        <PhotoViewer entry={inViewer} onClose={() => setPhotoKey(null)} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: space.md },
  toNewest: { position: 'absolute', right: space.md, bottom: space.md },
  toNewestButton: {
    ...shadow.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  badge: { position: 'absolute', top: -space.xs, right: -space.xs },
}));
