import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type BuildSettings = {
  serverHost: string;
  hasMapsKey: boolean;
  /** Whether an iOS build carries Apple's entitlement for critical alerts. */
  hasCriticalAlerts: boolean;
};

/** Implemented by TurnoutModule.kt and TurnoutModule.mm. */
export interface Spec extends TurboModule {
  getBuildSettings(): BuildSettings;
  /** The system-wide location setting, regardless of this app's permission. */
  isLocationEnabled(): Promise<boolean>;
  startAlarm(): void;
  stopAlarm(): void;
  /** Emits both events below with the current values, then on every change. */
  startNetworkMonitor(): void;
  /** True while the system has a usable network, of any transport. */
  readonly onConnectedChange: CodegenTypes.EventEmitter<boolean>;
  /** True while the active network is a satellite link or is in low-data mode. */
  readonly onConstrainedChange: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TurnoutModule');
