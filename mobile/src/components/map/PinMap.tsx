import type { Pin } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { useScreenDevice } from '../../hooks/useClient';
import { useOwnFix } from '../../hooks/useFixes';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useMeasured } from '../../hooks/useMeasured';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../theme';
import { boundsAround } from '../../utils/bounds';
import { CardDock } from './cards/CardDock';
import { PinCard } from './cards/PinCard';
import { MapButtons, RecentreButton } from './MapButtons';
import { ownMarker, pinMarker } from './markers/pointMarkers';
import { NoMapBanner } from './NoMapBanner';

/** One point and no units. */
export function PinMap({ pin }: { pin: Pin }) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { MapView } = useScreenDevice();
  const camera = useMapCamera();
  const ownFix = useOwnFix(useNow());
  const [card, onCardLayout] = useMeasured();

  return (
    <>
      {!MapView && <NoMapBanner />}
      {MapView && card.height > 0 && (
        <>
          <MapView
            ref={camera.ref}
            label={t('map.title')}
            initialBounds={boundsAround([pin])}
            markers={[pinMarker(pin), ...(ownFix ? [ownMarker(ownFix)] : [])]}
            padding={{ top: 0, bottom: card.height }}
            dark={dark}
            onViewport={camera.onViewport}
          />
          <MapButtons above={card.height}>
            <RecentreButton
              onFound={fix => camera.ref.current?.fit(boundsAround([pin, fix]))}
            />
          </MapButtons>
        </>
      )}
      <CardDock onLayout={onCardLayout}>
        <PinCard pin={pin} />
      </CardDock>
    </>
  );
}
