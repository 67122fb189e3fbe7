import type { Network } from '@turnout/mobile/src/device/network';
import { listen } from './listen';

/** The Network Information API, which only Chromium has. */
interface Connection extends EventTarget {
  type?: string;
  effectiveType: 'slow-2g' | '2g' | '3g' | '4g';
  saveData: boolean;
}

const { connection } = navigator as Navigator & { connection?: Connection };

export const network: Network = {
  subscribe: listener =>
    listen(options => {
      const report = () =>
        listener({
          connected: navigator.onLine,
          metered: connection?.type === 'cellular',
          constrained: Boolean(
            connection?.saveData || connection?.effectiveType.endsWith('2g'),
          ),
        });
      window.addEventListener('online', report, options);
      window.addEventListener('offline', report, options);
      connection?.addEventListener('change', report, options);
      report();
    }),
};
