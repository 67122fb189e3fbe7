import type { RosterEntry } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useOrgLoaded } from '../../hooks/useOrg';
import { useCoordinateText } from '../../hooks/usePlaceText';
import { space, type Tone } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { formatAgo } from '../../utils/time';
import { AppText } from '../common';
import { PersonAvatar } from '../comms/Avatars';
import { useIsOnDuty, useMember } from '../comms/usePeople';
import { formatExactTime } from '../records/exactTime';
import { PersonActions } from './PersonActions';

interface RosterRowProps {
  entry: RosterEntry;
  tone: Tone;
  /** An ended alert's roster is a record, so it omits current duty states and positions. */
  isAlertOpen: boolean;
  isRollCall: boolean;
  now: number;
}

export function RosterRow({
  entry,
  tone,
  isAlertOpen,
  isRollCall,
  now,
}: RosterRowProps) {
  const { t } = useTranslation();
  const formatCoordinates = useCoordinateText();
  const { userId, displayName, callsign, answer, state, textedAt, fix } = entry;
  const member = useMember(userId);
  const isOnDuty = useIsOnDuty(userId);
  const isOffDuty = useOrgLoaded() && !isOnDuty;
  const hasLargeText = useHasLargeText();
  const stateTime = entry.ackAt ?? entry.reachedAt;
  const notes = joinDetails(
    isAlertOpen && isOffDuty && t('alerts.roster.offDuty'),
    textedAt && t('alerts.roster.texted', { time: formatExactTime(textedAt) }),
  );

  return (
    <View role="group" aria-label={displayName} style={styles.row}>
      {!hasLargeText && <PersonAvatar member={member} size={36} />}
      <View style={[styles.text, !hasLargeText && styles.afterAvatar]}>
        <AppText variant="label">{joinDetails(callsign, displayName)}</AppText>
        <AppText variant="small" tone={tone}>
          {t(`alerts.roster.state.${answer ?? state}`, {
            time: stateTime ? formatExactTime(stateTime) : '',
          })}
        </AppText>
        {!!notes && (
          <AppText variant="caption" tone="muted">
            {notes}
          </AppText>
        )}
        {isAlertOpen && isRollCall && (
          <AppText variant="caption" tone="muted">
            {fix
              ? joinDetails(
                  formatCoordinates(fix),
                  formatAgo(fix.recordedAt, now),
                )
              : t('alerts.roster.noPosition')}
          </AppText>
        )}
      </View>
      <PersonActions userId={userId} name={displayName} />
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
  text: { flex: 1 },
  afterAvatar: { marginLeft: space.md },
});
