import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useClient, useStoreOf } from '../../hooks/useClient';
import type { MediaSize } from '../../services/media';
import { isLinked } from '../../stores/connectionStore';
import type { Shown } from './timeline';

export interface Transfer {
  direction: 'Upload' | 'Download';
  /** From 0 to 1; undefined while an upload waits its turn. */
  share: number | undefined;
  cancel(): void;
}

/**
 * A message's attachment on this device, and its way there or away. A download is kept in
 * the query cache, so that it goes on while its row is scrolled out of the list.
 */
export function useMediaFile(
  source: Shown['source'],
  size: MediaSize,
  automatic = false,
) {
  const { media, outbox } = useClient();
  const cache = useQueryClient();
  const { clientId } = source;
  const linked = useStoreOf('connection', isLinked);
  const uploaded = useStoreOf('outbox', state => state.progress[clientId]);
  const senderId = source.state === 'sent' ? source.senderId : source.userId;
  const fileKey = ['mediaFile', senderId, clientId, size];
  const downloadKey = ['mediaDownload', senderId, clientId, size];
  const { data: uri } = useQuery({
    queryKey: fileKey,
    queryFn: () => media.find(source, size),
  });
  const { data: downloading } = useQuery<Transfer | null>({
    queryKey: downloadKey,
    queryFn: skipToken,
  });

  /** Resolves with whether this call brought the file. */
  async function download(): Promise<boolean> {
    if (source.state !== 'sent' || cache.getQueryData(downloadKey)) {
      return false;
    }
    const request = new AbortController();
    const onProgress = (received: number) =>
      cache.setQueryData<Transfer>(downloadKey, {
        direction: 'Download',
        share: received / (source.attachment?.sizeBytes || 1),
        cancel: () => request.abort(),
      });
    onProgress(0);
    try {
      cache.setQueryData(
        fileKey,
        await media.fetch(source, size, { signal: request.signal, onProgress }),
      );
      return true;
    } catch (error) {
      if (request.signal.aborted) {
        return false;
      }
      throw error;
    } finally {
      cache.setQueryData(downloadKey, null);
    }
  }

  // One that fails by itself is left as a download to tap.
  const fetchQuietly = useEffectEvent(() => download().catch(noop));
  const due = automatic && linked && uri === null;
  useEffect(() => {
    if (due) {
      fetchQuietly();
    }
  }, [due]);

  const leaving = source.state === 'queued' || source.state === 'sending';
  const transfer: Transfer | null = leaving
    ? {
        direction: 'Upload',
        share: uploaded,
        cancel: () => outbox.remove(clientId),
      }
    : (downloading ?? null);
  return { uri, transfer, download };
}
