import type { Point } from '@turnout/contract';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { MapViewport } from '../../device/mapView';
import { useClient, useScreenDevice } from '../../hooks/useClient';
import { useOwnFix } from '../../hooks/useFixes';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useNow } from '../../hooks/useNow';
import { size, space, useTheme } from '../../theme';
import { boundsAround } from '../../utils/bounds';
import { metresPerPx } from '../../utils/clusters';
import { metresBetween } from '../../utils/distance';
import { readCoordinates } from '../../utils/typedCoordinates';
import { SearchBox } from '../common';
import { MapButtons, RecentreButton } from './MapButtons';
import { ownMarker, PinShape, pinSize } from './markers/pointMarkers';
import { NoMapBanner } from './NoMapBanner';
import { TypedPointOffer } from './TypedPointOffer';

const unpadded = { top: 0, bottom: 0 };

/** From further out, the pin's tip covers whole towns. */
const minZoom = 8;

/** A map that moves under a fixed pin. Typing coordinates or taking a fix works without it too. */
export function PointChooser({
  onChange,
}: {
  onChange(point: Point | null): void;
}) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { MapView } = useScreenDevice();
  const { positions } = useClient().stores;
  const camera = useMapCamera();
  const ownFix = useOwnFix(useNow());
  const exactPoint = useRef<Point | null>(null);
  const [mapPoint, setMapPoint] = useState<Point | null>(null);
  const [query, setQuery] = useState('');
  const typed = useMemo(() => readCoordinates(query), [query]);
  const typedPoint = typed && 'point' in typed ? typed.point : null;
  // Text in the box overrides the map, so that a point other than the typed one is never sent.
  const chosenPoint = query.trim() === '' ? mapPoint : typedPoint;
  useEffect(() => onChange(chosenPoint), [onChange, chosenPoint]);
  const [initialBounds] = useState(() =>
    boundsAround(ownFix ? [ownFix] : [...positions.getState().fixes.values()]),
  );

  function moveTo({ lat, lng }: Point, zoom = camera.closeZoom) {
    Keyboard.dismiss();
    setQuery('');
    exactPoint.current = { lat, lng };
    setMapPoint(zoom >= minZoom ? exactPoint.current : null);
    camera.ref.current?.moveTo({ lat, lng }, zoom);
  }

  function handleViewport(viewport: MapViewport) {
    const { centre, zoom } = viewport;
    camera.onViewport(viewport);
    // A map stops on a whole pixel, which must not shift a point that was typed.
    const isOnExactPoint =
      exactPoint.current &&
      metresBetween(exactPoint.current, centre) < 2 * metresPerPx(centre, zoom);
    const point = isOnExactPoint ? exactPoint.current : centre;
    setMapPoint(zoom >= minZoom ? point : null);
  }

  return (
    <View style={styles.fill}>
      {MapView ? (
        <View style={StyleSheet.absoluteFill}>
          <MapView
            ref={camera.ref}
            label={t('map.pin.map')}
            initialBounds={initialBounds}
            markers={ownFix ? [ownMarker(ownFix)] : []}
            padding={unpadded}
            dark={dark}
            onViewport={handleViewport}
            onUserMove={() => setQuery('')}
            onPress={point => moveTo(point, camera.viewport?.zoom)}
          />
          <View style={styles.pin}>
            <PinShape />
          </View>
        </View>
      ) : (
        <NoMapBanner />
      )}
      <MapButtons above={0}>
        <RecentreButton onFound={moveTo} />
      </MapButtons>
      <View style={styles.search}>
        <SearchBox
          label={t('map.pin.coordinates')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => typedPoint && moveTo(typedPoint)}
        />
        {typed && <TypedPointOffer typed={typed} onGo={moveTo} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pin: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: -pinSize.width / 2,
    pointerEvents: 'none',
  },
  search: { gap: space.xs, margin: space.md, maxWidth: size.form },
});
