import { isWithin, type UnitFix, type Watch } from '@turnout/contract';
import type { OrgChannel } from '../events/org-channel';
import type {
  PositionWatcher,
  PositionCache,
} from '../positions/position-cache';
import type { PositionPublisher } from '../positions/position-publisher';
import type { Outlet } from './outlet';
import { fillPacket, Packet } from './packet';
import { PendingSlots } from './pending-slots';
import type { Task, TimeSlicedQueue } from './time-sliced-queue';

export interface MapHost {
  readonly publisher: PositionPublisher;
  readonly positionQueue: TimeSlicedQueue;
  readonly outlet: Outlet;
  /** Whether no page or event is waiting to be sent. */
  isSynced(): boolean;
  hasSentUnit(orgId: string, slot: number): boolean;
}

/** How often one frame of fixes may go ahead of pages and events. */
const overtakeIntervalMs = 10_000;
/** A low estimate. Smaller fixes only leave part of a frame unused. */
const minBytesPerFix = 11;
/** Keeps one step well inside a time slice. */
const maxFixesPerStep = 2000;

const sharedPackets = new WeakMap<readonly UnitFix[], Packet[]>();

function getSharedPacket(fixes: readonly UnitFix[], watchId: number): Packet {
  let byWatchId = sharedPackets.get(fixes);
  if (!byWatchId) {
    sharedPackets.set(fixes, (byWatchId = []));
  }
  return (byWatchId[watchId] ??= new Packet({
    t: 'positions',
    watchId,
    fixes: [...fixes],
  }));
}

export const isInView = ({ bounds }: Watch, fix: UnitFix): boolean =>
  bounds !== null && isWithin(fix, bounds);

const getMaxFixCount = (room: number) => Math.ceil(room / minBytesPerFix);

/** Frames as many of the first fixes as fit. */
export const fillWithFixes = (
  room: number,
  { watchId }: Watch,
  candidates: UnitFix[],
) =>
  fillPacket(room, candidates.slice(0, getMaxFixCount(room)), fixes => ({
    t: 'positions' as const,
    watchId,
    fixes,
  }));

/**
 * Sends one client the fixes of the map that it shows. For a client that cannot
 * keep up it remembers which units have moved, never the fixes themselves.
 */
export class MapWatcher implements PositionWatcher, Task {
  private readonly cache: PositionCache;
  /** The newest batch, until its turn. Watchers that keep up share its encoded frame. */
  private unsentBatch: readonly UnitFix[] | null = null;
  private readonly pending = new PendingSlots();
  private overtookAt = -Infinity;

  constructor(
    private readonly host: MapHost,
    channel: OrgChannel,
    public watch: Watch,
  ) {
    this.cache = host.publisher.watch(channel, this);
    this.markPending(this.cache.getSlots());
  }

  update(watch: Watch): void {
    const isNewWatch = watch.watchId !== this.watch.watchId;
    if (isNewWatch || watch.selectedSlot !== this.watch.selectedSlot) {
      this.overtookAt = -Infinity;
    }
    this.watch = watch;
    this.markPending(
      isNewWatch ? this.cache.getSlots() : this.pending.listSlots(),
    );
  }

  onFixes(fixes: readonly UnitFix[]): void {
    this.moveBatchToPending();
    this.unsentBatch = fixes;
    this.scheduleSend();
  }

  scheduleSend(): void {
    if (this.unsentBatch || !this.pending.isEmpty()) {
      this.host.positionQueue.addTask(this);
    }
  }

  /** Sends at most one frame. */
  runStep(): boolean {
    const room = this.host.outlet.room();
    const isSynced = this.host.isSynced();
    if (isSynced && this.sendSharedBatch(room)) {
      return false;
    }
    this.moveBatchToPending();
    if (room === 0 || !isSynced) {
      return false;
    }
    const limit = Math.min(getMaxFixCount(room), maxFixesPerStep);
    this.sendPending(room, this.pending.listSlots(limit));
    return !this.pending.isEmpty();
  }

  /**
   * Keeps the map moving during a long snapshot or replay, with the selected unit
   * and those that the client already has. Returns whether it sent a frame.
   */
  sendAheadOfSync(room: number): boolean {
    const now = performance.now();
    if (now - this.overtookAt < overtakeIntervalMs) {
      return false;
    }
    const slots = this.listPendingSlots().filter(slot =>
      this.host.hasSentUnit(this.watch.orgId, slot),
    );
    const hasSent = this.sendPending(room, slots);
    if (hasSent) {
      this.overtookAt = now;
    }
    return hasSent;
  }

  /** Returns the units whose latest fix has not been sent, those in view first. */
  listPendingSlots(): number[] {
    this.moveBatchToPending();
    return this.pending.listSlots();
  }

  stop(): void {
    this.host.positionQueue.removeTask(this);
    this.host.publisher.unwatch(this.watch.orgId, this);
  }

  private sendSharedBatch(room: number): boolean {
    const batch = this.unsentBatch;
    if (!batch || !this.pending.isEmpty() || !this.cache.isCurrent(batch)) {
      return false;
    }
    const packet = getSharedPacket(batch, this.watch.watchId);
    if (packet.bytes.length > room) {
      return false;
    }
    this.unsentBatch = null;
    this.host.outlet.send(packet);
    return true;
  }

  /** Sends up to `room` bytes: the selected unit, then `slots`. Returns whether it sent a frame. */
  private sendPending(room: number, slots: number[]): boolean {
    const selected = this.getPendingSelectedFix();
    const candidates = selected ? [selected] : [];
    for (const slot of slots) {
      const fix = this.cache.getFix(slot);
      if (!fix) {
        this.pending.removeSlot(slot);
      } else if (fix !== selected) {
        candidates.push(fix);
      }
    }
    if (candidates.length === 0) {
      return false;
    }

    const packet = fillWithFixes(room, this.watch, candidates);
    if (selected) {
      // It went out of turn, so it must not advance the round-robin scan.
      this.pending.removeSlot(selected.slot);
    }
    packet.frame.fixes.forEach(({ slot }) => this.pending.markSent(slot));
    this.host.outlet.send(packet);
    return true;
  }

  private getPendingSelectedFix(): UnitFix | undefined {
    const slot = this.watch.selectedSlot;
    return slot !== null && this.pending.hasSlot(slot)
      ? this.cache.getFix(slot)
      : undefined;
  }

  private moveBatchToPending() {
    for (const fix of this.unsentBatch ?? []) {
      this.pending.addSlot(fix.slot, isInView(this.watch, fix));
    }
    this.unsentBatch = null;
  }

  private markPending(slots: Iterable<number>) {
    for (const slot of slots) {
      const fix = this.cache.getFix(slot);
      if (fix) {
        this.pending.addSlot(slot, isInView(this.watch, fix));
      }
    }
  }
}
