import { isEqual } from 'es-toolkit';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { nameOf } from '../../stores/views/names';
import { readableColumn, size, space } from '../../theme';
import { formatDay } from '../../utils/time';
import { AppText, IconButton } from '../common';
import { PersonAvatar } from '../comms/Avatars';
import { dotted, useMember } from '../comms/usePeople';
import { Bubble } from './Bubble';
import { DayMarker, UnreadMarker } from './Markers';
import type { Entry } from './timeline';
import { UnsentNote } from './UnsentNote';

const avatarSize = 32;

interface MessageRowProps {
  entry: Entry;
  /** Whether other people's messages carry their name and avatar. */
  named: boolean;
  now: number;
  onMenu(key: string): void;
  onPhoto(key: string): void;
}

function Row({ entry, named, now, onMenu, onPhoto }: MessageRowProps) {
  const { t } = useTranslation();
  const { key, own, source, startsRun } = entry;
  const sender = useMember(entry.senderId);
  const [pointedAt, setPointedAt] = useState(false);
  const labelled = !own && (named || sender?.status === 'removed');

  return (
    <View style={styles.frame}>
      {entry.startsDay && <DayMarker day={formatDay(entry.at, now)} />}
      {entry.startsUnread && <UnreadMarker />}
      <View
        role="article"
        aria-label={own ? t('common.you') : nameOf(sender)}
        onPointerEnter={({ nativeEvent }) =>
          setPointedAt(nativeEvent.pointerType === 'mouse')
        }
        onPointerLeave={() => setPointedAt(false)}
        style={startsRun ? styles.first : styles.next}
      >
        {labelled && startsRun && (
          <AppText
            variant="caption"
            tone="muted"
            numberOfLines={2}
            style={styles.name}
          >
            {dotted(
              nameOf(sender),
              sender?.status === 'active' && sender.callsign,
              sender?.role === 'guest' && t('common.role.guest'),
            )}
          </AppText>
        )}
        <View style={[styles.line, own && styles.ownLine]}>
          {labelled && (
            <View style={styles.avatar}>
              {startsRun && <PersonAvatar member={sender} size={avatarSize} />}
            </View>
          )}
          <Bubble
            entry={entry}
            inGroup={named}
            onMenu={() => onMenu(key)}
            onPhoto={() => onPhoto(key)}
          />
          <View style={styles.margin}>
            {/* A mouse and a keyboard have no long press. */}
            {Platform.OS === 'web' && (
              <IconButton
                icon="more-horiz"
                tone="neutral"
                label={t('comms.message.options')}
                onFocus={() => setPointedAt(true)}
                onBlur={() => setPointedAt(false)}
                onPress={() => onMenu(key)}
                style={!pointedAt && styles.unseen}
              />
            )}
          </View>
        </View>
        {source.state !== 'sent' && <UnsentNote item={source} />}
      </View>
    </View>
  );
}

/** Entries are made afresh with every change to the conversation, so they are compared by value. */
export const MessageRow = memo(Row, isEqual);

const styles = StyleSheet.create({
  frame: { ...readableColumn, paddingHorizontal: space.md },
  first: { marginTop: space.md },
  next: { marginTop: 3 },
  name: {
    marginBottom: space.xs,
    marginLeft: avatarSize + space.md,
    fontWeight: '600',
  },
  line: { flexDirection: 'row' },
  ownLine: { flexDirection: 'row-reverse' },
  avatar: { width: avatarSize, marginRight: space.sm },
  margin: {
    width: size.touch,
    height: 0,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  unseen: { opacity: 0 },
});
