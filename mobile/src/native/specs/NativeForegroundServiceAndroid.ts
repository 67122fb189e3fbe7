import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Implemented by ForegroundServiceModule.kt. Null on iOS. */
export interface Spec extends TurboModule {
  /** Starts or stops the service. The value persists across reboots. */
  setEnabled(enabled: boolean): void;
  showStatus(
    title: string,
    body: string,
    offDutyLabel: string | null,
    sharing: boolean,
  ): void;
  requestBatteryExemption(): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('ForegroundServiceAndroid');
