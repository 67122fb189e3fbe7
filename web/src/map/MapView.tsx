import type { MapViewProps } from '@turnout/mobile/src/device/mapView';
import { useIsAdmin } from '@turnout/mobile/src/hooks/useOrg';
import { useServerInfo } from '@turnout/mobile/src/hooks/useServerInfo';
import { escape } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TileLayer } from 'react-leaflet';
import { CoordinateGrid } from './CoordinateGrid';
import { LeafletMap, maxZoom } from './LeafletMap';

/** Draws the tiles that the server names. The grid shows if there are none, and beneath them once one has failed to load. */
export function MapView(props: MapViewProps) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const { data: server } = useServerInfo();
  const [hasTileError, setHasTileError] = useState(false);

  return (
    <LeafletMap {...props}>
      {(!server?.mapTileUrl || hasTileError) && <CoordinateGrid />}
      {server?.mapTileUrl && (
        <TileLayer
          className="map-tiles"
          url={server.mapTileUrl}
          attribution={escape(server.mapAttribution ?? '')}
          maxZoom={maxZoom}
          eventHandlers={{ tileerror: () => setHasTileError(true) }}
        />
      )}
      {isAdmin && server?.mapTileUrl === null && (
        <p className="map-hint">{t('map.noTiles')}</p>
      )}
    </LeafletMap>
  );
}
