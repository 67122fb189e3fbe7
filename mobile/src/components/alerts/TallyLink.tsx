import { useNavigation } from '@react-navigation/native';
import type { Alert } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../../theme';
import { AppText, Icon, Pill, ProgressBar, Touchable } from '../common';
import { formatTally } from './alertWords';

interface TallyLinkProps {
  alertId: string;
  /** The device forgets an alert some time after its end; its roster is still on the server. */
  alert: Alert | undefined;
}

/** The live count, which leads to the roster. */
export function TallyLink({ alertId, alert }: TallyLinkProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tally = alert?.tally;
  const label = (alert && formatTally(alert)) ?? t('alerts.tally.who');

  return (
    <Touchable
      onPress={() => navigation.navigate('Roster', { alertId })}
      style={styles.link}
    >
      <View style={styles.count}>
        <View style={styles.labels}>
          <AppText variant="label">{label}</AppText>
          {!!tally?.needHelp && (
            <Pill
              solid
              tone="danger"
              label={t('alerts.tally.needHelp', { count: tally.needHelp })}
            />
          )}
        </View>
        {tally && (
          <View aria-hidden>
            <ProgressBar
              label={label}
              tone="success"
              share={tally.acknowledged / tally.recipients}
            />
          </View>
        )}
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  link: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingRight: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  count: { flexGrow: 1, flexShrink: 1, gap: space.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
}));
