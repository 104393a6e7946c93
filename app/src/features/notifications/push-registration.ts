import { SECOND_MS, type Language } from '@tele/contract/common';
import { notificationRoutes } from '@tele/contract/notifications';
import { retry } from 'es-toolkit/function';
import type { PushChannel } from '../../device/notifications';
import type { ApiClient } from '../../sync/api-client';

const RETRY_DELAY_MS = 15 * SECOND_MS;

/**
 * Keeps the server's copy of this phone's token current. A phone that cannot show pushes has none,
 * so that its alerts go by SMS at once. Returns a function that stops.
 */
export function syncPushToken(
  api: ApiClient,
  push: PushChannel,
  { language, canShowPushes }: { language: Language; canShowPushes: boolean },
): () => void {
  let controller: AbortController | undefined;

  function callUntilAccepted(callRoute: () => Promise<unknown>): void {
    controller?.abort();
    controller = new AbortController();
    // It rejects only once it has been aborted.
    retry(callRoute, { delay: RETRY_DELAY_MS, signal: controller.signal }).catch(() => undefined);
  }

  if (!canShowPushes) {
    callUntilAccepted(() => api.callRoute(notificationRoutes.unregisterPushToken, {}));
    return () => controller?.abort();
  }
  const stopListening = push.register((token) =>
    callUntilAccepted(() =>
      api.callRoute(notificationRoutes.registerPushToken, { ...token, language }),
    ),
  );
  return () => {
    stopListening();
    controller?.abort();
  };
}
