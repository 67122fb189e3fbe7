import type { RequestOf, Routes } from '@turnout/contract';
import { format } from 'date-fns';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../hooks/useClient';
import type { ExportName } from '../../services/media';
import { showError, showToast } from '../common';

const mimes = { csv: 'text/csv', zip: 'application/zip' };

export interface ExportStatus {
  title: string;
  startedAt: number;
  receivedBytes: number;
  /** When data last arrived, or `startedAt` before any has. */
  updatedAt: number;
}

/** Runs one export at a time. Leaving the screen cancels it. */
export function useExport() {
  const { t } = useTranslation();
  const { media, clock } = useClient();
  const [status, setStatus] = useState<ExportStatus | null>(null);
  const request = useRef<AbortController>(null);
  const cancel = () => request.current?.abort();
  useEffect(() => () => request.current?.abort(), []);

  async function start<Name extends ExportName>(
    route: Name,
    input: RequestOf<Routes[Name]>,
    title: string,
    type: keyof typeof mimes = 'csv',
  ) {
    request.current = new AbortController();
    const { signal } = request.current;
    const startedAt = clock.now();
    const name = `${title.replace(/[\\/:*?"<>|]/g, '-')} ${format(startedAt, 'yyyy-MM-dd HHmm')}.${type}`;
    const onProgress = (receivedBytes: number) =>
      setStatus({
        title,
        startedAt,
        receivedBytes,
        updatedAt: clock.now(),
      });
    onProgress(0);
    try {
      await media.saveExport(
        route,
        input,
        { name, mime: mimes[type] },
        { signal, onProgress },
      );
      showToast(t('records.export.done'));
    } catch (error) {
      if (!signal.aborted) {
        showError(error);
      }
    }
    setStatus(null);
  }

  return { running: status !== null, status, start, cancel };
}

export type ExportJob = ReturnType<typeof useExport>;
