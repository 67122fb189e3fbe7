import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, swatches, white } from '../../theme';
import { Icon, Touchable } from '../common';

const names = Object.keys(swatches) as (keyof typeof swatches)[];

export function SwatchPicker({
  value,
  onChange,
}: {
  value: string;
  onChange(color: string): void;
}) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('admin.agencies.colour')}
      style={styles.grid}
    >
      {names.map(name => {
        const backgroundColor = swatches[name];
        const chosen = backgroundColor === value.toUpperCase();
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={chosen}
            aria-label={t(`admin.agencies.colours.${name}`)}
            onPress={() => onChange(backgroundColor)}
            style={[styles.swatch, { backgroundColor }]}
          >
            {chosen && <Icon name="check" color={white} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  swatch: {
    flexBasis: '17%',
    flexGrow: 1,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
