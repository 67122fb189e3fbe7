import { UnitStatus } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClient } from '../../hooks/useClient';
import { useLasting } from '../../hooks/useLasting';
import { useActiveOrgId } from '../../hooks/useOrg';
import { useOwnDuty } from '../../hooks/useOwnDuty';
import { radius, size, space, themedStyles, useTheme } from '../../theme';
import { AppText, Icon, Touchable } from '../common';
import { statusLooks } from './statusLooks';

/** The user's own unit status, one tap away. It draws nothing off duty. */
export function StatusPicker() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const client = useClient();
  const duty = useOwnDuty();
  const unsent = useLasting(duty.statusUnconfirmed);
  if (duty.orgId !== useActiveOrgId()) {
    return null;
  }

  return (
    <View style={styles.bar}>
      <View
        role="radiogroup"
        aria-label={t('duty.myStatus')}
        style={styles.row}
      >
        {UnitStatus.options.map(status => {
          const { icon, tone } = statusLooks[status];
          const chosen = status === duty.status;
          const color = chosen ? colors[tone].onSolid : colors.muted;
          return (
            <Touchable
              key={status}
              role="radio"
              aria-checked={chosen}
              onPress={() => chosen || client.duty.setStatus(status)}
              style={[
                styles.choice,
                chosen && { backgroundColor: colors[tone].solid },
              ]}
            >
              <Icon name={icon} size={18} color={color} />
              <AppText
                centred
                variant="caption"
                color={color}
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {t(`duty.status.${status}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {unsent && (
        <AppText centred role="alert" variant="label" tone="warning">
          {t('duty.statusUnconfirmed')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  row: {
    flexDirection: 'row',
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  label: { fontWeight: '600' },
}));
