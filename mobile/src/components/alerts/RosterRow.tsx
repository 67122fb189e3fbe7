import type { RosterEntry } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOwnId } from '../../hooks/useOrg';
import { useCoordinateText } from '../../hooks/usePlaceText';
import { space, type Tone } from '../../theme';
import { formatAgo, formatTime } from '../../utils/time';
import { AppText, IconButton } from '../common';
import { PersonAvatar } from '../comms/Avatars';
import { useGoTo } from '../comms/useGoTo';
import { dotted, useIsOnDuty, useMember } from '../comms/usePeople';

interface RosterRowProps {
  entry: RosterEntry;
  tone: Tone;
  withPosition: boolean;
  now: number;
}

export function RosterRow({ entry, tone, withPosition, now }: RosterRowProps) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const coordinateText = useCoordinateText();
  const {
    userId,
    displayName: name,
    callsign,
    answer,
    state,
    textedAt,
    fix,
  } = entry;
  const member = useMember(userId);
  const onDuty = useIsOnDuty(userId);
  const reachable = useOwnId() !== userId && member?.status === 'active';
  const at = entry.ackAt ?? entry.reachedAt;

  return (
    <View role="group" aria-label={name} style={styles.row}>
      <PersonAvatar member={member} size={36} />
      <View style={styles.words}>
        <AppText variant="label">{dotted(name, callsign)}</AppText>
        <AppText variant="small" tone={tone}>
          {t(`alerts.roster.state.${answer ?? state}`, {
            time: at ? formatTime(at) : '',
          })}
        </AppText>
        {!!textedAt && (
          <AppText variant="caption" tone="muted">
            {t('alerts.roster.texted', { time: formatTime(textedAt) })}
          </AppText>
        )}
        {withPosition && (
          <AppText variant="caption" tone="muted">
            {fix
              ? dotted(coordinateText(fix), formatAgo(fix.recordedAt, now))
              : t('alerts.roster.noPosition')}
          </AppText>
        )}
      </View>
      {onDuty && (
        <IconButton
          icon="place"
          tone="primary"
          label={t('alerts.roster.locate', { name })}
          onPress={() => goTo.unit(userId)}
        />
      )}
      {reachable && (
        <IconButton
          icon="chat"
          tone="primary"
          label={t('alerts.roster.message', { name })}
          onPress={() => goTo.direct(userId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    paddingRight: space.xs,
  },
  words: { flex: 1, marginLeft: space.md },
});
