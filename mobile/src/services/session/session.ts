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

const resetStore = (store: StoreApi<object>) =>
  store.setState(store.getInitialState());

/** Signs in and out, and starts and stops the other services accordingly. */
export class Session {
  private appSubscriptions: Unsubscribe[] = [];
  private sessionSubscriptions: Unsubscribe[] = [];
  private pendingCleanup: Promise<void> = Promise.resolve();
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
      this.closeSession({ kind: 'signedOut' }).catch(noop);
    };
    context.credentials.onEnded = handleSessionEnd;
    persistence.onSessionLost = handleSessionEnd;
  }

  async start() {
    const { device, stores, storage, credentials } = this.context;
    stores.connection.setState({ active: device.lifecycle.isActive() });
    this.appSubscriptions = [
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
      await this.openSession(saved);
    } else {
      // The iOS keychain keeps its items after the app is uninstalled.
      await credentials.replaceSignIn(null).catch(noop);
      stores.session.setState({ phase: 'signedOut' });
      this.reportSignOuts();
    }
  }

  async stop() {
    this.persistence.flush();
    this.stopServices();
    this.appSubscriptions.splice(0).forEach(stop => stop());
    this.signOutRetry.clear();
    await this.pendingCleanup;
    await this.context.storage.waitForPendingOperations();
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
    await this.pendingCleanup;
    await credentials.replaceSignIn(signIn);
    // Another browser tab may have stored a different sign-in's data.
    await this.persistence.erase();
    await storage.write('session', saved);
    this.attemptId = uuid();
    await this.openSession(saved);
    this.reportSignOuts();
  }

  /** Ends duty, empties the outbox and erases the user's data. Works offline. */
  signOut() {
    return this.closeSession(null);
  }

  async deleteAccount() {
    const { api, credentials } = this.context;
    const { onEnded } = credentials;
    // The server ends the sign-in before it replies, which must not show the signed-out notice.
    credentials.onEnded = undefined;
    try {
      await api.deleteMe();
    } finally {
      credentials.onEnded = onEnded;
    }
    await this.signOut();
  }

  private async openSession(saved: SavedSession) {
    const { stores, credentials, device } = this.context;
    this.stopServices();
    credentials.setDeviceId(saved.deviceId);
    stores.session.setState(saved);
    await this.persistence.load();
    await this.outbox.load();
    stores.session.setState({ phase: 'signedIn', notice: null });
    device.tray.dismiss(signedOutNotificationId).catch(noop);
    device.push.register(saved.deviceId).catch(noop);
    this.sessionSubscriptions = this.runners.flatMap(runner => runner.run());
    this.media.deleteUnusedFiles().catch(noop);
  }

  private stopServices() {
    this.sessionSubscriptions.splice(0).forEach(stop => stop());
  }

  /**
   * Runs for every sign-out. `notice` is null if the user asked for it; otherwise the outbox
   * is kept for that user's next sign-in.
   */
  private closeSession(notice: Notice | null): Promise<void> {
    const { stores, credentials } = this.context;
    if (this.sessionSubscriptions.length === 0) {
      return this.pendingCleanup;
    }
    this.stopServices();
    credentials.setDeviceId(null);
    const cleanup = this.clearDevice(notice === null).finally(() => {
      Object.values(
        omit(stores, ['session', 'settings', 'connection']),
      ).forEach(resetStore);
      stores.session.setState({
        ...stores.session.getInitialState(),
        phase: 'signedOut',
        notice,
      });
      this.reportSignOuts();
      return this.media.deleteUnusedFiles();
    });
    this.pendingCleanup = cleanup.catch(noop);
    return cleanup;
  }

  private async clearDevice(isUserInitiated: boolean) {
    const { stores, credentials, device, storage } = this.context;
    const stored = await storage.read<SavedSession>('session');
    if (stored && stored.deviceId !== stores.session.getState().deviceId) {
      // Another browser tab has signed in since, so the stored data belongs to that sign-in.
      return;
    }
    await this.persistence.erase();
    if (isUserInitiated) {
      await this.outbox.removeWhere(() => true);
      resetStore(stores.settings);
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
    if (!isUserInitiated && !stores.connection.getState().active) {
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
        if (this.appSubscriptions.length > 0) {
          this.signOutRetry.set(signOutRetryMs, () => this.reportSignOuts());
        }
      });
    }
  }
}
