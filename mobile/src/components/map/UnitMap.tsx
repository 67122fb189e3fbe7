import { useEffect, useMemo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../device/mapView';
import { useClient } from '../../hooks/useClient';
import { useMapSnapshot, useOwnFix } from '../../hooks/useFixes';
import { useFollowingCamera } from '../../hooks/useFollowingCamera';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useMeasured } from '../../hooks/useMeasured';
import { useOwnId, usePolicy } from '../../hooks/useOrg';
import type { UnitBoard } from '../../hooks/useUnitBoard';
import { useTheme } from '../../theme';
import { boundsAround } from '../../utils/bounds';
import {
  clusterUnits,
  findUnitsAt,
  getExpansionZoom,
} from '../../utils/clusters';
import { placeUnits, type PlacedUnit } from '../../utils/units';
import { createClusterMarker } from './markers/clusterMarker';
import { ownMarker, pinMarker } from './markers/pointMarkers';
import { createUnitMarker } from './markers/unitMarker';
import { UnitMapButtons } from './UnitMapButtons';
import { UnitPicker } from './UnitPicker';

export interface MapLayoutProps {
  MapView: ComponentType<MapViewProps>;
  board: UnitBoard;
}

interface UnitMapProps extends MapLayoutProps, Pick<MapViewProps, 'padding'> {
  /** The covered heights at the right edge, where the buttons are. */
  buttonInsets: MapViewProps['padding'];
}

/** The units on a map that fills its parent. */
export function UnitMap({
  MapView,
  board,
  padding,
  buttonInsets,
}: UnitMapProps) {
  const { shown, selection, selected, select } = board;
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const { positions } = useClient();
  const ownId = useOwnId();
  const policy = usePolicy();
  const mapCamera = useMapCamera();
  const snapshot = useMapSnapshot(mapCamera.viewport);
  const { fixes, now } = snapshot;
  // The first markers do not wait for a transition, which a starting app keeps interrupting.
  const viewport = snapshot.viewport ?? mapCamera.viewport;
  const ownFix = useOwnFix(now);
  const [{ width, height }, onLayout] = useMeasured();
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
    camera: mapCamera,
    placed,
    filter: board.appliedFilter,
    selection,
    selectionPoint: selection?.pin ?? selectedFix,
    visibleWidth: width,
    visibleHeight: height - padding.top - padding.bottom,
  });
  const zoom = viewport?.zoom ?? 0;

  const selectedSlot = selected?.member.slot ?? null;
  useEffect(() => {
    positions.focus({ selectedSlot, bounds: viewport?.bounds ?? null });
  }, [positions, selectedSlot, viewport]);

  const drawn = useMemo(
    () =>
      (viewport ? clusterUnits(placed, viewport, selected?.id) : []).map(
        cluster => {
          const [first, second] = cluster.members;
          const marker =
            first && !second
              ? createUnitMarker(first, first.unit.id === selected?.id, ownId)
              : createClusterMarker(cluster);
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

  function openMarker(id: string) {
    Keyboard.dismiss();
    const cluster = drawn.find(({ marker }) => marker.id === id)?.cluster;
    if (cluster?.members.length === 1) {
      // The selected marker is never clustered and can cover others: a second press lists them.
      const overlapping =
        id === selected?.id ? findUnitsAt(placed, cluster, zoom) : [];
      return overlapping.length > 1
        ? setChoices(overlapping)
        : select({ userId: id });
    }
    if (cluster) {
      const expansionZoom = getExpansionZoom(cluster, zoom);
      return expansionZoom === null
        ? setChoices(cluster.members)
        : camera.moveTo(cluster, expansionZoom);
    }
  }

  function fitAllUnits() {
    select(null);
    camera.fitAll();
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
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
        onUserMove={camera.stopFollowing}
        onMarkerPress={openMarker}
        onPress={() => {
          Keyboard.dismiss();
          select(null);
        }}
      />
      <UnitMapButtons
        camera={camera}
        bottomInset={buttonInsets.bottom}
        availableHeight={height - buttonInsets.top - buttonInsets.bottom}
        onFitAll={placed.length > 0 ? fitAllUnits : undefined}
      />
      {choices && (
        <UnitPicker
          board={board}
          choices={choices}
          onClose={() => setChoices(null)}
        />
      )}
    </View>
  );
}
