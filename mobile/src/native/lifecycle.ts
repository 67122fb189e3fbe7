import { AppState } from 'react-native';
import type { Lifecycle } from '../device/lifecycle';

export const lifecycle: Lifecycle = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
