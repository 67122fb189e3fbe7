import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common';
import { useSelectOnDeskMap } from '../../hooks/useDesk';
import { useMapTarget } from '../../hooks/useMapTarget';

/** The Map tab's route on the desk. It forwards the route's target to the desk's own map. */
export function DeskMapScreen() {
  const target = useMapTarget();
  const selectOnDeskMap = useSelectOnDeskMap();
  useEffect(() => {
    if (target) {
      selectOnDeskMap?.(target);
    }
  }, [selectOnDeskMap, target]);
  return null;
}

/** The Comms tab's route on the desk. It is visible only beside the list, when there is no map. */
export function DeskCommsScreen() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="chat-bubble-outline"
      tone="neutral"
      title={t('desk.noConversation.title')}
      body={t('desk.noConversation.body')}
    />
  );
}
