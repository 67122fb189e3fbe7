import { countBy, minBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { MapMarker } from '../../../device/mapView';
import { i18n } from '../../../i18n';
import { useTheme } from '../../../theme';
import type { Cluster } from '../../../utils/clusters';
import { AppText } from '../../common';
import { colorOf } from '../unitWords';

const ringWidth = 5;
const staleShare = 'stale';

/** How many of a cluster's units have each colour. */
type Shares = [color: string, count: number][];

export function clusterMarker({ lat, lng, members }: Cluster): MapMarker {
  const count = members.length;
  const size = 36 + 6 * String(count).length;
  const shares: Shares = Object.entries(
    countBy(members, ({ unit, stale }) => (stale ? staleShare : colorOf(unit))),
  ).sort();
  // Named for one member, so that it stays the same marker while others come and go.
  const eldest = minBy(members, ({ unit }) => unit.member.slot);

  return {
    id: `cluster ${eldest?.unit.id}`,
    lat,
    lng,
    label: i18n.t('map.cluster', { count }),
    look: shares.join(),
    width: size,
    height: size,
    anchor: { x: 0.5, y: 0.5 },
    zIndex: 2,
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
  const { colors } = useTheme();
  const middle = size / 2;
  const r = middle - ringWidth / 2 - 2;
  const perUnit = (2 * Math.PI * r) / count;
  let drawn = 0;

  return (
    <View style={styles.cluster}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle cx={middle} cy={middle} r={middle} fill={colors.card} />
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

const styles = StyleSheet.create({
  cluster: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  count: { fontWeight: '700' },
});
