import { i18n } from '../../i18n';
import { formatBytes } from '../../utils/bytes';
import { joinDetails } from '../../utils/joinDetails';
import { formatAge } from '../../utils/time';
import type { ExportStatus } from './useExport';

/** An average over less time than this is too noisy to show. */
const minSampleMs = 5000;
const stallThresholdMs = 10_000;

/** The server generates an export while sending it, so there is no total size or remaining time. */
export function formatExportDetail(
  { startedAt, receivedBytes, updatedAt }: ExportStatus,
  now: number,
): string {
  const elapsedMs = now - startedAt;
  const idleMs = now - updatedAt;
  // Android reports 0 bytes until a response without a Content-Length ends.
  const hasBytes = receivedBytes > 0;
  const size =
    hasBytes &&
    i18n.t('records.export.received', { size: formatBytes(receivedBytes) });
  if (idleMs >= stallThresholdMs) {
    return joinDetails(
      size,
      i18n.t('records.export.stalled', { age: formatAge(idleMs) }),
    );
  }
  if (elapsedMs < minSampleMs) {
    return size || i18n.t('records.export.starting');
  }
  const bytesPerSecond = Math.round((receivedBytes * 1000) / elapsedMs);
  return joinDetails(
    size,
    hasBytes &&
      i18n.t('records.export.rate', { size: formatBytes(bytesPerSecond) }),
    i18n.t('records.export.elapsed', { age: formatAge(elapsedMs) }),
  );
}
