import { countBy, memoize, minBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { MapMarker } from '../../../device/mapView';
import { i18n } from '../../../i18n';
import { radius, themedStyles, useTheme } from '../../../theme';
import type { Cluster } from '../../../utils/clusters';
import { AppText } from '../../common';
import { colorOf } from '../unitWords';
import { markerShadow, shadowMargin } from './markerShadow';

const ringWidth = 4;
const staleShare = 'stale';

/** How many of a cluster's units have each colour. */
type Shares = [color: string, count: number][];

// Number formatting is slow, and runs for every cluster on every update.
const formatUnitCount = memoize((count: number) =>
  i18n.t('map.unitCount', { count }),
);

export function createClusterMarker({ lat, lng, members }: Cluster): MapMarker {
  const count = members.length;
  const size = 32 + 6 * String(count).length;
  const shares: Shares = Object.entries(
    countBy(members, ({ unit, stale }) => (stale ? staleShare : colorOf(unit))),
  ).sort();
  // Keyed by its lowest slot, so that the marker survives changes of its other members.
  const keyMember = minBy(members, ({ unit }) => unit.member.slot);

  return {
    id: `cluster ${keyMember?.unit.id}`,
    lat,
    lng,
    label: formatUnitCount(count),
    look: shares.join(),
    width: size + 2 * shadowMargin,
    height: size + 2 * shadowMargin,
    anchor: { x: 0.5, y: 0.5 },
    zIndex: 3,
    draw: () => <ClusterRing shares={shares} count={count} size={size} />,
  };
}

interface ClusterRingProps {
  shares: Shares;
  count: number;
  size: number;
}

/** The count, in a ring that shows the agencies' shares and how many are stale. */
function ClusterRing({ shares, count, size }: ClusterRingProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const middle = size / 2;
  const r = middle - ringWidth / 2 - 2;
  const perUnit = (2 * Math.PI * r) / count;
  let drawn = 0;

  return (
    <View style={[styles.cluster, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {shares.map(([color, units]) => {
          drawn += units;
          return (
            <Circle
              key={color}
              cx={middle}
              cy={middle}
              r={r}
              fill="none"
              stroke={color === staleShare ? colors.neutral.mark : color}
              strokeWidth={ringWidth}
              strokeDasharray={[units * perUnit, (count - units) * perUnit]}
              strokeDashoffset={(drawn + count / 4) * perUnit}
            />
          );
        })}
      </Svg>
      <AppText variant="label" allowFontScaling={false} style={styles.count}>
        {count}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  cluster: {
    ...markerShadow,
    margin: shadowMargin,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  count: { fontWeight: '700' },
}));
