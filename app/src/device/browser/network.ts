import type { Network } from '../network';
import { openWebSocket } from '../web-socket';

export function createBrowserNetwork(): Network {
  return {
    serverUrl: location.origin,
    openSocket: openWebSocket,
    subscribeToChanges(listener) {
      const subscription = new AbortController();
      window.addEventListener('online', listener, { signal: subscription.signal });
      window.addEventListener('offline', listener, { signal: subscription.signal });
      return () => subscription.abort();
    },
  };
}
