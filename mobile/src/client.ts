import { noop } from 'es-toolkit';
import { createApi } from './api';
import type { Device } from './device';
import { Alerts } from './services/alerts';
import { Clock } from './services/clock';
import { Connection } from './services/connection/connection';
import { Conversations } from './services/conversations';
import { Duty } from './services/duty/duty';
import { Location } from './services/duty/location';
import { Tracking } from './services/duty/tracking';
import { Media } from './services/media';
import { Messages } from './services/messages';
import { FailureNotifier } from './services/notifications/failureNotifier';
import { HelpNotifier } from './services/notifications/helpNotifier';
import { MessageNotifier } from './services/notifications/messageNotifier';
import { ReadinessMonitor } from './services/notifications/readiness';
import { Ringer } from './services/notifications/ringer';
import { Taps } from './services/notifications/taps';
import { Dispatcher } from './services/outbox/dispatcher';
import { Outbox } from './services/outbox/outbox';
import { Positions } from './services/positions';
import { Presence } from './services/presence';
import { Account } from './services/session/account';
import { Credentials } from './services/session/credentials';
import { Persistence } from './services/session/persistence';
import { Session } from './services/session/session';
import { Sync } from './services/sync';
import { JsonStorage } from './services/jsonStorage';
import { createStores } from './stores';

/** Creates the stores, API and services. Clients share no state, so one process can run many. */
export function createClient(device: Device) {
  const stores = createStores();
  const clock = new Clock(device.time);
  const storage = new JsonStorage(device.storage);
  const api = createApi(
    device.serverUrl,
    (refusedToken): Promise<string> => credentials.accessToken(refusedToken),
    () => stores.session.getState().activeOrgId,
  );
  const credentials = new Credentials(device.keystore, clock, api);
  const context = { device, stores, api, clock, storage, credentials };

  const sync = new Sync(context);
  const connection = new Connection(context, sync);
  const outbox = new Outbox(context);
  const dispatcher = new Dispatcher(context, outbox, connection);
  const media = new Media(context, outbox);
  const location = new Location(context);
  const duty = new Duty(context, outbox, connection, location, dispatcher);
  const alerts = new Alerts(context, outbox, connection, duty, dispatcher);
  const persistence = new Persistence(context);
  const services = {
    connection,
    location,
    duty,
    alerts,
    messages: new Messages(context, outbox, connection, dispatcher),
    presence: new Presence(context, connection),
    positions: new Positions(context, connection),
    ringer: new Ringer(context, connection, alerts),
    taps: new Taps(context),
    readiness: new ReadinessMonitor(context),
  };
  const session = new Session(context, persistence, outbox, media, [
    persistence,
    dispatcher,
    new Tracking(context, connection, location, duty),
    new MessageNotifier(context, connection),
    new HelpNotifier(context),
    new FailureNotifier(context),
    ...Object.values(services),
  ]);

  sync.onForgotten = orgId => {
    persistence.flush();
    outbox
      .removeWhere(item => item.orgId === orgId)
      .then(() => media.deleteUnusedFiles())
      .catch(noop);
  };

  let startup: Promise<void> | undefined;
  return {
    device,
    stores,
    api,
    clock,
    session,
    outbox,
    media,
    account: new Account(context, sync),
    conversations: new Conversations(context, outbox, dispatcher),
    ...services,
    /** Loads the stored state and, if a user is signed in, connects. Idempotent. */
    start: () => (startup ??= session.start()),
    /** Saves pending state and stops permanently. The user stays signed in. */
    stop: async () => {
      await startup;
      await session.stop();
    },
  };
}

export type Client = ReturnType<typeof createClient>;
