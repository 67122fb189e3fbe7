import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDutyControls } from '../../hooks/useDutyControls';
import { radius, size, space, type Tone } from '../../theme';
import { AppText, IconButton, showError, Toggle, Touchable } from '../common';
import { DutySheet } from './DutySheet';

/** The switch in every tab's header, and the way to the Duty & sharing sheet. */
export function DutyToggle() {
  const { t } = useTranslation();
  const duty = useDutyControls();
  const [sheetOpen, setSheetOpen] = useState(false);
  const { onDuty } = duty;

  const caveat = [
    duty.unconfirmed && t('duty.caveat.unconfirmed'),
    duty.elsewhere,
    onDuty && !duty.reportsHere && t('duty.caveat.otherDevice'),
    onDuty && !duty.sharing && t('duty.caveat.notSharing'),
  ].find(Boolean);
  const tone: Tone = onDuty ? 'success' : 'neutral';

  return (
    <View style={styles.row}>
      <Touchable
        role="switch"
        aria-label={t('duty.on')}
        aria-checked={onDuty}
        accessibilityHint={caveat || undefined}
        onPress={() => (onDuty ? duty.goOff() : duty.goOn()).catch(showError)}
        style={[styles.row, styles.switch]}
      >
        <View style={styles.words}>
          <AppText variant="label" tone={tone} maxFontSizeMultiplier={1.3}>
            {t(onDuty ? 'duty.on' : 'duty.off')}
          </AppText>
          {!!caveat && (
            <AppText
              variant="caption"
              tone="warning"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {caveat}
            </AppText>
          )}
        </View>
        <Toggle on={onDuty} tone={duty.unconfirmed ? 'warning' : tone} />
      </Touchable>
      <IconButton
        icon="tune"
        tone="neutral"
        label={t('duty.title')}
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && <DutySheet onClose={() => setSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  switch: {
    minHeight: size.touch,
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.xs,
    borderRadius: radius.md,
  },
  words: { maxWidth: 104, alignItems: 'flex-end' },
});
