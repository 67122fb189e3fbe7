import { isTracked, type Fix } from '@turnout/contract';
import { isEqual } from 'es-toolkit';
import type { BackgroundStatus } from '../../device/background';
import type { Unsubscribe } from '../../device/unsubscribe';
import { i18n } from '../../i18n';
import { isLinked } from '../../stores/connectionStore';
import { canLocate } from '../../stores/locationStore';
import type { Connection } from '../connection/connection';
import {
  isLowBandwidthMode,
  getOwnUserId,
  type Context,
  type Runner,
} from '../context';
import type { Duty } from './duty';
import type { Location } from './location';
import { selectFixToSend } from './sendRule';

/** Reports this device's position for as long as its shift shares it. It needs no screen. */
export class Tracking implements Runner {
  private stopListening: Unsubscribe | null = null;
  private latest: Fix | null = null;
  private lastSent: Fix | null = null;
  private shown: BackgroundStatus | null = null;

  constructor(
    private readonly context: Context,
    private readonly connection: Connection,
    private readonly location: Location,
    private readonly duty: Duty,
  ) {}

  run() {
    const { stores, device } = this.context;
    const update = () => this.update();
    update();
    return [
      stores.duty.subscribe(update),
      stores.location.subscribe(
        (now, before) => now.permission !== before.permission && update(),
      ),
      stores.directory.subscribe(() => this.report()),
      stores.connection.subscribe(() => this.report()),
      stores.outbox.subscribe(() => this.report()),
      ...(device.background
        ? [device.background.onGoOffDuty(() => this.duty.goOffDuty())]
        : []),
      () => {
        this.stop();
        this.shown = null;
      },
    ];
  }

  private update() {
    const { duty, location } = this.context.stores;
    const { shift } = duty.getState();
    const sharing =
      !!shift?.sharing && canLocate(location.getState().permission);
    // Android must hold its location service before the watch begins.
    this.showStatus(shift !== null, sharing);
    if (sharing) {
      this.stopListening ??= this.location.subscribe(fix => {
        this.latest = fix;
        this.report();
      });
    } else if (this.stopListening) {
      this.stop();
      location.setState({ fix: null });
    }
  }

  private stop() {
    this.stopListening?.();
    this.stopListening = this.latest = this.lastSent = null;
  }

  /** The organization to report to: one that is in reach, and has confirmed that this device reports. */
  private recipient() {
    const { duty, directory, session, connection } = this.context.stores;
    const held = directory.getState().byOrg[duty.getState().shift?.orgId ?? ''];
    const state = held?.duties[getOwnUserId(this.context)];
    return state &&
      isLinked(connection.getState()) &&
      isTracked(state, held.org.policy) &&
      state.deviceId === session.getState().deviceId
      ? held.org
      : null;
  }

  private report() {
    const org = this.recipient();
    if (!org || !this.latest) {
      // What was last sent may have been lost with the link.
      this.lastSent = null;
      return;
    }
    if (this.duty.mayHaveEndedInOtherTab) {
      return;
    }
    const now = this.context.clock.now();
    const fix = selectFixToSend({
      // A clock that has been put right must not hold fixes back until it catches up.
      last: this.lastSent && this.lastSent.at <= now ? this.lastSent : null,
      fix: this.latest,
      now,
      policy: org.policy,
      lowBandwidth: isLowBandwidthMode(this.context),
    });
    if (fix) {
      this.lastSent = fix;
      this.connection.sendFix(org.id, fix).catch(() => {
        this.lastSent = null;
      });
    }
  }

  private showStatus(onDuty: boolean, sharing: boolean) {
    const state = onDuty ? (sharing ? 'sharing' : 'hidden') : 'offDuty';
    const status = {
      sharing,
      title: i18n.t(`notifications.status.${state}.title`),
      body: i18n.t(`notifications.status.${state}.body`),
      offDutyLabel: onDuty ? i18n.t('notifications.status.goOffDuty') : null,
    };
    if (!isEqual(status, this.shown)) {
      this.shown = status;
      this.context.device.background?.show(status);
    }
  }
}
