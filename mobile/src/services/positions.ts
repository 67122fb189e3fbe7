import {
  isTracked,
  seesMap,
  type Bounds,
  type OrgEvent,
  type ServerFrame,
  type UnitFix,
  type Watch,
} from '@turnout/contract';
import { isEqual } from 'es-toolkit';
import type { Directory } from '../stores/directoryStore';
import type { Connection } from './connection/connection';
import { getOwnUserId, type Context, type Runner } from './context';
import { Timer } from './timer';

type Focus = Pick<Watch, 'selectedSlot' | 'bounds'>;

const focusSettleMs = 400;

/** Rounded outward to about a kilometre, so that a small pan sends nothing. */
const coarse = ({ south, west, north, east }: Bounds): Bounds => ({
  south: Math.floor(south * 100) / 100,
  west: Math.floor(west * 100) / 100,
  north: Math.ceil(north * 100) / 100,
  east: Math.ceil(east * 100) / 100,
});

/** Other units' fixes, which arrive only while a map is in front of the user. */
export class Positions implements Runner {
  private mapCount = 0;
  private watchId = 0;
  private watched: Watch | null = null;
  private focused: Focus = { selectedSlot: null, bounds: null };
  private readonly settle = new Timer();

  constructor(
    private readonly context: Context,
    private readonly connection: Connection,
  ) {}

  run() {
    const { session, directory, connection } = this.context.stores;
    const update = () => this.update();
    update();
    return [
      session.subscribe(update),
      directory.subscribe(update),
      connection.subscribe(update),
      this.connection.onFrame(frame => this.receive(frame)),
      () => {
        this.settle.clear();
        this.watched = null;
      },
    ];
  }

  /** Says that a map of the active organization is on screen. Returns what undoes that. */
  show() {
    this.mapCount++;
    this.update();
    return () => {
      this.mapCount--;
      this.update();
    };
  }

  /** On a slow link, the selected unit and those in view come first. */
  focus({ selectedSlot, bounds }: Focus) {
    this.settle.set(focusSettleMs, () => {
      this.focused = { selectedSlot, bounds: bounds && coarse(bounds) };
      this.update();
    });
  }

  private get directory(): Directory | undefined {
    const { session, directory } = this.context.stores;
    return directory.getState().byOrg[session.getState().activeOrgId ?? ''];
  }

  private update(restartWatch = false) {
    const { positions, connection } = this.context.stores;
    const { directory } = this;
    const me = directory?.members[getOwnUserId(this.context)];
    const orgId =
      me && seesMap(me.role, directory.org.policy) ? directory.org.id : null;
    if (positions.getState().orgId !== orgId) {
      positions.setState({ orgId, fixes: new Map() });
    }

    const isMapShown = this.mapCount > 0;
    if (positions.getState().isMapShown !== isMapShown) {
      positions.setState({ isMapShown });
    }

    const watchOrgId = isMapShown && connection.getState().active && orgId;
    if (watchOrgId && (restartWatch || watchOrgId !== this.watched?.orgId)) {
      this.watchId = (this.watchId + 1) % 128;
    }
    const watch = watchOrgId
      ? { ...this.focused, orgId: watchOrgId, watchId: this.watchId }
      : null;
    if (!isEqual(watch, this.watched)) {
      this.watched = watch;
      this.connection.watch(watch);
    }
  }

  private receive(frame: ServerFrame) {
    const { orgId, fixes } = this.context.stores.positions.getState();
    if (frame.t === 'positions' && frame.watchId === this.watched?.watchId) {
      this.change(next => frame.fixes.forEach(fix => next.set(fix.slot, fix)));
    } else if (frame.t === 'events' && frame.orgId === orgId) {
      const ended = frame.events.flatMap(event => this.slotsEndedBy(event));
      if (ended.length > 0) {
        this.change(next => ended.forEach(slot => next.delete(slot)));
      }
    } else if (frame.t === 'snapshot' && frame.head && frame.orgId === orgId) {
      // Who went off duty since is not known, so no held fix can be trusted.
      if (fixes.size > 0) {
        this.change(next => next.clear());
        this.update(true);
      }
    }
  }

  /** The held fixes that the server cleared with this event. */
  private slotsEndedBy(event: OrgEvent): number[] {
    const { directory } = this;
    const { fixes } = this.context.stores.positions.getState();
    const heldFor = (userId: string) =>
      fixes.get(directory?.members[userId]?.slot ?? -1);
    if (event.type === 'duty' && !(event.duty.onDuty && event.duty.sharing)) {
      // A fix from after the change belongs to forced sharing, or to a later shift.
      const fix = heldFor(event.duty.userId);
      return fix && fix.at <= Date.parse(event.duty.changedAt)
        ? [fix.slot]
        : [];
    }
    if (event.type === 'org') {
      return Object.values(directory?.duties ?? {})
        .filter(duty => !isTracked(duty, event.org.policy))
        .flatMap(duty => heldFor(duty.userId)?.slot ?? []);
    }
    return [];
  }

  private change(edit: (fixes: Map<number, UnitFix>) => void) {
    this.context.stores.positions.setState(held => {
      const fixes = new Map(held.fixes);
      edit(fixes);
      return { fixes };
    });
  }
}
