import type { DutyState, UnitStatus } from '@turnout/contract';
import { noop } from 'es-toolkit';
import type { StateOf } from '../../stores';
import type { Shift } from '../../stores/dutyStore';
import { canLocate } from '../../stores/locationStore';
import { itemsFor, type OutboxItem } from '../../stores/outboxStore';
import { ownDutyOf, ownDutyStates } from '../../stores/views/duty';
import type { Connection } from '../connection/connection';
import {
  getActiveOrgId,
  getOwnUserId,
  type Context,
  type Runner,
} from '../context';
import type { Dispatcher } from '../outbox/dispatcher';
import type { Outbox } from '../outbox/outbox';
import type { Location } from './location';

/** Going on and off duty. Word from the server may end this device's shift; only its user starts one. */
export class Duty implements Runner {
  constructor(
    private readonly context: Context,
    private readonly outbox: Outbox,
    private readonly connection: Connection,
    private readonly location: Location,
    dispatcher: Dispatcher,
  ) {
    dispatcher.on('setDuty', {
      sent: state => this.confirmed(state),
      refused: item => this.refused(item),
    });
    dispatcher.on('setStatus', { sent: state => this.keep(state) });
  }

  run() {
    const { directory, location, settings, outbox } = this.context.stores;
    let permissionKnown = false;
    let stopped = false;
    const follow = () => permissionKnown && !stopped && this.follow();
    this.location.recheck().then(() => {
      permissionKnown = true;
      follow();
    });
    return [
      ...[directory, location, settings, outbox].map(store =>
        store.subscribe(follow),
      ),
      this.connection.onFrame(frame => {
        if (frame.t === 'synced') {
          this.restate();
        }
        if (frame.t === 'synced' || frame.t === 'events') {
          this.adoptShiftFromOtherTab().catch(noop);
        }
      }),
      () => (stopped = true),
    ];
  }

  get current() {
    return ownDutyOf(this.states, this.shift, this.outbox.items);
  }

  /** The outbox reloads on each reconnect, and can bring an "off duty" that another browser tab queued. */
  get mayHaveEndedInOtherTab() {
    return this.outbox.isLoading || this.isOffDutyQueued;
  }

  /** Also takes over reporting from another device. It asks for the permission, and works without. */
  async goOnDuty(orgId = getActiveOrgId(this.context)) {
    const { session } = this.context.stores;
    const { deviceId } = session.getState();
    await this.askIfWanted(orgId);
    // The sign-in can end while the permission prompt is open.
    if (session.getState().deviceId === deviceId) {
      const seenAt = this.newestChange();
      this.begin({ orgId, seenAt, sharing: this.sharingIn(orgId) });
    }
  }

  /** Tracking stops before this returns, whatever the network. */
  goOffDuty() {
    const { orgId } = this.current;
    if (orgId === null) {
      return;
    }
    // Until a move to `orgId` is confirmed, the server can have a shift in another organization.
    const orgIds = new Set([
      ...this.states.filter(state => state.onDuty).map(state => state.orgId),
      ...this.pending.map(item => item.orgId),
      orgId,
    ]);
    const change = {
      onDuty: false,
      sharing: false,
      seenAt: this.newestChange(),
    };
    this.setShift(null);
    orgIds.forEach(id => this.request(id, change));
  }

  async setSharing(shareLocation: boolean) {
    this.context.stores.settings.setState({ shareLocation });
    if (this.shift) {
      await this.askIfWanted(this.shift.orgId);
    }
  }

  setStatus(status: UnitStatus) {
    const { orgId } = this.current;
    if (orgId !== null) {
      const at = new Date(this.context.clock.now()).toISOString();
      this.outbox.add('setStatus', orgId, { status, at });
    }
  }

  private get shift() {
    return this.context.stores.duty.getState().shift;
  }

  private get states() {
    const { byOrg } = this.context.stores.directory.getState();
    return ownDutyStates(byOrg, getOwnUserId(this.context));
  }

  private get pending() {
    return itemsFor(this.outbox.items, 'setDuty');
  }

  private get isOffDutyQueued() {
    return this.pending.at(-1)?.payload.onDuty === false;
  }

  private newestChange() {
    const times = this.states.map(state => state.changedAt);
    return times.sort().at(-1) ?? null;
  }

  private reportsHere({ onDuty, deviceId }: DutyState) {
    return (
      onDuty && deviceId === this.context.stores.session.getState().deviceId
    );
  }

  private wantedIn(orgId: string) {
    const { settings, directory } = this.context.stores;
    const policy = directory.getState().byOrg[orgId]?.org.policy;
    return settings.getState().shareLocation || !!policy?.forceSharingOnDuty;
  }

  private sharingIn(orgId: string) {
    const { permission } = this.context.stores.location.getState();
    return canLocate(permission) && this.wantedIn(orgId);
  }

  private async askIfWanted(orgId: string) {
    await this.location.recheck();
    const { permission } = this.context.stores.location.getState();
    if (permission === 'unasked' && this.wantedIn(orgId)) {
      await this.location.requestPermission().catch(noop);
    }
  }

  private setShift(shift: Shift | null) {
    this.context.stores.duty.setState({ shift });
  }

  private begin(shift: Shift) {
    const { orgId, sharing, seenAt } = shift;
    this.setShift(shift);
    this.request(orgId, { onDuty: true, sharing, seenAt });
  }

  /** Replaces a change that has not left yet, so that a shift which is over does not flash on the map. */
  private request(orgId: string, change: OutboxItem<'setDuty'>['payload']) {
    const outdated = this.outbox.items.filter(
      item =>
        !change.onDuty &&
        item.orgId === orgId &&
        item.state === 'queued' &&
        (item.route === 'setDuty' || item.route === 'setStatus'),
    );
    this.outbox.add('setDuty', orgId, change);
    this.outbox.removeWhere(item => outdated.includes(item));
  }

  /** Ends the shift if someone else has changed the duty, and keeps its sharing true. */
  private follow() {
    const { shift } = this;
    if (!shift) {
      return;
    }
    const { memberships } = this.context.stores.session.getState();
    const changedElsewhere = this.states.some(
      state =>
        state.orgId === shift.orgId &&
        state.changedAt > (shift.seenAt ?? '') &&
        !this.reportsHere(state),
    );
    const sharing = this.sharingIn(shift.orgId);
    if (
      !memberships.some(({ orgId }) => orgId === shift.orgId) ||
      this.isOffDutyQueued ||
      (changedElsewhere && this.pending.length === 0)
    ) {
      this.setShift(null);
    } else if (sharing !== shift.sharing) {
      this.begin({ ...shift, sharing });
    }
  }

  /** A server restored from a backup has not heard of the shift that its user began here. */
  private restate() {
    const { shift } = this;
    const known = this.states.find(state => state.orgId === shift?.orgId);
    const forgotten = (known?.changedAt ?? '') < (shift?.seenAt ?? '');
    if (shift && forgotten && this.pending.length === 0) {
      this.begin(shift);
    }
  }

  /**
   * Browser tabs share one sign-in. When the server reports a change by this device that
   * this tab did not make, the shift and the `shareLocation` setting are read from storage.
   */
  private async adoptShiftFromOtherTab() {
    const { stores, storage } = this.context;
    const findUnseenChange = () =>
      this.pending.length === 0 &&
      this.states.find(
        state =>
          this.reportsHere(state) &&
          state.changedAt > (this.shift?.seenAt ?? ''),
      );
    if (!findUnseenChange()) {
      return;
    }
    const [duty, settings] = await Promise.all([
      storage.read<StateOf<'duty'>>('duty'),
      storage.read<StateOf<'settings'>>('settings'),
    ]);
    const change = findUnseenChange();
    if (change && duty?.shift?.orgId === change.orgId) {
      this.setShift({ ...duty.shift, seenAt: change.changedAt });
      stores.settings.setState(settings ?? {});
    }
  }

  private confirmed(state: DutyState) {
    this.keep(state);
    if (this.shift) {
      this.setShift({ ...this.shift, seenAt: state.changedAt });
    }
  }

  private refused(item: OutboxItem<'setDuty'>) {
    if (this.pending.at(-1)?.clientId === item.clientId) {
      this.setShift(null);
    }
  }

  /** Takes a reply that has come ahead of its event. */
  private keep(state: DutyState) {
    this.context.stores.directory.setState(({ byOrg }) => {
      const held = byOrg[state.orgId];
      const { changedAt = '', statusAt = '' } =
        held?.duties[state.userId] ?? {};
      if (!held || changedAt + statusAt >= state.changedAt + state.statusAt) {
        return {};
      }
      const duties = { ...held.duties, [state.userId]: state };
      return { byOrg: { ...byOrg, [state.orgId]: { ...held, duties } } };
    });
  }
}
