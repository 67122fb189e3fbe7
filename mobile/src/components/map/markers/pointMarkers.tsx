import type { Pin, Point } from '@turnout/contract';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MapMarker } from '../../../device/mapView';
import { i18n } from '../../../i18n';
import { useTheme, white } from '../../../theme';

export const pinSize = { width: 34, height: 46 };

/** Its tip is the middle of its lower edge. */
export function PinShape() {
  const { solid } = useTheme().colors.primary;
  return (
    <Svg {...pinSize}>
      <Path
        d="M17 45C13 36 2 28 2 17a15 15 0 0 1 30 0c0 11-11 19-15 28z"
        fill={solid}
        stroke={white}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={17} cy={17} r={5.5} fill={white} />
    </Svg>
  );
}

export const pinMarker = ({ lat, lng, label }: Pin): MapMarker => ({
  id: 'pin',
  lat,
  lng,
  label: [i18n.t('map.pin.title'), label].filter(Boolean).join(', '),
  look: 'pin',
  ...pinSize,
  anchor: { x: 0.5, y: 1 },
  zIndex: 5,
  draw: () => <PinShape />,
});

function OwnDot() {
  const { mark } = useTheme().colors.primary;
  return (
    <Svg width={32} height={32}>
      <Circle cx={16} cy={16} r={16} fill={mark} opacity={0.25} />
      <Circle
        cx={16}
        cy={16}
        r={7}
        fill={mark}
        stroke={white}
        strokeWidth={3}
      />
    </Svg>
  );
}

/** The user's place while they have no marker of their own. */
export const ownMarker = ({ lat, lng }: Point): MapMarker => ({
  id: 'own',
  lat,
  lng,
  label: i18n.t('map.myPosition'),
  look: 'own',
  width: 32,
  height: 32,
  anchor: { x: 0.5, y: 0.5 },
  zIndex: 0,
  draw: () => <OwnDot />,
});
