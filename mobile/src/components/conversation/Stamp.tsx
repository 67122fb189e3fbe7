import { isLate } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../utils/joinDetails';
import { formatTime, formatWhen } from '../../utils/time';
import { AppText, Icon } from '../common';
import type { Entry } from './timeline';
import { useReaders } from './useReaders';

const stateIcons = {
  queued: 'schedule',
  sending: 'sync',
  sent: 'done',
  read: 'done-all',
  failed: 'error',
} as const;

interface StampProps {
  entry: Entry;
  inGroup: boolean;
  color: string;
  onMenu(): void;
}

/** A message's time and, on the user's own, how far it has got. */
export function Stamp({ entry, inGroup, color, onMenu }: StampProps) {
  const { t } = useTranslation();
  const { own, source, writtenAt, at } = entry;
  const count = useReaders(entry).length;
  const state = count > 0 ? 'read' : source.state;

  return (
    <View
      accessible
      accessibilityActions={[
        { name: 'options', label: t('comms.message.options') },
      ]}
      onAccessibilityAction={onMenu}
      style={styles.stamp}
    >
      <AppText variant="caption" color={color} style={styles.time}>
        {joinDetails(
          isLate(writtenAt, at) &&
            t('comms.message.written', { time: formatWhen(writtenAt, at) }),
          formatTime(at),
        )}
      </AppText>
      {own && (
        <>
          <Icon name={stateIcons[state]} size={14} color={color} />
          <AppText variant="caption" color={color}>
            {count > 0 && inGroup
              ? t('comms.message.readBy', { count })
              : t(`comms.message.state.${state}`)}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginLeft: 'auto',
    paddingTop: 2,
  },
  time: { flexShrink: 1, marginRight: 2 },
});
