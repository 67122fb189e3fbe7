import type { Api } from '../api';
import type { Device } from '../device';
import type { Unsubscribe } from '../device/unsubscribe';
import type { Stores } from '../stores';
import { isLowBandwidth, mediaHoldOf } from '../stores/views/link';
import type { Clock } from './clock';
import type { Credentials } from './session/credentials';
import type { JsonStorage } from './jsonStorage';

/** The dependencies that all services share. */
export interface Context {
  device: Device;
  stores: Stores;
  api: Api;
  clock: Clock;
  storage: JsonStorage;
  credentials: Credentials;
}

/** A service that runs from sign-in to sign-out. `run` returns its cleanup functions. */
export interface Runner {
  run(): Unsubscribe[];
}

export const getOwnUserId = ({ stores }: Context): string =>
  stores.session.getState().user?.id ?? '';

export const getActiveOrgId = ({ stores }: Context): string =>
  stores.session.getState().activeOrgId ?? '';

export const isLowBandwidthMode = ({ stores }: Context) =>
  isLowBandwidth(stores.settings.getState(), stores.connection.getState());

export const getMediaHold = ({ stores }: Context) =>
  mediaHoldOf(stores.settings.getState(), stores.connection.getState());

/** True in low-bandwidth mode, or when the link was measured as slow. */
export const isBandwidthLimited = (context: Context): boolean =>
  isLowBandwidthMode(context) || context.stores.connection.getState().slow;

export const isOnScreen = (
  { stores }: Context,
  conversationId: string,
): boolean =>
  stores.presence.getState().viewing === conversationId &&
  stores.connection.getState().active;
