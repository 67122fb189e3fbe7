import type { SlotRuns } from '../database/slot-runs';

/**
 * A set of members, as runs of their slots. A whole organization is one run or
 * a few, so storing it costs the same at any size.
 */
export type Recipients = SlotRuns;

export function isRecipient(recipients: Recipients, slot: number): boolean {
  let low = 0;
  let high = recipients.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const [first, end] = recipients[middle] as Recipients[number];
    if (slot < first) {
      high = middle;
    } else if (slot >= end) {
      low = middle + 1;
    } else {
      return true;
    }
  }
  return false;
}

export const countRecipients = (recipients: Recipients): number =>
  recipients.reduce((sum, [first, end]) => sum + end - first, 0);
