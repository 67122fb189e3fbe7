import { useEffect, useMemo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../device/mapView';
import { useClient } from '../../hooks/useClient';
import { useFixes, useOwnFix } from '../../hooks/useFixes';
import { useFollowingCamera } from '../../hooks/useFollowingCamera';
import { useNow } from '../../hooks/useNow';
import { useOwnId, usePolicy } from '../../hooks/useOrg';
import type { UnitBoard } from '../../hooks/useUnitBoard';
import { useTheme } from '../../theme';
import { boundsAround } from '../../utils/bounds';
import { clusterUnits, unitsAt, zoomToPart } from '../../utils/clusters';
import { placeUnits, type PlacedUnit } from '../../utils/units';
import { MapButton, MapButtons, RecentreButton } from './MapButtons';
import { clusterMarker } from './markers/clusterMarker';
import { ownMarker, pinMarker } from './markers/pointMarkers';
import { unitMarker } from './markers/unitMarker';
import { UnitPicker } from './UnitPicker';

interface UnitMapProps extends Pick<MapViewProps, 'padding'> {
  MapView: ComponentType<MapViewProps>;
  board: UnitBoard;
  /** `full` adds zoom buttons. */
  buttons: 'none' | 'usual' | 'full';
  /** How much of the lower right corner is covered. */
  buttonsAbove: number;
}

/** The units on a map that fills its parent. */
export function UnitMap({
  MapView,
  board,
  padding,
  buttons,
  buttonsAbove,
}: UnitMapProps) {
  const { shown, selection, selected, select } = board;
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const { positions } = useClient();
  const ownId = useOwnId();
  const policy = usePolicy();
  const fixes = useFixes();
  const now = Math.ceil(useNow(2000) / 1000) * 1000;
  const ownFix = useOwnFix(now);
  const [choices, setChoices] = useState<PlacedUnit[] | null>(null);

  const placed = useMemo(() => {
    const units =
      selected && !shown.includes(selected) ? [...shown, selected] : shown;
    return placeUnits(units, fixes, policy, now);
  }, [shown, selected, fixes, policy, now]);
  const selectedFix = placed.find(({ unit }) => unit === selected)?.fix;
  const [initialBounds] = useState(() =>
    boundsAround(placed.map(({ fix }) => fix)),
  );
  const camera = useFollowingCamera({
    placed,
    selection,
    spot: selection?.pin ?? selectedFix,
    coveredPx: padding.top + padding.bottom,
  });
  const { viewport } = camera;
  const zoom = viewport?.zoom ?? 0;

  const selectedSlot = selected?.member.slot ?? null;
  useEffect(() => {
    positions.focus({ selectedSlot, bounds: viewport?.bounds ?? null });
  }, [positions, selectedSlot, viewport]);

  const drawn = useMemo(
    () =>
      (viewport ? clusterUnits(placed, viewport, selected?.id) : []).map(
        cluster => {
          const [only, another] = cluster.members;
          const marker =
            only && !another
              ? unitMarker(only, only.unit.id === selected?.id, ownId)
              : clusterMarker(cluster);
          return { cluster, marker };
        },
      ),
    [placed, viewport, selected?.id, ownId],
  );
  const markers = drawn.map(({ marker }) => marker);
  if (selection?.pin) {
    markers.push(pinMarker(selection.pin));
  }
  if (ownFix && !placed.some(({ unit }) => unit.id === ownId)) {
    markers.push(ownMarker(ownFix));
  }

  function open(id: string) {
    const cluster = drawn.find(({ marker }) => marker.id === id)?.cluster;
    if (cluster?.members.length === 1) {
      // A marker that is kept out of clusters can hide others: a second press offers them.
      const beneath = id === selected?.id ? unitsAt(placed, cluster, zoom) : [];
      return beneath.length > 1 ? setChoices(beneath) : select({ userId: id });
    }
    if (cluster) {
      const closer = zoomToPart(cluster, zoom);
      return closer === null
        ? setChoices(cluster.members)
        : camera.steer(map => map.moveTo(cluster, closer));
    }
  }

  const zoomBy = (steps: number) =>
    viewport && camera.steer(map => map.moveTo(viewport.centre, zoom + steps));

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        ref={camera.ref}
        label={t('map.label')}
        initialBounds={initialBounds}
        markers={markers.map(it => ({ ...it, look: `${it.look} ${dark}` }))}
        circle={
          selectedFix && {
            lat: selectedFix.lat,
            lng: selectedFix.lng,
            radiusM: selectedFix.accuracyM,
            color: colors.primary.mark,
          }
        }
        padding={padding}
        dark={dark}
        onViewport={camera.onViewport}
        onMarkerPress={open}
        onPress={() => {
          Keyboard.dismiss();
          select(null);
        }}
      />
      {buttons !== 'none' && (
        <MapButtons above={buttonsAbove}>
          {buttons === 'full' && (
            <>
              <MapButton
                icon="add"
                label={t('map.zoomIn')}
                onPress={() => zoomBy(1)}
              />
              <MapButton
                icon="remove"
                label={t('map.zoomOut')}
                onPress={() => zoomBy(-1)}
              />
            </>
          )}
          {placed.length > 0 && (
            <MapButton
              icon="zoom-out-map"
              label={t('map.fitAll')}
              onPress={() => {
                select(null);
                camera.fitAll();
              }}
            />
          )}
          <RecentreButton
            onFound={fix =>
              camera.steer(map => map.moveTo(fix, camera.closeZoom))
            }
          />
        </MapButtons>
      )}
      {choices && (
        <UnitPicker
          board={board}
          ids={choices.map(({ unit }) => unit.id)}
          onClose={() => setChoices(null)}
        />
      )}
    </View>
  );
}
