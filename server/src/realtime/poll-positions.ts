import type { Watch } from '@turnout/contract';
import { takeWhile, uniq } from 'es-toolkit';
import type { Database } from '../database/database';
import { readFixesSince } from '../positions/positions.queries';
import { fillWithFixes, isInView } from './map-watcher';

/** Instances stamp and commit in slightly different orders, so the last moments are read twice. */
const settleMs = 500;
const usualBytesPerFix = 14;

/**
 * The fixes stored after `since` that fit in `room`. Up to half of it goes to the
 * selected unit and the newest in view. The rest goes in the order stored, which
 * is what lets one number say how far the client has got. With no room, only the
 * selected unit goes.
 */
export async function readPollPositions(
  db: Database,
  watch: Watch,
  since: number,
  room: number,
) {
  const { fixes, readAt } = await readFixesSince(db, watch.orgId, since);
  const selected = fixes.filter(({ slot }) => slot === watch.selectedSlot);
  const inView = fixes.filter(fix => isInView(watch, fix)).reverse();
  const prioritized = inView.slice(0, room / 2 / usualBytesPerFix);
  const candidates =
    room > 0 ? uniq([...selected, ...prioritized, ...fixes]) : selected;
  if (candidates.length === 0) {
    return null;
  }
  const packet = fillWithFixes(Math.max(room, 1), watch, candidates);
  const sent = new Set(packet.frame.fixes);
  const reached = takeWhile(fixes, fix => sent.has(fix)).at(-1)?.storedAt ?? 0;
  return {
    packet,
    upTo: Math.max(since, Math.min(reached, readAt - settleMs)),
  };
}
