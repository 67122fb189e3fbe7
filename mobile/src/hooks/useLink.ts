import { isLowBandwidth, mediaHoldOf } from '../stores/views/link';
import { useStoreOf } from './useClient';

export function useLowBandwidth() {
  const settings = useStoreOf('settings', state => state);
  return useStoreOf('connection', state => isLowBandwidth(settings, state));
}

export function useMediaHold() {
  const settings = useStoreOf('settings', state => state);
  return useStoreOf('connection', state => mediaHoldOf(settings, state));
}
