import { formatExportDetail } from '@turnout/mobile/src/components/records/exportDetail';
import { expect, test } from 'vitest';

test.each([
  [0, 0, 1000, 'Starting…'],
  [2048, 1000, 1000, '2 KB so far'],
  [20_480, 10_000, 10_000, '20 KB so far · 2 KB/s · Running for 10 s'],
  [0, 10_000, 10_000, 'Running for 10 s'],
  [20_480, 10_000, 25_000, '20 KB so far · Nothing received for 15 s'],
])(
  'an export with %i bytes at %i ms, shown at %i ms, reads "%s"',
  (receivedBytes, updatedAt, now, expected) => {
    const status = {
      title: 'Audit trail',
      startedAt: 0,
      receivedBytes,
      updatedAt,
    };
    expect(formatExportDetail(status, now).replace(/\s/g, ' ')).toBe(expected);
  },
);
