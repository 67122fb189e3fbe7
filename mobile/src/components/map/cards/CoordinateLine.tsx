import type { Point } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCopyText } from '../../../hooks/useCopyText';
import { useCoordinateText } from '../../../hooks/usePlaceText';
import { radius, size, space } from '../../../theme';
import { AppText, Icon, Touchable } from '../../common';

/** A point in the user's format. A press copies it. */
export function CoordinateLine({ point }: { point: Point }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const text = useCoordinateText()(point);

  return (
    <Touchable
      aria-label={t('map.card.copy', { text })}
      onPress={() => copyText(text)}
      style={styles.line}
    >
      <AppText maxFontSizeMultiplier={1.5} style={styles.text}>
        {text}
      </AppText>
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
