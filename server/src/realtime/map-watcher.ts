import { isWithin, type UnitFix, type Watch } from '@turnout/contract';
import type { OrgChannel } from '../events/org-channel';
import type { BoardWatcher, PositionBoard } from '../positions/position-board';
import type { PositionBoards } from '../positions/position-boards';
import type { Outlet } from './outlet';
import { fill, Packet } from './packet';

export interface MapHost {
  readonly boards: PositionBoards;
  readonly outlet: Outlet;
  /** Whether no page or event is waiting to be sent. */
  isSynced(): boolean;
  /** Some fixes are waiting for room. */
  onBehind(): void;
}

/** How often the selected unit may go ahead of pages and events. */
const overtakeEveryMs = 5000;
const leastBytesPerFix = 7;

const sharedPackets = new WeakMap<readonly UnitFix[], Packet[]>();

function sharedPacket(fixes: readonly UnitFix[], watchId: number): Packet {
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

/** Sorts fixes by how much this watcher wants them, keeping their order within each kind. */
export function byInterest<Fix extends UnitFix>(
  { selectedSlot, bounds }: Watch,
  fixes: Iterable<Fix>,
) {
  const selected: Fix[] = [];
  const inView: Fix[] = [];
  const elsewhere: Fix[] = [];
  for (const fix of fixes) {
    if (fix.slot === selectedSlot) {
      selected.push(fix);
    } else {
      (bounds && isWithin(fix, bounds) ? inView : elsewhere).push(fix);
    }
  }
  return { selected, inView, elsewhere };
}

/** Frames as many of the first fixes as fit. */
export const fillWithFixes = (
  room: number,
  { watchId }: Watch,
  wanted: UnitFix[],
) =>
  fill(room, wanted.slice(0, Math.ceil(room / leastBytesPerFix)), fixes => ({
    t: 'positions' as const,
    watchId,
    fixes,
  }));

/**
 * Sends one client the fixes of the map that it shows. For a client that cannot
 * keep up it remembers which units have moved, never the fixes themselves.
 */
export class MapWatcher implements BoardWatcher {
  private readonly board: PositionBoard;
  /** Slots, the longest waiting first. */
  private owed: Set<number>;
  private overtook: { fix?: UnitFix; at: number } = { at: -Infinity };

  constructor(
    private readonly host: MapHost,
    channel: OrgChannel,
    public watch: Watch,
  ) {
    this.board = host.boards.watch(channel, this);
    this.owed = new Set(this.board.slots());
  }

  update(watch: Watch): void {
    if (watch.watchId !== this.watch.watchId) {
      this.owed = new Set(this.board.slots());
      this.overtook = { at: -Infinity };
    } else if (watch.selectedSlot !== this.watch.selectedSlot) {
      this.overtook = { at: -Infinity };
    }
    this.watch = watch;
  }

  onFixes(fixes: readonly UnitFix[]): void {
    const { host } = this;
    if (this.owed.size === 0 && host.isSynced()) {
      const packet = sharedPacket(fixes, this.watch.watchId);
      if (packet.bytes.length <= host.outlet.room()) {
        return host.outlet.send(packet);
      }
    }
    for (const { slot } of fixes) {
      this.owed.add(slot);
    }
    host.onBehind();
  }

  /**
   * Sends the selected unit's fix out of turn, if it is due. It stays owed,
   * since the client may not know the unit until the pages have reached it.
   */
  sendSelected(): boolean {
    const slot = this.watch.selectedSlot;
    const fix = slot !== null && this.owed.has(slot) && this.board.fixOf(slot);
    const now = performance.now();
    if (
      !fix ||
      fix === this.overtook.fix ||
      now - this.overtook.at < overtakeEveryMs
    ) {
      return false;
    }
    this.overtook = { fix, at: now };
    this.host.outlet.send(sharedPacket([fix], this.watch.watchId));
    return true;
  }

  /** False if nothing was owed. */
  sendOwed(room: number): boolean {
    const { selected, inView, elsewhere } = byInterest(
      this.watch,
      this.owedFixes(),
    );
    if (this.owed.size === 0) {
      return false;
    }
    const wanted = [...selected, ...inView, ...elsewhere];
    const packet = fillWithFixes(room, this.watch, wanted);
    for (const { slot } of packet.frame.fixes) {
      this.owed.delete(slot);
    }
    this.host.outlet.send(packet);
    return true;
  }

  stop(): void {
    this.host.boards.unwatch(this.watch.orgId, this);
  }

  private *owedFixes() {
    for (const slot of this.owed) {
      const fix = this.board.fixOf(slot);
      if (fix) {
        yield fix;
      } else {
        this.owed.delete(slot);
      }
    }
  }
}
