import { limits } from '@turnout/contract';
import { View } from 'react-native';
import type { MapMarker } from '../../../device/mapView';
import { i18n } from '../../../i18n';
import { radius, themedStyles, useTheme } from '../../../theme';
import type { PlacedUnit } from '../../../utils/units';
import { AppText, Icon } from '../../common';
import { UnitDisc } from '../UnitDisc';
import { colorOf, titleOf } from '../unitWords';

const head = 48;
const tagTop = 43;
const height = tagTop + 20;
const headingStep = 15;

/** In coarse steps, since each change draws the marker again. */
function ageText(ageMs: number): string {
  if (ageMs >= 60_000) {
    const count = Math.floor(ageMs / 60_000);
    return i18n.t('map.markerAge.minutes', { count });
  }
  return ageMs >= 30_000
    ? i18n.t('map.markerAge.seconds', { count: 30 })
    : i18n.t('map.markerAge.now');
}

export function unitMarker(
  placed: PlacedUnit,
  selected: boolean,
  ownId: string,
): MapMarker {
  const { unit, fix, ageMs, stale } = placed;
  const mayday = unit.duty.maydayId && i18n.t('map.mayday');
  const title = titleOf(unit, ownId);
  const text = mayday ? `${mayday.toUpperCase()} ${title}` : title;
  const age = ageText(ageMs);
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
    zIndex: 1 + Number(!stale) + 2 * Number(selected) + 4 * Number(!!mayday),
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
      <View style={styles.head}>
        {accent && (
          <View style={[styles.halo, { backgroundColor: accent.mark }]} />
        )}
        {heading !== null && (
          <View
            style={[styles.orbit, { transform: [{ rotate: `${heading}deg` }] }]}
          >
            <View style={styles.arrow} />
          </View>
        )}
        <UnitDisc ringed unit={unit} grey={stale} size={mayday ? 32 : 28} />
      </View>
      <View
        style={[
          styles.tag,
          stale && styles.staleTag,
          accent && {
            backgroundColor: accent.solid,
            borderColor: accent.solid,
          },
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

const wholeHead = { position: 'absolute', width: head, height: head } as const;

const useStyles = themedStyles(colors => ({
  pin: { flex: 1, alignItems: 'center' },
  head: {
    width: head,
    height: head,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { ...wholeHead, borderRadius: radius.round, opacity: 0.3 },
  orbit: { ...wholeHead, alignItems: 'center', paddingTop: 3 },
  arrow: {
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderBottomWidth: 9,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
    borderBottomColor: colors.text,
  },
  tag: {
    maxWidth: '100%',
    height: height - tagTop,
    marginTop: tagTop - head,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 5,
    borderWidth: 1,
    borderRadius: 6,
    borderColor: colors.neutral.mark,
    backgroundColor: colors.card,
  },
  staleTag: { borderStyle: 'dashed', backgroundColor: colors.inset },
  callsign: { flexShrink: 1, fontWeight: '700' },
  age: { fontSize: 11 },
}));
