import { limits } from '@turnout/contract';
import { View } from 'react-native';
import type { MapMarker } from '../../../device/mapView';
import { i18n } from '../../../i18n';
import { radius, themedStyles, useTheme } from '../../../theme';
import type { PlacedUnit } from '../../../utils/units';
import { AppText, Icon } from '../../common';
import { UnitDisc } from '../UnitDisc';
import { colorOf, titleOf } from '../unitWords';
import { markerShadow, shadowMargin } from './markerShadow';

const head = 48;
const tagTop = 41;
const tagHeight = 18;
const height = tagTop + tagHeight + shadowMargin;
const discSize = 28;
const maydayDiscSize = 34;
const headingStep = 15;

/** In coarse steps, since each change draws the marker again. */
function formatMarkerAge(ageMs: number): string {
  if (ageMs >= 60_000) {
    const count = Math.floor(ageMs / 60_000);
    return i18n.t('map.markerAge.minutes', { count });
  }
  return ageMs >= 30_000
    ? i18n.t('map.markerAge.seconds', { count: 30 })
    : i18n.t('map.markerAge.now');
}

/** Clusters are at 3 and a pin at 5. */
function getZIndex({ unit, stale }: PlacedUnit, selected: boolean) {
  if (unit.duty.maydayId) {
    return selected ? 7 : 6;
  }
  if (selected) {
    return 4;
  }
  return stale ? 1 : 2;
}

export function createUnitMarker(
  placed: PlacedUnit,
  selected: boolean,
  ownId: string,
): MapMarker {
  const { unit, fix, ageMs, stale } = placed;
  const mayday = unit.duty.maydayId && i18n.t('map.mayday');
  const title = titleOf(unit, ownId);
  const text = mayday ? `${mayday.toUpperCase()} ${title}` : title;
  const age = formatMarkerAge(ageMs);
  const heading =
    fix.headingDeg === null || stale
      ? null
      : Math.round(fix.headingDeg / headingStep) * headingStep;
  const label = [
    title,
    mayday,
    unit.agency?.name,
    i18n.t(`duty.status.${unit.duty.status}`),
    stale && i18n.t('map.sighting.stale'),
    i18n.t('map.updated', { age }),
  ]
    .filter(Boolean)
    .join(', ');
  // A name that stands in for a callsign may be cut short.
  const letters =
    text.length - Math.max(0, unit.callsign.length - limits.callsignChars);

  return {
    id: unit.id,
    lat: fix.lat,
    lng: fix.lng,
    label,
    look: [label, colorOf(unit), heading, selected].join(),
    width: 2 * Math.ceil((letters * 9 + (stale ? 58 : 44)) / 2),
    height,
    anchor: { x: 0.5, y: head / 2 / height },
    zIndex: getZIndex(placed, selected),
    draw: () => <UnitPin {...{ placed, text, age, heading, selected }} />,
  };
}

interface UnitPinProps {
  placed: PlacedUnit;
  text: string;
  age: string;
  heading: number | null;
  selected: boolean;
}

function UnitPin({ placed, text, age, heading, selected }: UnitPinProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { unit, stale } = placed;
  const mayday = unit.duty.maydayId !== null;
  const accent = mayday ? colors.danger : selected && colors.primary;
  const quiet = accent ? accent.onSolid : colors.muted;

  return (
    <View style={styles.pin}>
      {accent && (
        <View style={[styles.halo, { backgroundColor: accent.mark }]} />
      )}
      <View style={styles.head}>
        <UnitDisc
          ringed
          unit={unit}
          grey={stale}
          size={mayday ? maydayDiscSize : discSize}
          headingDeg={heading}
        />
      </View>
      <View
        style={[
          styles.tag,
          stale && styles.staleTag,
          accent && { backgroundColor: accent.solid },
        ]}
      >
        <AppText
          variant="caption"
          numberOfLines={1}
          allowFontScaling={false}
          color={stale || accent ? quiet : colors.text}
          style={styles.callsign}
        >
          {text}
        </AppText>
        {stale && <Icon name="history" size={12} color={quiet} />}
        <AppText
          variant="caption"
          allowFontScaling={false}
          color={quiet}
          style={styles.age}
        >
          {age}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pin: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  head: {
    zIndex: 1,
    width: head,
    height: head,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    width: head,
    height: head,
    borderRadius: radius.round,
    opacity: 0.3,
  },
  tag: {
    ...markerShadow,
    maxWidth: '100%',
    height: tagHeight,
    marginTop: tagTop - head,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 5,
    borderRadius: 6,
    backgroundColor: colors.card,
  },
  staleTag: { backgroundColor: colors.inset },
  callsign: { flexShrink: 1, fontWeight: '700' },
  age: { fontSize: 11 },
}));
