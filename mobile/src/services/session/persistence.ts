import type { UnitFix } from '@turnout/contract';
import { noop, pick } from 'es-toolkit';
import type { StateOf } from '../../stores';
import { hasForegrounded, isLinked } from '../../stores/connectionStore';
import type { SavedClock } from '../clock';
import type { Context, Runner } from '../context';
import { Timer } from '../timer';
import { buildCache, restoreCache, type Cache } from './cache';

const sessionFields = [
  'user',
  'deviceId',
  'memberships',
  'activeOrgId',
] as const;

export type SavedSession = Pick<
  StateOf<'session'>,
  (typeof sessionFields)[number]
>;

interface SavedPositions {
  orgId: string | null;
  fixes: UnitFix[];
}

const saveDelayMs = { drafts: 300, cache: 2000, positions: 10_000 };

type Part = keyof typeof saveDelayMs;

const countKeys = (table: object) => Object.keys(table).length;

/** Persists the stores, so that the app can start offline. `Outbox` persists its own items. */
export class Persistence implements Runner {
  private readonly timers = {
    drafts: new Timer(),
    cache: new Timer(),
    positions: new Timer(),
  };
  /** Called when another browser tab has erased or replaced the stored session. */
  onSessionLost?: () => void;

  constructor(private readonly context: Context) {}

  /** Loads the settings, which need no sign-in, and saves each change until unsubscribed. */
  async loadSettings() {
    const { stores, storage } = this.context;
    stores.settings.setState((await storage.read('settings')) ?? {});
    return stores.settings.subscribe(settings => {
      storage.write('settings', settings).catch(noop);
    });
  }

  async load() {
    const { stores, storage, clock } = this.context;
    const [savedClock, duty, drafts, cache, positions] = await Promise.all([
      storage.read<SavedClock>('clock'),
      storage.read<StateOf<'duty'>>('duty'),
      storage.read<StateOf<'drafts'>>(this.getKey('drafts')),
      // The server can send these again, so an unreadable copy must not stop the app from starting.
      storage.readLarge<Cache>(this.getKey('cache')).catch(() => undefined),
      storage
        .readLarge<SavedPositions>(this.getKey('positions'))
        .catch(() => undefined),
    ]);
    if (savedClock) {
      clock.restore(savedClock);
    }
    stores.duty.setState(duty ?? {});
    stores.drafts.setState(drafts ?? {});
    if (cache) {
      restoreCache(stores, cache);
    }
    stores.positions.setState({
      orgId: positions?.orgId ?? null,
      fixes: new Map(positions?.fixes.map(fix => [fix.slot, fix])),
    });
  }

  run() {
    const { stores, storage } = this.context;
    const scheduleSave = (part: Part) => () => {
      if (!this.timers[part].pending) {
        this.timers[part].set(saveDelayMs[part], () => this.save(part));
      }
    };
    const saveCacheNow = () =>
      this.timers.cache.set(0, () => this.save('cache'));
    return [
      stores.session.subscribe(session => {
        this.writeValue('session', pick(session, sessionFields));
      }),
      stores.duty.subscribe(duty => {
        this.writeValue('duty', duty);
      }),
      stores.drafts.subscribe(scheduleSave('drafts')),
      stores.positions.subscribe(scheduleSave('positions')),
      stores.directory.subscribe(scheduleSave('cache')),
      stores.conversations.subscribe(scheduleSave('cache')),
      stores.threads.subscribe(scheduleSave('cache')),
      stores.alerts.subscribe(scheduleSave('cache')),
      // Saved without the debounce: an offline relaunch cannot fetch them again.
      stores.conversations.subscribe(
        (current, previous) =>
          current.unopened !== previous.unopened && saveCacheNow(),
      ),
      stores.alerts.subscribe(
        (current, previous) =>
          countKeys(current.byId) > countKeys(previous.byId) && saveCacheNow(),
      ),
      stores.connection.subscribe((current, previous) => {
        const hasBackgrounded = previous.active && !current.active;
        const hasDisconnected = isLinked(previous) && !isLinked(current);
        if (hasBackgrounded || hasDisconnected) {
          this.flush();
        }
        if (hasForegrounded(current, previous)) {
          this.detectLostSession(storage.hasSession(this.deviceId));
        }
      }),
      () => Object.values(this.timers).forEach(timer => timer.clear()),
    ];
  }

  flush() {
    for (const part of ['drafts', 'cache', 'positions'] as const) {
      if (this.timers[part].pending) {
        this.timers[part].clear();
        this.save(part);
      }
    }
  }

  erase() {
    return this.context.storage.removeAll([
      'session',
      'clock',
      'duty',
      ...Object.keys(saveDelayMs),
    ]);
  }

  private get deviceId() {
    return this.context.stores.session.getState().deviceId ?? '';
  }

  /** Scoped to the sign-in, because another browser tab can sign out between the session check and the write. */
  private getKey(part: Part) {
    return `${part}:${this.deviceId}`;
  }

  private save(part: Part) {
    const { stores, storage, clock } = this.context;
    const key = this.getKey(part);
    if (part === 'drafts') {
      this.writeValue(key, stores.drafts.getState());
      return;
    }
    const value =
      part === 'cache'
        ? buildCache(stores, clock.now())
        : this.collectPositions();
    this.detectLostSession(
      storage.writeLargeForSession(this.deviceId, key, value),
    );
    this.writeValue('clock', clock.save());
  }

  private writeValue(key: string, value: unknown) {
    const { storage } = this.context;
    this.detectLostSession(storage.writeForSession(this.deviceId, key, value));
  }

  /** Ignores a storage error: the previous value remains, and the app syncs from that. */
  private detectLostSession(sessionCheck: Promise<boolean>) {
    sessionCheck.then(hasSession => {
      if (!hasSession) {
        this.onSessionLost?.();
      }
    }, noop);
  }

  private collectPositions(): SavedPositions {
    const { orgId, fixes } = this.context.stores.positions.getState();
    return { orgId, fixes: [...fixes.values()] };
  }
}
