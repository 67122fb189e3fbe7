import { isOpenFor, type UnitFix } from '@turnout/contract';
import { noop, pick, pickBy } from 'es-toolkit';
import type { StateOf } from '../../stores';
import { isLinked } from '../../stores/connectionStore';
import { trimThread } from '../../stores/threadsStore';
import type { SavedClock } from '../clock';
import type { Context, Runner } from '../context';
import { Timer } from '../timer';
import type { Precondition } from '../jsonStorage';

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

/** Saved atomically, so that the directory's cursors match the other stores. */
type Cache = {
  [Name in 'directory' | 'conversations' | 'threads' | 'alerts']: StateOf<Name>;
};

interface SavedPositions {
  orgId: string | null;
  fixes: UnitFix[];
}

const maxCachedThreads = 30;
const maxCachedMessages = 50;
const closedAlertRetentionMs = 24 * 3600_000;
const saveDelayMs = { drafts: 300, cache: 2000, positions: 10_000 };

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
    stores.directory.setState(cache?.directory ?? {});
    stores.conversations.setState(cache?.conversations ?? {});
    stores.threads.setState(cache?.threads ?? {});
    stores.alerts.setState(cache?.alerts ?? {});
    stores.positions.setState({
      orgId: positions?.orgId ?? null,
      fixes: new Map(positions?.fixes.map(fix => [fix.slot, fix])),
    });
  }

  run() {
    const { stores, storage } = this.context;
    const scheduleSave = (part: keyof typeof saveDelayMs) => () => {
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
        if (current.active && !previous.active) {
          this.requireStoredSession(precondition =>
            storage.isMet(precondition),
          );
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

  /** Scoped to the sign-in, because another browser tab can sign out between a precondition check and its write. */
  private getKey(part: keyof typeof saveDelayMs) {
    return `${part}:${this.context.stores.session.getState().deviceId}`;
  }

  /** A failed write leaves the earlier copy, from which the app catches up. */
  private save(part: keyof typeof saveDelayMs) {
    const { stores, storage, clock } = this.context;
    const key = this.getKey(part);
    if (part === 'drafts') {
      this.writeValue(key, stores.drafts.getState());
      return;
    }
    const value =
      part === 'cache' ? this.collectCache() : this.collectPositions();
    this.requireStoredSession(precondition =>
      storage.writeLarge(key, value, precondition),
    );
    this.writeValue('clock', clock.save());
  }

  private writeValue(key: string, value: unknown) {
    this.requireStoredSession(precondition =>
      this.context.storage.write(key, value, precondition),
    );
  }

  /** Gives `operation` the precondition that storage still holds this sign-in, and reports if it was not met. */
  private requireStoredSession(
    operation: (precondition: Precondition) => Promise<boolean>,
  ) {
    const { deviceId } = this.context.stores.session.getState();
    operation({ name: 'session', field: 'deviceId', value: deviceId })
      .then(isMet => {
        if (!isMet) {
          this.onSessionLost?.();
        }
      })
      .catch(noop);
  }

  private collectPositions(): SavedPositions {
    const { orgId, fixes } = this.context.stores.positions.getState();
    return { orgId, fixes: [...fixes.values()] };
  }

  private collectCache(): Cache {
    const { stores, clock } = this.context;
    const conversations = stores.conversations.getState();
    const getLastMessageTime = (id: string) =>
      Date.parse(conversations.byId[id]?.lastMessageAt ?? '') || 0;
    const threads = Object.entries(stores.threads.getState().byId)
      .sort(([a], [b]) => getLastMessageTime(b) - getLastMessageTime(a))
      .slice(0, maxCachedThreads)
      .map(
        ([id, thread]) => [id, trimThread(thread, maxCachedMessages)] as const,
      );
    const alerts = pickBy(
      stores.alerts.getState().byId,
      alert =>
        isOpenFor(alert) ||
        clock.now() - Date.parse(alert.sentAt) < closedAlertRetentionMs,
    ) as Cache['alerts']['byId'];
    return {
      directory: stores.directory.getState(),
      conversations,
      threads: { byId: Object.fromEntries(threads) },
      alerts: { byId: alerts, testing: false },
    };
  }
}
