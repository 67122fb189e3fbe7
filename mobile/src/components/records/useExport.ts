import type { RequestOf, Routes } from '@turnout/contract';
import { format } from 'date-fns';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../hooks/useClient';
import type { ExportName } from '../../services/media';
import { showError, showToast } from '../common';

const mimes = { csv: 'text/csv', zip: 'application/zip' };

/** One export at a time, with how much of it has come. Leaving the screen cancels it. */
export function useExport() {
  const { t } = useTranslation();
  const { media, clock } = useClient();
  const [received, setReceived] = useState<number | null>(null);
  const request = useRef<AbortController>(null);
  const cancel = () => request.current?.abort();
  useEffect(() => () => request.current?.abort(), []);

  async function start<Name extends ExportName>(
    route: Name,
    what: RequestOf<Routes[Name]>,
    title: string,
    type: keyof typeof mimes = 'csv',
  ) {
    request.current = new AbortController();
    const { signal } = request.current;
    const name = `${title.replace(/[\\/:*?"<>|]/g, '-')} ${format(clock.now(), 'yyyy-MM-dd HHmm')}.${type}`;
    setReceived(0);
    try {
      await media.saveExport(
        route,
        what,
        { name, mime: mimes[type] },
        { signal, onProgress: setReceived },
      );
      showToast(t('records.export.done'));
    } catch (error) {
      if (!signal.aborted) {
        showError(error);
      }
    }
    setReceived(null);
  }

  return { running: received !== null, received: received ?? 0, start, cancel };
}

export type ExportJob = ReturnType<typeof useExport>;
