import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { isEqual } from 'es-toolkit';
import type { Network, NetworkState } from '../device/network';
import Turnout from './specs/NativeTurnout';

export function createNetwork(serverUrl: string): Network {
  // By default NetInfo polls Google. The connection's heartbeat already probes our server,
  // without a TLS handshake each time.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityShouldRun: () => false,
  });

  return {
    subscribe(listener) {
      let netInfo: NetInfoState | undefined;
      let constrained = false;
      let lastState: NetworkState | undefined;

      const emitIfChanged = () => {
        if (!netInfo) {
          return;
        }
        const state = {
          // NetInfo reports an unknown transport, such as satellite, as disconnected.
          connected: constrained || netInfo.isConnected !== false,
          metered: netInfo.details?.isConnectionExpensive === true,
          constrained,
        };
        if (!isEqual(state, lastState)) {
          lastState = state;
          listener(state);
        }
      };

      const unsubscribeNetInfo = NetInfo.addEventListener(next => {
        netInfo = next;
        emitIfChanged();
      });
      const subscription = Turnout.onConstrainedChange(next => {
        constrained = next;
        emitIfChanged();
      });
      Turnout.startNetworkMonitor();
      return () => {
        unsubscribeNetInfo();
        subscription.remove();
      };
    },
  };
}
