import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlertList } from '../../hooks/useAlertList';
import { useActiveOrgId, useIsAdmin, useOwnId } from '../../hooks/useOrg';
import { space } from '../../theme';
import { AlertCard } from './AlertCard';
import { AlertCommands } from './AlertCommands';
import { OwnAnswer } from './OwnAnswer';
import { TallyLink } from './TallyLink';

/** The active organization's: maydays first, then the newest. The user's own mayday has a strip instead. */
export function useOpenAlerts() {
  const orgId = useActiveOrgId();
  const ownId = useOwnId();
  const open = useAlertList()
    .filter(alert => alert.orgId === orgId && !alert.endedAt)
    .reverse();
  const [maydays, others] = partition(open, ({ kind }) => kind === 'mayday');
  return [...maydays.filter(({ senderId }) => senderId !== ownId), ...others];
}

export function OpenAlerts() {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const open = useOpenAlerts();
  if (open.length === 0) {
    return null;
  }

  return (
    <View role="region" aria-label={t('alerts.open')} style={styles.list}>
      {open.map(alert => (
        <AlertCard key={alert.id} alert={alert}>
          {(!isAdmin || alert.kind === 'roll_call') && (
            <OwnAnswer alert={alert} />
          )}
          {isAdmin && <TallyLink alertId={alert.id} alert={alert} />}
          {isAdmin && alert.kind === 'mayday' && (
            <AlertCommands alert={alert} />
          )}
        </AlertCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingBottom: space.lg },
});
