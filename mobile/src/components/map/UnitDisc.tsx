import { StyleSheet, View } from 'react-native';
import { radius, textOn, useTheme, white } from '../../theme';
import type { MapUnit } from '../../utils/units';
import { Icon } from '../common';
import { statusLooks } from '../duty/statusLooks';
import { markerShadow } from './markers/markerShadow';
import { colorOf } from './unitWords';

interface UnitDiscProps {
  unit: MapUnit;
  /** Its position cannot be relied on. */
  grey: boolean;
  size: number;
  ringed?: boolean;
  /** Gives the disc a tip that points in this direction. */
  headingDeg?: number | null;
}

/** The tip is the top left corner, which points north after a rotation of 45°. */
const getTipStyle = (headingDeg: number) => ({
  borderTopLeftRadius: 1,
  transform: [{ rotate: `${headingDeg + 45}deg` }],
});

/** A unit's emblem, the same on map, list and card: its agency's colour and its status. A mayday is square. */
export function UnitDisc({
  unit,
  grey,
  size,
  ringed,
  headingDeg = null,
}: UnitDiscProps) {
  const { colors } = useTheme();
  const isMayday = unit.duty.maydayId !== null;
  const unitColor = grey ? colors.neutral.mark : colorOf(unit);
  const backgroundColor = isMayday ? colors.danger.solid : unitColor;
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor, borderRadius: isMayday ? radius.sm : size / 2 },
          ringed && styles.ring,
          !isMayday && headingDeg !== null && getTipStyle(headingDeg),
        ]}
      />
      <View>
        <Icon
          name={isMayday ? 'sos' : statusLooks[unit.duty.status].icon}
          size={Math.round(size * (isMayday ? 0.7 : 0.58))}
          color={textOn(backgroundColor)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  ring: { ...markerShadow, borderWidth: 2, borderColor: white },
});
