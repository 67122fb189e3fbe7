import { StyleSheet, View } from 'react-native';
import { radius, textOn, useTheme, white } from '../../theme';
import type { MapUnit } from '../../utils/units';
import { Icon } from '../common';
import { statusLooks } from '../duty/statusLooks';
import { colorOf } from './unitWords';

interface UnitDiscProps {
  unit: MapUnit;
  /** Its position cannot be relied on. */
  grey: boolean;
  size: number;
  ringed?: boolean;
}

/** A unit's emblem, the same on map, list and card: its agency's colour and its status. A mayday is square. */
export function UnitDisc({ unit, grey, size, ringed }: UnitDiscProps) {
  const { colors } = useTheme();
  const mayday = unit.duty.maydayId !== null;
  const usual = grey ? colors.neutral.mark : colorOf(unit);
  const backgroundColor = mayday ? colors.danger.solid : usual;
  return (
    <View
      style={[
        styles.disc,
        mayday && styles.square,
        ringed && styles.ring,
        { width: size, height: size, backgroundColor },
      ]}
    >
      <Icon
        name={mayday ? 'sos' : statusLooks[unit.duty.status].icon}
        size={Math.round(size * (mayday ? 0.7 : 0.56))}
        color={textOn(backgroundColor)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  square: { borderRadius: radius.sm },
  ring: { borderWidth: 2, borderColor: white },
});
