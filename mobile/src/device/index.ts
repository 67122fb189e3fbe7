import type { ComponentType } from 'react';
import type { Alarm } from './alarm';
import type { Background } from './background';
import type { FileStore } from './files';
import type { Keystore } from './keystore';
import type { Lifecycle } from './lifecycle';
import type { Locator } from './location';
import type { MapViewProps } from './mapView';
import type { Network } from './network';
import type { Pickers } from './pickers';
import type { NotificationTray, PushGateway } from './push';
import type { Readiness } from './readiness';
import type { Realtime } from './realtime';
import type { ScannerProps } from './scanner';
import type { TextSharing } from './sharing';
import type { KeyValueStorage } from './storage';
import type { TimeSource } from './time';

/** The platform adapters that the services need. */
export interface Device {
  /** Has no trailing slash. */
  serverUrl: string;
  /** How it appears in the list of signed-in devices. */
  name: string;
  realtime: Realtime;
  keystore: Keystore;
  storage: KeyValueStorage;
  files: FileStore;
  network: Network;
  lifecycle: Lifecycle;
  time: TimeSource;
  location: Locator;
  push: PushGateway;
  tray: NotificationTray;
  alarm: Alarm;
  readiness: Readiness;
  /** Null on platforms with no foreground service. */
  background: Background | null;
}

/** The additional adapters that the screens need. */
export interface ScreenDevice {
  /** Null in a phone build with no Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  /** Fills its parent with the camera's picture, asking for the permission first. */
  Scanner: ComponentType<ScannerProps>;
  pickers: Pickers;
  text: TextSharing;
}
