import type { Fix, Point } from '@turnout/contract';
import type { BackgroundStatus } from '@turnout/mobile/src/device/background';
import type { LocationPermission } from '@turnout/mobile/src/device/location';
import type {
  LocalNotification,
  NotificationTap,
} from '@turnout/mobile/src/device/push';
import type { ReadinessReport } from '@turnout/mobile/src/device/readiness';

export type NetworkKind = 'good' | 'metered' | 'constrained' | 'airplane';

export interface Position
  extends Point, Partial<Omit<Fix, keyof Point | 'at'>> {
  /** How old each fix already is when the phone hands it over. */
  ageMs?: number;
}

export type TrayItem = LocalNotification & NotificationTap;

/** All that a real phone's system would hold, outside the app. */
export interface PhoneState {
  /** Names the phone's own route to the server. */
  linkId: string | null;
  network: NetworkKind;
  /** Null while the receiver finds nothing. */
  position: Position | null;
  locationPermission: LocationPermission;
  readiness: ReadinessReport;
  open: boolean;
  inFront: boolean;
  /** A tap on a notification, until the app takes it. */
  tap: NotificationTap | null;
  /** The same for the ongoing notification's "off duty" action. */
  offDutyTap: boolean;

  // The app sets the rest.
  tray: TrayItem[];
  ongoing: BackgroundStatus | null;
  sounding: boolean;
  locating: boolean;
  /** Whether it asked to be kept reachable while closed. */
  registered: boolean;
}

export const downtown: Point = { lat: 41.8781, lng: -87.6298 };

export const newPhoneState: PhoneState = {
  linkId: null,
  network: 'good',
  position: downtown,
  locationPermission: 'precise',
  readiness: { notifications: 'ready', criticalSound: 'ready' },
  open: true,
  inFront: true,
  tap: null,
  offDutyTap: false,
  tray: [],
  ongoing: null,
  sounding: false,
  locating: false,
  registered: false,
};
