import type { Alert } from '@turnout/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { itemsFor } from '../../stores/outboxStore';
import { showError, type Action } from '../common';
import { senderOf } from './alertWords';

/** Passes a mayday on to its whole organization as a critical alert. Null once any admin has done so. */
export function useRelay(mayday: Alert): Action | null {
  const { t } = useTranslation();
  const { conversations, messages } = useClient();
  const { orgId, pin, sentAt } = mayday;
  const text = t('alerts.mayday.relayText', { sender: senderOf(mayday) });
  const queued = useStoreOf('outbox', ({ items }) =>
    itemsFor(items, 'sendMessage').some(({ payload }) => payload.text === text),
  );
  const sent = useStoreOf('alerts', ({ byId }) =>
    Object.values(byId).some(
      alert => alert.text === text && alert.sentAt >= sentAt,
    ),
  );
  const relay = useMutation({
    mutationFn() {
      const everyone = conversations.broadcast([], orgId);
      return pin
        ? messages.sendPinnedAlert(everyone, text, pin)
        : messages.sendAlert(everyone, text);
    },
    onError: showError,
  });

  return mayday.kind !== 'mayday' || queued || sent || relay.isPending
    ? null
    : {
        icon: 'campaign',
        label: t('alerts.mayday.relay'),
        onPress: () => relay.mutate(),
      };
}
