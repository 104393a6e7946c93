import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from '../network';
import { openWebSocket } from '../web-socket';

export function createPhoneNetwork(serverUrl: string): Network {
  // By default NetInfo probes a Google host. The connection machine asks our server instead.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    reachabilityShouldRun: () => false,
  });
  return {
    serverUrl,
    openSocket: openWebSocket,
    subscribeToChanges(listener) {
      let previousLink: string | undefined;
      // NetInfo also reports the initial state and each change of signal strength.
      const unsubscribeFromNetInfo = NetInfo.addEventListener(({ type, isConnected }) => {
        const link = `${type}/${isConnected}`;
        if (previousLink !== undefined && link !== previousLink) listener();
        previousLink = link;
      });
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
