import { noop } from 'es-toolkit';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration, View } from 'react-native';
import { useClient } from '../../hooks/useClient';
import { useOwnDuty } from '../../hooks/useOwnDuty';
import { radius, shadow, size, space, themedStyles, white } from '../../theme';
import {
  AppText,
  Icon,
  ProgressBar,
  showToast,
  Touchable,
  useConfirm,
} from '../common';
import { useHold } from './useHold';

const diameter = 64;
const holdMs = 2000;

function HoldButton() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { alerts } = useClient();
  const confirm = useConfirm();
  const touched = useRef(false);
  const label = t('alerts.kind.mayday');

  function raise() {
    alerts.raiseMayday();
    Vibration.vibrate();
  }
  const { share, start, release } = useHold(holdMs, raise);

  // A screen reader or a switch presses without holding, so it is asked instead.
  const ask = () =>
    confirm({
      icon: 'sos',
      tone: 'danger',
      title: t('alerts.mayday.confirmTitle'),
      body: t('alerts.mayday.confirmBody'),
      confirmLabel: t('alerts.mayday.send'),
      action: raise,
    });

  return (
    <View style={styles.anchor}>
      <Touchable
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={ask}
        pressRetentionOffset={size.touch}
        onPressIn={() => {
          touched.current = true;
          start();
        }}
        onPressOut={() => {
          if (!alerts.ownMayday) {
            showToast(t('alerts.mayday.hint'), 'neutral');
          }
          release();
        }}
        onBlur={release}
        // Without it, a touch browser's context menu would end the hold.
        onLongPress={noop}
        onPress={() => {
          if (!touched.current) {
            ask();
          }
          touched.current = false;
        }}
        style={styles.button}
      >
        <Icon name="sos" size={26} color={white} />
        <AppText
          variant="badge"
          color={white}
          allowFontScaling={false}
          selectable={false}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
      {/* Beside the button, where the thumb does not hide it. */}
      {share !== null && (
        <View style={styles.progress}>
          <AppText variant="label" tone="danger" maxFontSizeMultiplier={1.3}>
            {t('alerts.mayday.holding')}
          </AppText>
          <ProgressBar
            label={t('alerts.mayday.holding')}
            tone="danger"
            share={share}
          />
        </View>
      )}
    </View>
  );
}

/** Calls for help when held for two seconds. It draws to its left meanwhile, and nothing off duty. */
export function MaydayButton() {
  return useOwnDuty().onDuty ? <HoldButton /> : null;
}

const useStyles = themedStyles(colors => ({
  anchor: { zIndex: 1 },
  button: {
    ...shadow.lg,
    width: diameter,
    height: diameter,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: white,
    backgroundColor: colors.danger.solid,
  },
  label: {
    marginTop: -2,
    marginBottom: space.xs,
    fontSize: 10,
    letterSpacing: 0,
  },
  progress: {
    ...shadow.lg,
    position: 'absolute',
    right: diameter + space.sm,
    width: 220,
    height: diameter,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderWidth: 2,
    borderRadius: radius.lg,
    borderColor: colors.danger.mark,
    backgroundColor: colors.card,
  },
}));
