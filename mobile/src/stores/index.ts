import { createAlertsStore } from './alertsStore';
import { createConnectionStore } from './connectionStore';
import { createConversationsStore } from './conversationsStore';
import { createDirectoryStore } from './directoryStore';
import { createDraftsStore } from './draftsStore';
import { createDutyStore } from './dutyStore';
import { createLocationStore } from './locationStore';
import { createNotificationsStore } from './notificationsStore';
import { createOutboxStore } from './outboxStore';
import { createPositionsStore } from './positionsStore';
import { createPresenceStore } from './presenceStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createThreadsStore } from './threadsStore';

export const createStores = () => ({
  alerts: createAlertsStore(),
  connection: createConnectionStore(),
  conversations: createConversationsStore(),
  directory: createDirectoryStore(),
  drafts: createDraftsStore(),
  duty: createDutyStore(),
  location: createLocationStore(),
  notifications: createNotificationsStore(),
  outbox: createOutboxStore(),
  positions: createPositionsStore(),
  presence: createPresenceStore(),
  session: createSessionStore(),
  settings: createSettingsStore(),
  threads: createThreadsStore(),
});

export type Stores = ReturnType<typeof createStores>;

export type StateOf<Name extends keyof Stores> = ReturnType<
  Stores[Name]['getState']
>;
