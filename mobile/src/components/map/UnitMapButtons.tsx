import { useTranslation } from 'react-i18next';
import { useIsDesk } from '../../hooks/useDesk';
import type { FollowingCamera } from '../../hooks/useFollowingCamera';
import { MapButton, MapButtons, RecentreButton } from './MapButtons';

const minHeightForRecentreButton = 74;
const minHeightForFitButton = 130;
const minHeightForZoomButtons = 250;

interface UnitMapButtonsProps {
  camera: FollowingCamera;
  /** The covered height of the map's lower right corner. */
  bottomInset: number;
  availableHeight: number;
  /** Omitted while there is no unit to fit. */
  onFitAll?(): void;
}

export function UnitMapButtons({
  camera,
  bottomInset,
  availableHeight,
  onFitAll,
}: UnitMapButtonsProps) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const { viewport } = camera;
  if (!viewport || availableHeight < minHeightForRecentreButton) {
    return null;
  }
  const zoomBy = (levels: number) =>
    camera.moveTo(viewport.centre, Math.round(viewport.zoom) + levels);

  return (
    <MapButtons above={bottomInset}>
      {isDesk && availableHeight >= minHeightForZoomButtons && (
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
      {onFitAll && availableHeight >= minHeightForFitButton && (
        <MapButton
          icon="zoom-out-map"
          label={t('map.fitAll')}
          onPress={onFitAll}
        />
      )}
      <RecentreButton onFound={fix => camera.moveTo(fix)} />
    </MapButtons>
  );
}
