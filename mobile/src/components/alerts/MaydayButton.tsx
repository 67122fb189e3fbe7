import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration, View } from 'react-native';
import { useOwnMayday } from '../../hooks/useAlertList';
import { useClient } from '../../hooks/useClient';
import { useOwnDuty } from '../../hooks/useOwnDuty';
import { radius, shadow, size, space, themedStyles, white } from '../../theme';
import { AppText, Icon, ProgressBar, Touchable, useConfirm } from '../common';
import { useHold } from './useHold';

const diameter = 64;
const holdDurationMs = 2000;
const hintDurationMs = 6000;

/** Raises a mayday when held for two seconds. Renders nothing off duty. Its popover extends to its left. */
export function MaydayButton() {
  return useOwnDuty().onDuty ? <HoldButton /> : null;
}

function HoldButton() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { alerts } = useClient();
  const confirm = useConfirm();
  const hasOpenMayday = useOwnMayday() !== null;
  const [isHintVisible, setHintVisible] = useState(false);
  const hold = useHold(holdDurationMs, raiseMayday);
  const label = t('alerts.kind.mayday');

  useEffect(() => {
    if (isHintVisible) {
      const timeout = setTimeout(() => setHintVisible(false), hintDurationMs);
      return () => clearTimeout(timeout);
    }
  }, [isHintVisible]);

  function raiseMayday() {
    alerts.raiseMayday();
    Vibration.vibrate();
  }

  /** Replaces the hold for screen readers, switch controls and anyone else who cannot hold. */
  function confirmMayday() {
    setHintVisible(false);
    void confirm({
      icon: 'sos',
      tone: 'danger',
      title: t('alerts.mayday.confirmTitle'),
      body: t('alerts.mayday.confirmBody'),
      confirmLabel: t('alerts.mayday.send'),
      action: raiseMayday,
    });
  }

  function startHold() {
    setHintVisible(false);
    hold.start();
  }

  function cancelHold() {
    setHintVisible(!hasOpenMayday);
    hold.cancel();
  }

  return (
    <View style={styles.anchor}>
      <Touchable
        aria-label={label}
        accessibilityHint={t('alerts.mayday.confirmBody')}
        // VoiceOver reports an activation as a tap, and TalkBack as an action.
        onAccessibilityTap={confirmMayday}
        accessibilityActions={[
          { name: 'activate', label: t('alerts.mayday.send') },
        ]}
        onAccessibilityAction={confirmMayday}
        pressRetentionOffset={size.touch}
        onPressIn={startHold}
        onPressOut={cancelHold}
        // A browser's screen reader can press without a press-out.
        onPress={cancelHold}
        onBlur={hold.cancel}
        // A long-press handler suppresses a touch browser's context menu, which would cancel the hold.
        onLongPress={noop}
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
      {hold.progress !== null && <HoldProgress progress={hold.progress} />}
      {isHintVisible && <HoldHint onPress={confirmMayday} />}
    </View>
  );
}

function HoldProgress({ progress }: { progress: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t('alerts.mayday.holding');
  return (
    <View style={[styles.popover, styles.progress]}>
      <AppText variant="label" tone="danger" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      <ProgressBar label={label} tone="danger" share={progress} />
    </View>
  );
}

function HoldHint({ onPress }: { onPress(): void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.popover}>
      <Touchable onPress={onPress} style={styles.hint}>
        <AppText variant="label" tone="danger" maxFontSizeMultiplier={1.3}>
          {t('alerts.mayday.hint')}
        </AppText>
        <AppText variant="small" tone="muted" maxFontSizeMultiplier={1.3}>
          {t('alerts.mayday.hintAlternative')}
        </AppText>
      </Touchable>
    </View>
  );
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
  // Beside the button, where the thumb does not cover it.
  popover: {
    ...shadow.lg,
    position: 'absolute',
    right: diameter + space.sm,
    width: 228,
    minHeight: diameter,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.lg,
    borderColor: colors.danger.mark,
    backgroundColor: colors.card,
  },
  progress: { gap: 6, paddingHorizontal: space.md },
  hint: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
}));
