import { countBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDuties, useOrgLoaded, useSeesMap } from '../../hooks/useOrg';
import { space, themedStyles } from '../../theme';
import { useOpenAlerts } from '../alerts/OpenAlerts';
import { AppText, type Count } from '../common';
import { statusLooks } from '../duty/statusLooks';

const countedStatuses = ['available', 'en_route', 'on_scene'] as const;

function useUnitCounts(includeStatuses: boolean): Count[] {
  const { t } = useTranslation();
  const duties = Object.values(useDuties()).filter(duty => duty.onDuty);
  const countByStatus = countBy(duties, duty => duty.status);
  return [
    { label: t('desk.counts.onDuty'), value: duties.length, tone: 'neutral' },
    ...(includeStatuses ? countedStatuses : []).map(status => ({
      label: t(`duty.status.${status}`),
      value: countByStatus[status] ?? 0,
      tone: statusLooks[status].tone,
    })),
  ];
}

/** The top bar's unit and alert totals. */
export function DeskCounts({ includeStatuses }: { includeStatuses: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const seesMap = useSeesMap();
  const isLoaded = useOrgLoaded();
  const unitCounts = useUnitCounts(includeStatuses);
  const alertCount = useOpenAlerts().length;
  const counts: Count[] = [
    ...(seesMap ? unitCounts : []),
    {
      label: t('desk.counts.openAlerts'),
      value: alertCount,
      tone: alertCount > 0 ? 'danger' : 'neutral',
    },
  ];
  if (!isLoaded) {
    return null;
  }

  return (
    <View style={styles.row}>
      {counts.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.count}
        >
          <AppText variant="title" tone={tone} maxFontSizeMultiplier={1.2}>
            {value}
          </AppText>
          <AppText variant="badge" tone="muted" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row' },
  count: {
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
}));
