import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useLowBandwidth } from '../../hooks/useLink';
import type { ConversationView } from '../../stores/views/conversations';

/** Loads read receipts when the members change and on each connection, because they are not replayed. */
export function useReceiptSync(conversation: ConversationView) {
  const { presence } = useClient();
  const { id, type, memberIds } = conversation;
  const isLive = useStoreOf('connection', state => state.phase === 'live');
  const isOnServer = useStoreOf('conversations', state => id in state.byId);
  const lowBandwidth = useLowBandwidth();
  const isEnabled =
    isLive && isOnServer && !lowBandwidth && type !== 'broadcast';

  const loadReceipts = useEffectEvent(() =>
    presence.loadReceipts(conversation).catch(noop),
  );
  useEffect(() => {
    if (isEnabled) {
      loadReceipts();
    }
  }, [isEnabled, memberIds]);
}
