import { limits } from '@turnout/contract';
import { noop, omit } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../device/unsubscribe';
import { i18n } from '../../i18n';
import { isFor } from '../../stores/outboxStore';
import { withMemberships, type Notice } from '../../stores/sessionStore';
import type { Context, Runner } from '../context';
import type { Media } from '../media';
import type { Outbox } from '../outbox/outbox';
import { Timer } from '../timer';
import type { Persistence, SavedSession } from './persistence';

const signOutRetryMs = 30_000;
const signedOutNotificationId = 'signed-out';

const reset = (store: StoreApi<object>) =>
  store.setState(store.getInitialState());

/** Signing in and out, and with that the starting and stopping of every other service. */
export class Session {
  private always: Unsubscribe[] = [];
  private whileSignedIn: Unsubscribe[] = [];
  private leaving: Promise<void> = Promise.resolve();
  private attemptId = uuid();
  private readonly signOutRetry = new Timer();

  constructor(
    private readonly context: Context,
    private readonly persistence: Persistence,
    private readonly outbox: Outbox,
    private readonly media: Media,
    private readonly runners: Runner[],
  ) {
    const handleSessionEnd = () => {
      this.leave({ kind: 'signedOut' }).catch(noop);
    };
    context.credentials.onEnded = handleSessionEnd;
    persistence.onSessionLost = handleSessionEnd;
  }

  async start() {
    const { device, stores, storage, credentials } = this.context;
    stores.connection.setState({ active: device.lifecycle.isActive() });
    this.always = [
      device.lifecycle.subscribe(active =>
        stores.connection.setState({ active }),
      ),
      device.network.subscribe(network => {
        stores.connection.setState({ network });
        this.reportSignOuts();
      }),
      await this.persistence.loadSettings(),
    ];
    const saved = await storage.read<SavedSession>('session');
    if (saved) {
      await this.enter(saved);
    } else {
      // An iPhone's keystore outlives the app that was deleted.
      await credentials.replaceSignIn(null).catch(noop);
      stores.session.setState({ phase: 'signedOut' });
      this.reportSignOuts();
    }
  }

  async stop() {
    this.persistence.flush();
    this.halt();
    this.always.splice(0).forEach(stop => stop());
    this.signOutRetry.clear();
    await this.leaving;
    await this.context.storage.settled();
  }

  requestCode(identifier: string) {
    return this.context.api.requestCode({ body: { identifier } });
  }

  async signIn(identifier: string, code: string) {
    const { api, credentials, device, storage } = this.context;
    const deviceName = [...device.name].slice(0, limits.nameChars).join('');
    const { user, memberships, ...signIn } = await api.verifyCode({
      body: { identifier, code, attemptId: this.attemptId, deviceName },
    });
    const saved = {
      user,
      deviceId: signIn.deviceId,
      ...withMemberships(memberships, null),
    };
    await this.leaving;
    await credentials.replaceSignIn(signIn);
    // Another browser tab may have stored a different sign-in's data.
    await this.persistence.erase();
    await storage.write('session', saved);
    this.attemptId = uuid();
    await this.enter(saved);
    this.reportSignOuts();
  }

  /** Ends duty, drops what is unsent and clears the device, with or without a network. */
  signOut() {
    return this.leave(null);
  }

  async deleteAccount() {
    const { api, credentials } = this.context;
    const { onEnded } = credentials;
    // The server ends the sign-in before it replies, and that is no surprise here.
    credentials.onEnded = undefined;
    try {
      await api.deleteMe();
    } finally {
      credentials.onEnded = onEnded;
    }
    await this.signOut();
  }

  private async enter(saved: SavedSession) {
    const { stores, credentials, device } = this.context;
    this.halt();
    credentials.setDeviceId(saved.deviceId);
    stores.session.setState(saved);
    await this.persistence.load();
    await this.outbox.load();
    stores.session.setState({ phase: 'signedIn', notice: null });
    device.tray.dismiss(signedOutNotificationId).catch(noop);
    device.push.register(saved.deviceId).catch(noop);
    this.whileSignedIn = this.runners.flatMap(runner => runner.run());
    this.media.deleteUnusedFiles().catch(noop);
  }

  private halt() {
    this.whileSignedIn.splice(0).forEach(stop => stop());
  }

  /** The one clean-up. With a notice it was not by choice, and the outbox waits for the same user. */
  private leave(notice: Notice | null): Promise<void> {
    const { stores, credentials } = this.context;
    if (this.whileSignedIn.length === 0) {
      return this.leaving;
    }
    this.halt();
    credentials.setDeviceId(null);
    const cleared = this.clearDevice(notice === null).finally(() => {
      Object.values(
        omit(stores, ['session', 'settings', 'connection']),
      ).forEach(reset);
      stores.session.setState({
        ...stores.session.getInitialState(),
        phase: 'signedOut',
        notice,
      });
      this.reportSignOuts();
      return this.media.deleteUnusedFiles();
    });
    this.leaving = cleared.catch(noop);
    return cleared;
  }

  private async clearDevice(byChoice: boolean) {
    const { stores, credentials, device, storage } = this.context;
    const stored = await storage.read<SavedSession>('session');
    if (stored && stored.deviceId !== stores.session.getState().deviceId) {
      // Another browser tab has signed in since, and the storage is now its own.
      return;
    }
    await this.persistence.erase();
    if (byChoice) {
      await this.outbox.removeWhere(() => true);
      reset(stores.settings);
    } else {
      // The shift ends with the sign-in, so the next sign-in must not start it.
      await this.outbox.removeWhere(
        item => isFor(item, 'setDuty') && item.payload.onDuty,
      );
    }
    await Promise.allSettled([
      credentials.replaceSignIn(null),
      device.tray.dismissAll(),
    ]);
    if (!byChoice && !stores.connection.getState().active) {
      await this.showSignedOutNotification().catch(noop);
    }
    // Last, because Android may kill the process once its foreground service stops.
    await device.push.register(null).catch(noop);
  }

  private showSignedOutNotification() {
    return this.context.device.push.showLocal({
      id: signedOutNotificationId,
      channel: 'message',
      sound: true,
      title: i18n.t('notifications.signedOut.title'),
      body: i18n.t('notifications.signedOut.body'),
    });
  }

  private reportSignOuts() {
    const { stores, credentials } = this.context;
    if (stores.connection.getState().network.connected) {
      credentials.revokeEndedSignIns().catch(() => {
        if (this.always.length > 0) {
          this.signOutRetry.set(signOutRetryMs, () => this.reportSignOuts());
        }
      });
    }
  }
}
