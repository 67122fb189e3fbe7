import type { MapViewProps } from '@turnout/mobile/src/device/mapView';
import { useIsAdmin } from '@turnout/mobile/src/hooks/useOrg';
import { useServerInfo } from '@turnout/mobile/src/hooks/useServerInfo';
import { escape } from 'es-toolkit';
import { DomUtil, type TileEvent } from 'leaflet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TileLayer } from 'react-leaflet';
import { CoordinateGrid } from './CoordinateGrid';
import { LeafletMap, maxZoom } from './LeafletMap';

/** With Leaflet's 3D transform, Chromium would apply the dark theme's filter again in every frame. */
function flattenTileTransform({ tile }: TileEvent) {
  const { x, y } = DomUtil.getPosition(tile);
  tile.style.transform = `translate(${x}px, ${y}px)`;
}

/** Draws the tiles that the server names. The grid shows if there are none, and beneath them once one has failed to load. */
export function MapView(props: MapViewProps) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const { data: server } = useServerInfo();
  const [hasTileError, setHasTileError] = useState(false);
  const [didLastTileFail, setDidLastTileFail] = useState(false);
  const tileHandlers = {
    tileloadstart: flattenTileTransform,
    tileload: () => setDidLastTileFail(false),
    tileerror() {
      setHasTileError(true);
      setDidLastTileFail(true);
    },
  };

  return (
    <LeafletMap {...props}>
      {(!server?.mapTileUrl || hasTileError) && <CoordinateGrid />}
      {server?.mapTileUrl && (
        <TileLayer
          url={server.mapTileUrl}
          attribution={escape(server.mapAttribution ?? '')}
          maxZoom={maxZoom}
          eventHandlers={tileHandlers}
        />
      )}
      {didLastTileFail && <p className="map-hint">{t('map.tileError')}</p>}
      {isAdmin && server?.mapTileUrl === null && (
        <p className="map-hint">{t('map.noTiles')}</p>
      )}
    </LeafletMap>
  );
}
