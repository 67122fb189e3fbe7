import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocate, useOwnFix } from '../../hooks/useFixes';
import { useNow } from '../../hooks/useNow';
import type { UnitBoard } from '../../hooks/useUnitBoard';
import { size, space } from '../../theme';
import { AppText, IconButton } from '../common';
import { StatusFilterButton } from './StatusFilterButton';

/** The heading does not scroll away, so its height must stay bounded. */
export const maxHeadingFontScale = 1.4;

interface ListHeadingProps {
  board: UnitBoard;
  /** More buttons. */
  children?: ReactNode;
}

/** How many units the list holds, and in what order. */
export function ListHeading({ board, children }: ListHeadingProps) {
  const { t } = useTranslation();
  const located = useOwnFix(useNow()) !== undefined;
  const { locate, locating } = useLocate();
  const total = board.units.length;
  const shown = board.shown.length;

  function getTitle() {
    if (!board.loaded) {
      return t('map.list.loading');
    }
    if (shown === 0) {
      return t(total === 0 ? 'map.list.label' : 'map.noMatch');
    }
    return shown === total
      ? t('map.list.count', { count: total })
      : t('map.list.filtered', { shown, total });
  }

  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <AppText
          role="heading"
          aria-level={2}
          variant="cardTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={maxHeadingFontScale}
        >
          {getTitle()}
        </AppText>
        {shown > 1 && (
          <AppText
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={maxHeadingFontScale}
          >
            {t(located ? 'map.list.nearestFirst' : 'map.list.byCallsign')}
          </AppText>
        )}
      </View>
      {shown > 1 && !located && (
        <IconButton
          icon="near-me"
          label={t('map.list.sortNearest')}
          disabled={locating}
          onPress={locate}
        />
      )}
      {total > 0 && <StatusFilterButton board={board} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  words: { flex: 1 },
});
