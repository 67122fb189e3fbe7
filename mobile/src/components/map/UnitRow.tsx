import type { Point } from '@turnout/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSighting } from '../../hooks/useFixes';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useOwnId } from '../../hooks/useOrg';
import { useDistanceText } from '../../hooks/usePlaceText';
import type { Selection } from '../../hooks/useUnitBoard';
import { space, themedStyles } from '../../theme';
import { bearingBetween, metresBetween } from '../../utils/distance';
import { compassPoint } from '../../utils/distanceText';
import { joinDetails } from '../../utils/joinDetails';
import { formatAgo } from '../../utils/time';
import type { MapUnit } from '../../utils/units';
import { AppText, Icon, Touchable } from '../common';
import { statusLooks } from '../duty/statusLooks';
import { useRowClock } from './RowClock';
import { UnitDisc } from './UnitDisc';
import { statusText, titleOf, whoIs } from './unitWords';

export const rowHeight = 62;

interface UnitRowProps {
  unit: MapUnit;
  /** Where the user is. */
  from: Point | undefined;
  selected: boolean;
  onSelect(selection: Selection): void;
}

export const UnitRow = memo(function Row({
  unit,
  from,
  selected,
  onSelect,
}: UnitRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const ownId = useOwnId();
  const distanceText = useDistanceText();
  const hasLargeText = useHasLargeText();
  const now = useRowClock();
  const { state, fix } = useSighting(unit, now);
  const mayday = unit.duty.maydayId !== null;
  const marked = state === 'hidden' ? undefined : fix;

  const title = titleOf(unit, ownId);
  const who = whoIs(unit);
  const status = mayday ? t('map.mayday') : statusText(unit.duty, now);
  const seen = joinDetails(
    state !== 'fresh' && t(`map.sighting.${state}`),
    marked && formatAgo(marked.at, now),
  );
  const metres =
    from && marked && unit.id !== ownId && metresBetween(from, marked);
  const away =
    from && marked && metres
      ? `${distanceText(metres)} ${compassPoint(bearingBetween(from, marked))}`
      : '';
  const distance = away !== '' && (
    <AppText variant="label" style={styles.distance}>
      {away}
    </AppText>
  );

  return (
    <Touchable
      aria-label={[title, who, status, away, seen].filter(Boolean).join(', ')}
      onPress={() => {
        Keyboard.dismiss();
        onSelect({ userId: unit.id });
      }}
      style={[styles.row, selected && styles.selected, mayday && styles.mayday]}
    >
      <UnitDisc unit={unit} grey={state !== 'fresh'} size={36} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="cardTitle" numberOfLines={1} style={styles.shrinks}>
            {title}
          </AppText>
          <AppText
            variant="small"
            tone="muted"
            numberOfLines={1}
            style={styles.lines}
          >
            {who}
          </AppText>
          {!hasLargeText && distance}
        </View>
        <View style={[styles.line, styles.facts]}>
          <AppText
            variant={mayday ? 'overline' : 'small'}
            tone={mayday ? 'danger' : statusLooks[unit.duty.status].tone}
          >
            {status}
          </AppText>
          {hasLargeText && distance}
          <View style={styles.seen}>
            {state !== 'fresh' && (
              <Icon
                name={fix ? 'history' : 'location-off'}
                size={14}
                tone="warning"
              />
            )}
            <AppText
              variant="small"
              tone={state === 'fresh' ? 'muted' : 'warning'}
              style={styles.shrinks}
            >
              {seen}
            </AppText>
          </View>
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles(colors => ({
  row: {
    minHeight: rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  selected: { backgroundColor: colors.selected },
  mayday: { backgroundColor: colors.danger.tint },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'baseline', columnGap: space.sm },
  facts: {
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  shrinks: { flexShrink: 1 },
  distance: { flexShrink: 0 },
  seen: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
}));
