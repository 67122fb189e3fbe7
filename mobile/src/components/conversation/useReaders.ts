import { useStoreOf } from '../../hooks/useClient';
import { useLowBandwidth } from '../../hooks/useLink';
import type { Entry } from './timeline';

/** The ids of the recipients who have read one of the user's own messages. Empty in low-bandwidth mode. */
export function useReaders({ own, source, senderId }: Entry): string[] {
  const lowBandwidth = useLowBandwidth();
  const message =
    own && !lowBandwidth && source.state === 'sent' ? source : null;
  const receipts = useStoreOf(
    'presence',
    state => message && state.receipts[message.conversationId],
  );
  const joinedSeqs = useStoreOf(
    'presence',
    state => message && state.joinedSeqs[message.conversationId],
  );
  if (!message || !receipts || !joinedSeqs) {
    return [];
  }
  const wasRecipient = (userId: string) =>
    userId !== senderId && (joinedSeqs[userId] ?? 0) < message.place;
  return Object.entries(receipts)
    .filter(([userId, seq]) => seq >= message.seq && wasRecipient(userId))
    .map(([userId]) => userId);
}
