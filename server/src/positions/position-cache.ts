import type { UnitFix } from '@turnout/contract';
import type { EventBatch } from '../events/event-batch';
import type { Follower } from '../events/org-channel';
import type { StoredFixes } from './positions.queries';

export interface PositionWatcher {
  /** Every watcher receives the same array instance. */
  onFixes(fixes: readonly UnitFix[]): void;
}

/**
 * V8 can give each object built by spreading its own hidden class, which makes
 * encoding many times slower. Copies made by one literal share theirs.
 */
const copyFix = (fix: UnitFix): UnitFix => ({
  slot: fix.slot,
  lat: fix.lat,
  lng: fix.lng,
  accuracyM: fix.accuracyM,
  headingDeg: fix.headingDeg,
  speedMps: fix.speedMps,
  at: fix.at,
});

/**
 * One organization's latest fixes, cached while this instance has a watcher. Fixes and duty
 * events can arrive out of order, so both carry an event `seq`: a fix is dropped if its slot
 * was cleared at a later `seq`.
 */
export class PositionCache implements Follower {
  readonly watchers = new Set<PositionWatcher>();
  private readonly entriesBySlot = new Map<
    number,
    { fix: UnitFix; seq: number }
  >();
  private readonly clearedSeqBySlot = new Map<number, number>();
  private isLoaded = false;
  private currentBatch: readonly UnitFix[] | null = null;

  getFix(slot: number): UnitFix | undefined {
    return this.entriesBySlot.get(slot)?.fix;
  }

  getSlots(): Iterable<number> {
    return this.isLoaded ? this.entriesBySlot.keys() : [];
  }

  /** Whether no fix has been replaced or cleared since the watchers received `batch`. */
  isCurrent(batch: readonly UnitFix[]): boolean {
    return batch === this.currentBatch;
  }

  /** Merges in the database's state. Watchers are not notified before the first call. */
  load(table: StoredFixes & { untracked: number[] }): void {
    for (const slot of table.untracked) {
      this.clearSlot(slot, table.seq);
    }
    const hasChanged = ({ slot, at }: UnitFix) => at !== this.getFix(slot)?.at;
    this.applyFixes({ seq: table.seq, fixes: table.fixes.filter(hasChanged) });
    if (!this.isLoaded) {
      this.isLoaded = true;
      this.notifyWatchers(
        [...this.entriesBySlot.values()].map(({ fix }) => fix),
      );
    }
  }

  applyFixes({ seq, fixes }: StoredFixes): void {
    const accepted = fixes
      .filter(
        ({ slot, at }) =>
          seq >= (this.clearedSeqBySlot.get(slot) ?? 0) &&
          at >= (this.getFix(slot)?.at ?? -Infinity),
      )
      .map(copyFix);
    for (const fix of accepted) {
      this.entriesBySlot.set(fix.slot, { fix, seq });
    }
    this.notifyWatchers(accepted);
  }

  onEvents({ events }: EventBatch): void {
    for (const { scope, seq } of events) {
      if (scope?.clearedSlot !== undefined) {
        this.clearSlot(scope.clearedSlot, seq);
      }
    }
  }

  /** The watchers' feeds are also reset, and they then get a new cache. */
  onReset(): void {
    this.currentBatch = null;
    this.entriesBySlot.clear();
    this.clearedSeqBySlot.clear();
  }

  private clearSlot(slot: number, seq: number) {
    this.clearedSeqBySlot.set(
      slot,
      Math.max(seq, this.clearedSeqBySlot.get(slot) ?? 0),
    );
    const entry = this.entriesBySlot.get(slot);
    if (entry && entry.seq < seq) {
      this.entriesBySlot.delete(slot);
      this.currentBatch = null;
    }
  }

  private notifyWatchers(fixes: UnitFix[]) {
    if (this.isLoaded && fixes.length > 0) {
      this.currentBatch = fixes;
      for (const watcher of this.watchers) {
        watcher.onFixes(fixes);
      }
    }
  }
}
