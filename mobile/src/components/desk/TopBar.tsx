import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStoreOf } from '../../hooks/useClient';
import { useMeasured } from '../../hooks/useMeasured';
import { useMembership } from '../../hooks/useOrg';
import { space, themedStyles } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { MaydayButton } from '../alerts/MaydayButton';
import { AppText, Button, FontScaleLimit, IconButton } from '../common';
import { DutyToggle } from '../duty/DutyToggle';
import { DeskCounts } from './DeskCounts';
import { topBarHeight } from './dimensions';

/** Bar widths, in dp, from which these parts fit. */
const minWidths = { statusCounts: 1100, buttonLabels: 1320 };

const adminActions = [
  { screen: 'Broadcast', icon: 'campaign', labelKey: 'comms.new.broadcast' },
  { screen: 'RollCall', icon: 'fact-check', labelKey: 'comms.new.rollCall' },
] as const;

function AdminActions({ showLabels }: { showLabels: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return adminActions.map(({ screen, icon, labelKey }) => {
    const action = {
      icon,
      label: t(labelKey),
      onPress: () => navigation.navigate(screen, undefined, { pop: true }),
    };
    return showLabels ? (
      <Button key={screen} compact variant="tinted" {...action} />
    ) : (
      <IconButton key={screen} variant="tinted" {...action} />
    );
  });
}

export function TopBar() {
  const styles = useStyles();
  const { t } = useTranslation();
  const user = useStoreOf('session', state => state.user);
  const membership = useMembership();
  const [{ width }, onLayout] = useMeasured();

  return (
    <FontScaleLimit>
      <View style={styles.bar} onLayout={onLayout}>
        <View style={styles.identity}>
          <AppText role="heading" variant="section" numberOfLines={1}>
            {membership?.orgName}
          </AppText>
          <AppText variant="small" tone="muted" numberOfLines={1}>
            {joinDetails(
              user?.callsign,
              user?.displayName,
              membership && t(`common.role.${membership.role}`),
            )}
          </AppText>
        </View>
        <DeskCounts includeStatuses={width >= minWidths.statusCounts} />
        <View style={styles.actions}>
          {membership?.role === 'admin' && (
            <AdminActions showLabels={width >= minWidths.buttonLabels} />
          )}
          <DutyToggle />
          <MaydayButton />
        </View>
      </View>
    </FontScaleLimit>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    minHeight: topBarHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  identity: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
