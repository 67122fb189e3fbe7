import type { Background } from '../device/background';
import type { PushGateway } from '../device/push';
import { createEmitter } from './emitter';
import NativeForegroundService from './specs/NativeForegroundServiceAndroid';

export interface ForegroundService extends Pick<
  PushGateway,
  'register' | 'onMessage'
> {
  background: Background | null;
  /** The headless JS tasks that ForegroundService.kt starts, by task key. */
  headlessTasks: Record<string, () => Promise<void>>;
}

/** With no push vendor, Android keeps the app's own connection open. iOS has no equivalent. */
export function createForegroundService(): ForegroundService {
  const nativeService = NativeForegroundService;
  const started = createEmitter();
  const disabled = createEmitter();
  const offDutyPressed = createEmitter();

  // In the background, React Native runs JS timers only while a headless task is pending.
  const waitUntilDisabled = () =>
    new Promise<void>(resolve => {
      const unsubscribe = disabled.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });

  return {
    async register(token) {
      nativeService?.setEnabled(token !== null);
      if (token === null) {
        disabled.emit();
      }
    },
    onMessage: started.subscribe,
    background: nativeService
      ? {
          show: ({ title, body, offDutyLabel, sharing }) =>
            nativeService.showStatus(title, body, offDutyLabel, sharing),
          onGoOffDuty: offDutyPressed.subscribe,
        }
      : null,
    headlessTasks: {
      async KeepAlive() {
        started.emit();
        await waitUntilDisabled();
      },
      async GoOffDuty() {
        offDutyPressed.emit();
      },
    },
  };
}
