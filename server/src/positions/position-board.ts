import type { UnitFix } from '@turnout/contract';
import type { EventBatch } from '../events/event-batch';
import type { Follower } from '../events/org-channel';
import type { StoredFixes } from './positions.queries';

export interface BoardWatcher {
  /** Every watcher is handed the same array. */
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
 * One organization's latest fixes, held while someone on this instance watches.
 * Fixes and duty events travel apart and can cross, so both carry an event
 * number: a fix that was stored before a duty ended never outlives that end.
 */
export class PositionBoard implements Follower {
  readonly watchers = new Set<BoardWatcher>();
  private readonly units = new Map<number, { fix: UnitFix; seq: number }>();
  private readonly clearedAt = new Map<number, number>();
  private loaded = false;
  private currentBatch: readonly UnitFix[] | null = null;

  fixOf(slot: number): UnitFix | undefined {
    return this.units.get(slot)?.fix;
  }

  slots(): Iterable<number> {
    return this.loaded ? this.units.keys() : [];
  }

  /** Whether no fix has been replaced or cleared since `batch` was handed to the watchers. */
  isCurrent(batch: readonly UnitFix[]): boolean {
    return batch === this.currentBatch;
  }

  /** Merges in what the table holds. Watchers hear nothing before the first time. */
  load(table: StoredFixes & { untracked: number[] }): void {
    for (const slot of table.untracked) {
      this.clear(slot, table.seq);
    }
    const isNews = ({ slot, at }: UnitFix) => at !== this.fixOf(slot)?.at;
    this.accept({ seq: table.seq, fixes: table.fixes.filter(isNews) });
    if (!this.loaded) {
      this.loaded = true;
      this.tell([...this.units.values()].map(({ fix }) => fix));
    }
  }

  accept({ seq, fixes }: StoredFixes): void {
    const current = fixes
      .filter(
        ({ slot, at }) =>
          seq >= (this.clearedAt.get(slot) ?? 0) &&
          at >= (this.fixOf(slot)?.at ?? -Infinity),
      )
      .map(copyFix);
    for (const fix of current) {
      this.units.set(fix.slot, { fix, seq });
    }
    this.tell(current);
  }

  onEvents({ events }: EventBatch): void {
    for (const { scope, seq } of events) {
      if (scope?.clearedSlot !== undefined) {
        this.clear(scope.clearedSlot, seq);
      }
    }
  }

  /** Its watchers' feeds start over too, and they then get a new board. */
  onReset(): void {
    this.currentBatch = null;
    this.units.clear();
    this.clearedAt.clear();
  }

  private clear(slot: number, seq: number) {
    this.clearedAt.set(slot, Math.max(seq, this.clearedAt.get(slot) ?? 0));
    const unit = this.units.get(slot);
    if (unit && unit.seq < seq) {
      this.units.delete(slot);
      this.currentBatch = null;
    }
  }

  private tell(fixes: UnitFix[]) {
    if (this.loaded && fixes.length > 0) {
      this.currentBatch = fixes;
      for (const watcher of this.watchers) {
        watcher.onFixes(fixes);
      }
    }
  }
}
