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

/** Manages this device's shift. A server event can end it, but only the user can start it. */
export class Duty implements Runner {
  constructor(
    private readonly context: Context,
    private readonly outbox: Outbox,
    private readonly connection: Connection,
    private readonly location: Location,
    dispatcher: Dispatcher,
  ) {
    dispatcher.setResultHandlers('setDuty', {
      onSent: state => this.handleConfirmation(state),
      onRefused: item => this.handleRefusal(item),
    });
    dispatcher.setResultHandlers('setStatus', {
      onSent: state => this.storeDutyState(state),
    });
  }

  run() {
    const { directory, location, settings, outbox } = this.context.stores;
    let isPermissionKnown = false;
    let isStopped = false;
    const reconcile = () =>
      isPermissionKnown && !isStopped && this.reconcileShift();
    this.location.recheck().then(() => {
      isPermissionKnown = true;
      reconcile();
    });
    return [
      ...[directory, location, settings, outbox].map(store =>
        store.subscribe(reconcile),
      ),
      this.connection.onFrame(frame => {
        if (frame.t === 'synced') {
          this.resendShiftIfLost();
        }
        if (frame.t === 'synced' || frame.t === 'events') {
          this.adoptShiftFromOtherTab().catch(noop);
        }
      }),
      () => (isStopped = true),
    ];
  }

  get current() {
    return ownDutyOf(this.serverStates, this.shift, this.outbox.items);
  }

  /** The outbox reloads on each reconnect, and can bring an "off duty" that another browser tab queued. */
  get mayHaveEndedInOtherTab() {
    return this.outbox.isLoading || this.isOffDutyQueued;
  }

  /** Makes this the reporting device. Requests the location permission, but succeeds without it. */
  async goOnDuty(orgId = getActiveOrgId(this.context)) {
    const { session } = this.context.stores;
    const { deviceId } = session.getState();
    await this.requestPermissionIfNeeded(orgId);
    // The sign-in can end while the permission prompt is open.
    if (session.getState().deviceId === deviceId) {
      const seenAt = this.getLatestChangedAt();
      this.submitShift({ orgId, seenAt, sharing: this.shouldShare(orgId) });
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
      ...this.serverStates
        .filter(state => state.onDuty)
        .map(state => state.orgId),
      ...this.queuedChanges.map(item => item.orgId),
      orgId,
    ]);
    const change = {
      onDuty: false,
      sharing: false,
      seenAt: this.getLatestChangedAt(),
    };
    this.setShift(null);
    orgIds.forEach(id => this.enqueueChange(id, change));
  }

  async setSharing(shareLocation: boolean) {
    this.context.stores.settings.setState({ shareLocation });
    if (this.shift) {
      await this.requestPermissionIfNeeded(this.shift.orgId);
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

  private get serverStates() {
    const { byOrg } = this.context.stores.directory.getState();
    return ownDutyStates(byOrg, getOwnUserId(this.context));
  }

  private get queuedChanges() {
    return itemsFor(this.outbox.items, 'setDuty');
  }

  private get isOffDutyQueued() {
    return this.queuedChanges.at(-1)?.payload.onDuty === false;
  }

  private getLatestChangedAt() {
    const times = this.serverStates.map(state => state.changedAt);
    return times.sort().at(-1) ?? null;
  }

  private isReportingDevice({ onDuty, deviceId }: DutyState) {
    return (
      onDuty && deviceId === this.context.stores.session.getState().deviceId
    );
  }

  private isSharingEnabled(orgId: string) {
    const { settings, directory } = this.context.stores;
    const policy = directory.getState().byOrg[orgId]?.org.policy;
    return settings.getState().shareLocation || !!policy?.forceSharingOnDuty;
  }

  private shouldShare(orgId: string) {
    const { permission } = this.context.stores.location.getState();
    return canLocate(permission) && this.isSharingEnabled(orgId);
  }

  private async requestPermissionIfNeeded(orgId: string) {
    await this.location.recheck();
    const { permission } = this.context.stores.location.getState();
    if (permission === 'unasked' && this.isSharingEnabled(orgId)) {
      await this.location.requestPermission().catch(noop);
    }
  }

  private setShift(shift: Shift | null) {
    this.context.stores.duty.setState({ shift });
  }

  private submitShift(shift: Shift) {
    const { orgId, sharing, seenAt } = shift;
    this.setShift(shift);
    this.enqueueChange(orgId, { onDuty: true, sharing, seenAt });
  }

  /**
   * Going off duty removes unsent duty and status changes, so that an ended shift never
   * appears on the map.
   */
  private enqueueChange(
    orgId: string,
    change: OutboxItem<'setDuty'>['payload'],
  ) {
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

  /**
   * Ends the shift if duty was changed elsewhere. Otherwise updates `sharing` to match the
   * permission, setting and policy.
   */
  private reconcileShift() {
    const { shift } = this;
    if (!shift) {
      return;
    }
    const { memberships } = this.context.stores.session.getState();
    const changedElsewhere = this.serverStates.some(
      state =>
        state.orgId === shift.orgId &&
        state.changedAt > (shift.seenAt ?? '') &&
        !this.isReportingDevice(state),
    );
    const sharing = this.shouldShare(shift.orgId);
    if (
      !memberships.some(({ orgId }) => orgId === shift.orgId) ||
      this.isOffDutyQueued ||
      (changedElsewhere && this.queuedChanges.length === 0)
    ) {
      this.setShift(null);
    } else if (sharing !== shift.sharing) {
      this.submitShift({ ...shift, sharing });
    }
  }

  /** A server that was restored from a backup can have a duty state older than `shift.seenAt`. */
  private resendShiftIfLost() {
    const { shift } = this;
    const serverState = this.serverStates.find(
      state => state.orgId === shift?.orgId,
    );
    const isLost = (serverState?.changedAt ?? '') < (shift?.seenAt ?? '');
    if (shift && isLost && this.queuedChanges.length === 0) {
      this.submitShift(shift);
    }
  }

  /**
   * Browser tabs share one sign-in. When the server reports a change by this device that
   * this tab did not make, the shift and the `shareLocation` setting are read from storage.
   */
  private async adoptShiftFromOtherTab() {
    const { stores, storage } = this.context;
    const findUnseenChange = () =>
      this.queuedChanges.length === 0 &&
      this.serverStates.find(
        state =>
          this.isReportingDevice(state) &&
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

  private handleConfirmation(state: DutyState) {
    this.storeDutyState(state);
    if (this.shift) {
      this.setShift({ ...this.shift, seenAt: state.changedAt });
    }
  }

  private handleRefusal(item: OutboxItem<'setDuty'>) {
    if (this.queuedChanges.at(-1)?.clientId === item.clientId) {
      this.setShift(null);
    }
  }

  /** Stores a reply that arrived before its event. Ignores one that is not newer than the store. */
  private storeDutyState(state: DutyState) {
    this.context.stores.directory.setState(({ byOrg }) => {
      const directory = byOrg[state.orgId];
      const { changedAt = '', statusAt = '' } =
        directory?.duties[state.userId] ?? {};
      if (
        !directory ||
        changedAt + statusAt >= state.changedAt + state.statusAt
      ) {
        return {};
      }
      const duties = { ...directory.duties, [state.userId]: state };
      return { byOrg: { ...byOrg, [state.orgId]: { ...directory, duties } } };
    });
  }
}
