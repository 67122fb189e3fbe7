import type { Alert } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { itemsFor } from '../../stores/outboxStore';
import { formatAlertSender } from '../../stores/views/names';
import { showError, showToast } from '../common';
import { getAlertPin } from './alertWords';

/**
 * Returns a function that relays a mayday to the rest of its organization as a critical alert.
 * Returns null for other kinds of alert, and once any admin has relayed it.
 */
export function useRelay(mayday: Alert): (() => void) | null {
  const { t } = useTranslation();
  const { conversations, messages } = useClient();
  const text = t('alerts.mayday.relayText', {
    sender: formatAlertSender(mayday),
  });
  const isQueued = useStoreOf('outbox', ({ items }) =>
    itemsFor(items, 'sendMessage').some(({ payload }) => payload.text === text),
  );
  const isSent = useStoreOf('alerts', ({ byId }) =>
    Object.values(byId).some(
      alert => alert.text === text && alert.sentAt >= mayday.sentAt,
    ),
  );
  const relay = useExclusiveMutation({
    mutationFn() {
      const conversationId = conversations.broadcast([], mayday.orgId);
      const pin = getAlertPin(mayday);
      return messages.relayMayday(conversationId, mayday.id, text, pin);
    },
    onSuccess: () => showToast(t('alerts.mayday.relaying')),
    onError: showError,
  });

  const isRelayed = isQueued || isSent || relay.isPending;
  return mayday.kind === 'mayday' && !isRelayed ? () => relay.mutate() : null;
}
