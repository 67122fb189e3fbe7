import { useRecyclingState } from '@shopify/flash-list';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { nameOf } from '../../stores/views/names';
import { readableColumn, size, space } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { formatDay } from '../../utils/time';
import { AppText, IconButton } from '../common';
import { PersonAvatar } from '../comms/Avatars';
import { useMember } from '../comms/usePeople';
import { Bubble } from './Bubble';
import { DayMarker, UnreadMarker } from './Markers';
import type { Entry } from './timeline';
import { UnsentNote } from './UnsentNote';

const avatarSize = 32;

interface MessageRowProps {
  entry: Entry;
  /** Whether other people's messages carry their name and avatar. */
  showsSenders: boolean;
  /** The start of the current day, which changes too rarely to defeat `memo`. */
  today: number;
  onMenu(key: string): void;
  onPhoto(key: string): void;
}

function Row({ entry, showsSenders, today, onMenu, onPhoto }: MessageRowProps) {
  const { t } = useTranslation();
  const { key, own, source, startsRun } = entry;
  const sender = useMember(entry.senderId);
  const [isHovered, setIsHovered] = useRecyclingState(false, [key]);
  const showsSender = !own && (showsSenders || sender?.status === 'removed');

  return (
    <View style={styles.frame}>
      {entry.startsDay && <DayMarker day={formatDay(entry.at, today)} />}
      {entry.startsUnread && <UnreadMarker />}
      <View
        role="article"
        aria-label={own ? t('common.you') : nameOf(sender)}
        onPointerEnter={({ nativeEvent }) =>
          setIsHovered(nativeEvent.pointerType === 'mouse')
        }
        onPointerLeave={() => setIsHovered(false)}
        style={startsRun ? styles.first : styles.next}
      >
        {showsSender && startsRun && (
          <AppText
            variant="caption"
            tone="muted"
            numberOfLines={2}
            style={styles.name}
          >
            {joinDetails(
              nameOf(sender),
              sender?.status === 'active' && sender.callsign,
              sender?.role === 'guest' && t('common.role.guest'),
            )}
          </AppText>
        )}
        <View style={[styles.line, own && styles.ownLine]}>
          {showsSender && (
            <View style={styles.avatar}>
              {startsRun && <PersonAvatar member={sender} size={avatarSize} />}
            </View>
          )}
          <Bubble
            entry={entry}
            inGroup={showsSenders}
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
                onFocus={() => setIsHovered(true)}
                onBlur={() => setIsHovered(false)}
                onPress={() => onMenu(key)}
                style={!isHovered && styles.hidden}
              />
            )}
          </View>
        </View>
        {source.state !== 'sent' && <UnsentNote item={source} />}
      </View>
    </View>
  );
}

/** Entries are rebuilt on every change to the conversation, so they are compared by value. */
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
  hidden: { opacity: 0 },
});
