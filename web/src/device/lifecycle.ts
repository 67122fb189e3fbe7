import type { Lifecycle } from '@turnout/mobile/src/device/lifecycle';
import { listen } from './listen';

// Not focus: a map on a dispatcher's second monitor must keep moving.
const isActive = () => document.visibilityState === 'visible';

export const lifecycle: Lifecycle = {
  isActive,
  subscribe: listener =>
    listen(options =>
      document.addEventListener(
        'visibilitychange',
        () => listener(isActive()),
        options,
      ),
    ),
};
