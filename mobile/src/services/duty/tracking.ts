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

/** Reports this device's position while its shift has `sharing` set. */
export class Tracking implements Runner {
  private unsubscribeFixes: Unsubscribe | null = null;
  private latestFix: Fix | null = null;
  private lastSentFix: Fix | null = null;
  private backgroundStatus: BackgroundStatus | null = null;

  constructor(
    private readonly context: Context,
    private readonly connection: Connection,
    private readonly location: Location,
    private readonly duty: Duty,
  ) {}

  run() {
    const { stores, device } = this.context;
    const update = () => this.updateWatch();
    update();
    return [
      stores.duty.subscribe(update),
      stores.location.subscribe(
        (current, previous) =>
          current.permission !== previous.permission && update(),
      ),
      stores.directory.subscribe(() => this.reportFix()),
      stores.connection.subscribe(() => this.reportFix()),
      stores.outbox.subscribe(() => this.reportFix()),
      ...(device.background
        ? [device.background.onGoOffDuty(() => this.duty.goOffDuty())]
        : []),
      () => {
        this.stopWatch();
        this.backgroundStatus = null;
      },
    ];
  }

  private updateWatch() {
    const { duty, location } = this.context.stores;
    const { shift } = duty.getState();
    const sharing =
      !!shift?.sharing && canLocate(location.getState().permission);
    // Android must hold its location service before the watch begins.
    this.updateBackgroundStatus(shift !== null, sharing);
    if (sharing) {
      this.unsubscribeFixes ??= this.location.subscribe(fix => {
        this.latestFix = fix;
        this.reportFix();
      });
    } else if (this.unsubscribeFixes) {
      this.stopWatch();
      location.setState({ fix: null });
    }
  }

  private stopWatch() {
    this.unsubscribeFixes?.();
    this.unsubscribeFixes = this.latestFix = this.lastSentFix = null;
  }

  /** The shift's organization, or null unless connected and confirmed as its reporting device. */
  private getReportingOrg() {
    const { duty, directory, session, connection } = this.context.stores;
    const orgDirectory =
      directory.getState().byOrg[duty.getState().shift?.orgId ?? ''];
    const state = orgDirectory?.duties[getOwnUserId(this.context)];
    return state &&
      isLinked(connection.getState()) &&
      isTracked(state, orgDirectory.org.policy) &&
      state.deviceId === session.getState().deviceId
      ? orgDirectory.org
      : null;
  }

  private reportFix() {
    const org = this.getReportingOrg();
    if (!org || !this.latestFix) {
      // The last fix may have been lost with the connection, so the next one is sent at once.
      this.lastSentFix = null;
      return;
    }
    if (this.duty.mayHaveEndedInOtherTab) {
      return;
    }
    const now = this.context.clock.now();
    const fix = selectFixToSend({
      // After the clock is corrected backward, a future `lastSentFix.at` would suppress new fixes.
      lastSent:
        this.lastSentFix && this.lastSentFix.at <= now
          ? this.lastSentFix
          : null,
      fix: this.latestFix,
      now,
      policy: org.policy,
      lowBandwidth: isLowBandwidthMode(this.context),
    });
    if (fix) {
      this.lastSentFix = fix;
      this.connection.sendFix(org.id, fix).catch(() => {
        this.lastSentFix = null;
      });
    }
  }

  private updateBackgroundStatus(onDuty: boolean, sharing: boolean) {
    const state = onDuty ? (sharing ? 'sharing' : 'hidden') : 'offDuty';
    const status = {
      sharing,
      title: i18n.t(`notifications.status.${state}.title`),
      body: i18n.t(`notifications.status.${state}.body`),
      offDutyLabel: onDuty ? i18n.t('notifications.status.goOffDuty') : null,
    };
    if (!isEqual(status, this.backgroundStatus)) {
      this.backgroundStatus = status;
      this.context.device.background?.show(status);
    }
  }
}
