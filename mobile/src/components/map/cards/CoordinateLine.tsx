import type { Point } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useScreenDevice } from '../../../hooks/useClient';
import { useCoordinateText } from '../../../hooks/usePlaceText';
import { radius, size, space } from '../../../theme';
import { AppText, Icon, showError, showToast, Touchable } from '../../common';

/** A point in the user's format. A press copies it. */
export function CoordinateLine({ point }: { point: Point }) {
  const { t } = useTranslation();
  const device = useScreenDevice();
  const text = useCoordinateText()(point);
  const copy = () =>
    device.text.copy(text).then(() => showToast(t('common.copied')), showError);

  return (
    <Touchable
      aria-label={t('map.card.copy', { text })}
      onPress={copy}
      style={styles.line}
    >
      <AppText style={styles.text}>{text}</AppText>
      <Icon name="content-copy" size={20} tone="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  text: { flex: 1, fontVariant: ['tabular-nums'], fontWeight: '500' },
});
