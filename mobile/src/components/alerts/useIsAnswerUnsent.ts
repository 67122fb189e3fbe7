import { useStoreOf } from '../../hooks/useClient';
import { useLasting } from '../../hooks/useLasting';
import { itemsFor } from '../../stores/outboxStore';

/** Whether the user's answer to an alert has been in the outbox for longer than a round trip. */
export function useIsAnswerUnsent(alertId: string | undefined): boolean {
  return useLasting(
    useStoreOf('outbox', ({ items }) =>
      itemsFor(items, 'acknowledge').some(
        ({ payload }) => payload.messageId === alertId,
      ),
    ),
  );
}
