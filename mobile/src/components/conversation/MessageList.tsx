import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { startOfDay } from 'date-fns';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useChangeEffect } from '../../hooks/useChangeEffect';
import { useNow } from '../../hooks/useNow';
import type { ConversationView } from '../../stores/views/conversations';
import { space } from '../../theme';
import { EmptyState } from '../common';
import { JumpToEndButton, JumpUpButton } from './JumpButtons';
import { HistoryEdge } from './Markers';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { PhotoViewer } from './PhotoViewer';
import type { Entry } from './timeline';
import { useFollowEnd } from './useFollowEnd';
import { useIncomingAnnouncement } from './useIncomingAnnouncement';
import { useListKey } from './useListKey';
import { useTimeline } from './useTimeline';
import { useViewport } from './useViewport';

const contentPosition = { startRenderingFromBottom: true };

// Android closes the keyboard with its back button; iOS has none.
const keyboardDismissMode = Platform.OS === 'ios' ? 'on-drag' : 'none';

const getKey = ({ key }: Entry) => key;
const getItemType = ({ kind }: Entry) => kind;

interface MessageListProps {
  conversation: ConversationView;
  visible: boolean;
}

export function MessageList({ conversation, visible }: MessageListProps) {
  const { t } = useTranslation();
  const today = startOfDay(useNow(60_000)).getTime();
  const list = useRef<FlashListRef<Entry>>(null);
  const scrollToEnd = () => list.current?.scrollToEnd({ animated: false });
  const { isAtEnd, followEnd, onScroll, onContentSizeChange } = useFollowEnd(
    scrollToEnd,
    visible,
  );
  const [menuKey, setMenuKey] = useState<string | null>(null);
  const [photoKey, setPhotoKey] = useState<string | null>(null);
  const timeline = useTimeline(conversation, visible, isAtEnd);
  const { entries, loadPage } = timeline;
  const [firstEntry] = entries;
  const listKey = useListKey(firstEntry?.key, isAtEnd);
  const { isAtStart, jumpTarget, onViewableItemsChanged } = useViewport(
    timeline,
    listKey,
  );
  const menuEntry = entries.find(({ key }) => key === menuKey);
  const photoEntry = entries.find(({ key }) => key === photoKey);
  useIncomingAnnouncement(conversation, visible);

  // `onStartReached` does not fire again if the first row is still visible after a page loads.
  useEffect(() => {
    if (isAtStart) {
      loadPage();
    }
  }, [isAtStart, loadPage]);

  const lastWrittenAt = conversation.unsent.at(-1)?.writtenAt ?? 0;
  useChangeEffect(lastWrittenAt, previousWrittenAt => {
    if (lastWrittenAt > previousWrittenAt) {
      timeline.clearUnreadRange();
      scrollToEnd();
    }
  });
  useChangeEffect(entries.at(-1)?.key, followEnd);

  const showsSenders = conversation.type !== 'direct';
  const renderItem = useCallback<ListRenderItem<Entry>>(
    ({ item }) => (
      <MessageRow
        entry={item}
        showsSenders={showsSenders}
        today={today}
        onMenu={setMenuKey}
        onPhoto={setPhotoKey}
      />
    ),
    [showsSenders, today],
  );

  if (!firstEntry) {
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
        key={listKey}
        ref={list}
        data={entries}
        renderItem={renderItem}
        keyExtractor={getKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={contentPosition}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={keyboardDismissMode}
        onStartReached={loadPage}
        onStartReachedThreshold={1}
        onViewableItemsChanged={onViewableItemsChanged}
        onScroll={onScroll}
        onContentSizeChange={onContentSizeChange}
        // The keyboard and a growing composer shrink the viewport.
        onLayout={followEnd}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <HistoryEdge
            firstEntry={firstEntry}
            today={today}
            hasEarlier={timeline.hasEarlier}
            failed={timeline.isError}
            onRetry={timeline.retry}
          />
        }
      />
      {jumpTarget && (
        <JumpUpButton
          target={jumpTarget}
          onPress={() =>
            list.current?.scrollToIndex({
              index: jumpTarget.index,
              animated: false,
            })
          }
        />
      )}
      {!isAtEnd && (
        <JumpToEndButton
          unreadCount={conversation.unreadCount}
          onPress={scrollToEnd}
        />
      )}
      {menuEntry && (
        <MessageMenu entry={menuEntry} onClose={() => setMenuKey(null)} />
      )}
      {photoEntry && (
        <PhotoViewer entry={photoEntry} onClose={() => setPhotoKey(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: space.md },
});
