import { useStoreOf } from '../../hooks/useClient';
import { useLowBandwidth } from '../../hooks/useLink';
import type { Entry } from './timeline';

/** Who has read one of the user's own messages. Low-bandwidth mode shows no receipts. */
export function useReaders({ own, source, senderId }: Entry): string[] {
  const lowBandwidth = useLowBandwidth();
  const sent = own && !lowBandwidth && source.state === 'sent' ? source : null;
  const receipts = useStoreOf(
    'presence',
    state => sent && state.receipts[sent.conversationId],
  );
  return sent && receipts
    ? Object.entries(receipts).flatMap(([userId, seq]) =>
        seq >= sent.seq && userId !== senderId ? userId : [],
      )
    : [];
}
