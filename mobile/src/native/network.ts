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
      let isMonitorConnected = false;
      let constrained = false;
      let lastState: NetworkState | undefined;

      const emitIfChanged = () => {
        if (!netInfo) {
          return;
        }
        const state = {
          // The app makes no request while `connected` is false, so NetInfo alone cannot decide it:
          // it reports a satellite link as disconnected, and on iOS misses changes in the background.
          connected:
            isMonitorConnected || constrained || netInfo.isConnected !== false,
          // A connection that only the native monitor reports is assumed to be metered.
          metered: netInfo.details?.isConnectionExpensive ?? isMonitorConnected,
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
      const subscriptions = [
        Turnout.onConnectedChange(next => {
          isMonitorConnected = next;
          emitIfChanged();
        }),
        Turnout.onConstrainedChange(next => {
          constrained = next;
          emitIfChanged();
        }),
      ];
      Turnout.startNetworkMonitor();
      return () => {
        unsubscribeNetInfo();
        subscriptions.forEach(subscription => subscription.remove());
      };
    },
  };
}
