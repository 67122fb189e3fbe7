import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useClient, useStoreOf } from '../../hooks/useClient';
import type { MediaSize } from '../../services/media';
import { isLinked } from '../../stores/connectionStore';
import type { MessageSource } from './timeline';

export interface Transfer {
  direction: 'Upload' | 'Download';
  /** From 0 to 1; undefined until an upload starts. */
  progress: number | undefined;
  cancel(): void;
}

/**
 * The local URI of a message's attachment, and its upload or download. A download's state is in
 * the query cache, so that it continues while its row is scrolled out of the list.
 */
export function useMediaFile(
  source: MessageSource,
  size: MediaSize,
  autoDownload = false,
) {
  const { media, outbox } = useClient();
  const cache = useQueryClient();
  const { clientId } = source;
  const linked = useStoreOf('connection', isLinked);
  const uploadProgress = useStoreOf(
    'outbox',
    state => state.progress[clientId],
  );
  const senderId = source.state === 'sent' ? source.senderId : source.userId;
  const fileKey = ['mediaFile', senderId, clientId, size];
  const downloadKey = ['mediaDownload', senderId, clientId, size];
  const { data: uri } = useQuery({
    queryKey: fileKey,
    queryFn: () => media.find(source, size),
  });
  const { data: activeDownload } = useQuery<Transfer | null>({
    queryKey: downloadKey,
    queryFn: skipToken,
  });

  /** Resolves with false if the download was cancelled, or another one is running. */
  async function downloadFile(controller = new AbortController()) {
    if (source.state !== 'sent' || cache.getQueryData(downloadKey)) {
      return false;
    }
    const { signal } = controller;
    // The state ends with `signal`, not with `media.fetch`, which cannot be aborted while it
    // refreshes the access token or writes to storage.
    signal.addEventListener('abort', () =>
      cache.setQueryData(downloadKey, null),
    );
    const onProgress = (receivedBytes: number) => {
      if (!signal.aborted) {
        cache.setQueryData<Transfer>(downloadKey, {
          direction: 'Download',
          progress: receivedBytes / (source.attachment?.sizeBytes || 1),
          cancel: () => controller.abort(),
        });
      }
    };
    onProgress(0);
    try {
      const storedUri = await media.fetch(source, size, { signal, onProgress });
      // A pending `media.find` from before the file was stored would overwrite `storedUri` with null.
      await cache.cancelQueries({ queryKey: fileKey });
      cache.setQueryData(fileKey, storedUri);
      return !signal.aborted;
    } catch (error) {
      if (signal.aborted) {
        return false;
      }
      throw error;
    } finally {
      controller.abort();
    }
  }

  const autoController = useRef<AbortController>(null);
  const startAutoDownload = useEffectEvent(() => {
    autoController.current = new AbortController();
    // After a failure the row offers a manual download, which reports its own error.
    downloadFile(autoController.current).catch(noop);
  });
  const shouldDownload = autoDownload && linked && uri === null;
  useEffect(() => {
    if (shouldDownload) {
      startAutoDownload();
    } else {
      autoController.current?.abort();
    }
  }, [shouldDownload]);

  const isUploading = source.state === 'queued' || source.state === 'sending';
  const transfer: Transfer | null = isUploading
    ? {
        direction: 'Upload',
        progress: uploadProgress,
        cancel: () => outbox.remove(clientId),
      }
    : (activeDownload ?? null);
  return { uri, transfer, downloadFile };
}
