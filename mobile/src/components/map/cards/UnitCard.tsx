import { directConversationId } from '@turnout/contract';
import { format } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStoreOf } from '../../../hooks/useClient';
import { useSighting } from '../../../hooks/useFixes';
import { useNow } from '../../../hooks/useNow';
import { useMembership, useOwnId } from '../../../hooks/useOrg';
import { useDistanceText } from '../../../hooks/usePlaceText';
import { space } from '../../../theme';
import { compassPoint } from '../../../utils/distanceText';
import { canStartConversation } from '../../../utils/roles';
import { formatAgo, formatTime } from '../../../utils/time';
import type { MapUnit } from '../../../utils/units';
import { Banner, Button, ButtonRow, Pill } from '../../common';
import { useGoTo } from '../../comms/useGoTo';
import { statusLooks } from '../../duty/statusLooks';
import { UnitDisc } from '../UnitDisc';
import { statusText, titleOf, whoIs } from '../unitWords';
import { CoordinateLine } from './CoordinateLine';
import { Fact, Facts, FromMe } from './Facts';
import { PlaceCard } from './PlaceCard';
import { SharePinButton } from './SharePinButton';

function useMayMessage({ id, member, duty }: MapUnit) {
  const ownId = useOwnId();
  const role = useMembership()?.role;
  const hasConversation = useStoreOf(
    'conversations',
    state => directConversationId(duty.orgId, ownId, id) in state.byId,
  );
  return (
    id !== ownId && (hasConversation || canStartConversation(role, member.role))
  );
}

export function UnitCard({
  unit,
  onClose,
}: {
  unit: MapUnit;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const ownId = useOwnId();
  const now = useNow(1000);
  const distanceText = useDistanceText();
  const mayMessage = useMayMessage(unit);
  const { state, fix } = useSighting(unit, now);
  const { callsign, duty } = unit;
  const label = t('map.card.unit', { callsign });
  useAnnouncement(label);

  return (
    <PlaceCard
      label={label}
      emblem={<UnitDisc unit={unit} grey={state !== 'fresh'} size={40} />}
      title={titleOf(unit, ownId)}
      subtitle={whoIs(unit)}
      badge={
        duty.maydayId ? (
          <Pill solid tone="danger" icon="warning" label={t('map.mayday')} />
        ) : (
          <Pill
            tone={statusLooks[duty.status].tone}
            label={statusText(duty, now)}
          />
        )
      }
      stripe={duty.maydayId ? 'danger' : undefined}
      onClose={onClose}
    >
      {state !== 'fresh' && state !== 'stale' && (
        <Banner
          tone="neutral"
          icon="location-off"
          title={t(`map.sighting.${state}`)}
          style={styles.banner}
        />
      )}
      {fix && (
        <>
          <Facts>
            <Fact
              label={t('map.card.lastUpdate')}
              value={formatAgo(fix.at, now)}
              tone={state === 'fresh' ? undefined : 'warning'}
              detail={
                state === 'fresh'
                  ? format(fix.at, 'HH:mm:ss')
                  : `${t('map.sighting.stale')} · ${formatTime(fix.at)}`
              }
            />
            <Fact
              label={t('map.card.accuracy')}
              value={t('map.card.within', {
                distance: distanceText(fix.accuracyM),
              })}
              detail={
                fix.headingDeg !== null &&
                t('map.card.heading', { point: compassPoint(fix.headingDeg) })
              }
            />
            {unit.id !== ownId && <FromMe to={fix} />}
          </Facts>
          <CoordinateLine point={fix} />
        </>
      )}
      <ButtonRow>
        {mayMessage && (
          <Button
            compact
            icon="chat"
            label={t('map.card.message')}
            onPress={() => goTo.direct(unit.id)}
          />
        )}
        {fix && (
          <SharePinButton
            lat={fix.lat}
            lng={fix.lng}
            label={t('map.card.pinLabel', {
              callsign,
              time: formatTime(fix.at),
            })}
          />
        )}
      </ButtonRow>
    </PlaceCard>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: space.sm },
});
