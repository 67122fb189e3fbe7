import { clamp, round } from 'es-toolkit';

const units = ['B', 'KB', 'MB', 'GB', 'TB'];

/** "512 B" or "9.5 MB", in powers of 1,024 as the limits are. */
export function formatBytes(bytes: number): string {
  const power = clamp(Math.floor(Math.log2(bytes) / 10), 0, units.length - 1);
  return `${round(bytes / 1024 ** power, 1)} ${units[power]}`;
}
