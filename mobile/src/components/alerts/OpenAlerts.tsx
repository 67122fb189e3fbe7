import { isOpenFor, type Alert } from '@turnout/contract';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlertList } from '../../hooks/useAlertList';
import { useNow } from '../../hooks/useNow';
import { useActiveOrgId, useIsAdmin, useOwnId } from '../../hooks/useOrg';
import { space } from '../../theme';
import { Button } from '../common';
import { AlertCard } from './AlertCard';
import { AlertCommands } from './AlertCommands';
import { OwnAnswer } from './OwnAnswer';
import { TallyLink } from './TallyLink';

/** How long an alert that no admin ends stays pinned for a recipient who has acknowledged it. */
const acknowledgedPinMs = 12 * 3_600_000;
const collapsedCardCount = 3;

const isCallForHelp = ({ kind, tally }: Alert) =>
  kind === 'mayday' || !!tally?.needHelp;

function isPinned(alert: Alert, now: number): boolean {
  const { ackAt, endedAt } = alert;
  const isRecentlyAcknowledged =
    ackAt !== null && now - Date.parse(ackAt) < acknowledgedPinMs;
  return isOpenFor(alert) || (!endedAt && isRecentlyAcknowledged);
}

/**
 * The active organization's open alerts: maydays, then roll calls in which someone needs help,
 * then the newest. Excludes the user's own mayday, which `MaydayStatus` shows.
 */
export function useOpenAlerts() {
  const orgId = useActiveOrgId();
  const ownId = useOwnId();
  const now = useNow(60_000);
  const newestFirst = useAlertList()
    .filter(alert => alert.orgId === orgId && isPinned(alert, now))
    .filter(({ kind, senderId }) => kind !== 'mayday' || senderId !== ownId)
    .reverse();
  return sortBy(newestFirst, [
    ({ kind }) => kind !== 'mayday',
    alert => !isCallForHelp(alert),
  ]);
}

/** The pinned alerts. A long list collapses, but never hides a call for help. */
export function OpenAlerts() {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const alerts = useOpenAlerts();
  const [isExpanded, setExpanded] = useState(false);
  if (alerts.length === 0) {
    return null;
  }

  const collapsedAlerts = alerts.filter(
    (alert, index) => index < collapsedCardCount || isCallForHelp(alert),
  );
  const hiddenCount = alerts.length - collapsedAlerts.length;
  return (
    <View role="region" aria-label={t('alerts.open')} style={styles.list}>
      {(isExpanded ? alerts : collapsedAlerts).map(alert => (
        <AlertCard key={alert.id} alert={alert}>
          {(!isAdmin || alert.kind === 'roll_call') && (
            <OwnAnswer alert={alert} />
          )}
          {isAdmin &&
            (alert.kind === 'mayday' ? (
              <AlertCommands alert={alert} />
            ) : (
              <TallyLink alertId={alert.id} alert={alert} />
            ))}
        </AlertCard>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          icon={isExpanded ? 'expand-less' : 'expand-more'}
          aria-expanded={isExpanded}
          label={
            isExpanded
              ? t('alerts.showFewer')
              : t('alerts.showMore', { count: hiddenCount })
          }
          onPress={() => setExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingBottom: space.lg },
});
