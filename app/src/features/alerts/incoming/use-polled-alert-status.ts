import { alertRoutes, type AlertStatus } from '@tele/contract/alerts';
import { SECOND_MS } from '@tele/contract/common';
import { delay } from 'es-toolkit/promise';
import { useEffect, useState } from 'react';
import { isUnauthenticatedError } from '../../../sync/authenticated-client';
import { useAuth } from '../../auth/context';

const POLL_INTERVAL_MS = 3 * SECOND_MS;
const POLL_TIMEOUT_MS = 10 * SECOND_MS;

/** For a browser that started locked, and so cannot open its feed. */
export function usePolledAlertStatus(): AlertStatus & { isOffline: boolean } {
  const auth = useAuth();
  const [status, setStatus] = useState<AlertStatus>({ isOnDuty: false, ringingSince: null });
  const [isOffline, setIsOffline] = useState(false);

  useEffect(() => {
    const input = { revocationToken: auth.getRevocationToken() };
    const controller = new AbortController();
    const config = { signal: controller.signal, timeout: POLL_TIMEOUT_MS };

    // Not an interval timer, which a hidden tab would run only once a minute.
    async function pollStatus(): Promise<void> {
      while (!controller.signal.aborted) {
        try {
          setStatus(await auth.publicApi.callRoute(alertRoutes.getAlertStatus, input, config));
          setIsOffline(false);
        } catch (error) {
          if (isUnauthenticatedError(error)) return auth.expireSession();
          setIsOffline(true);
        }
        await delay(POLL_INTERVAL_MS);
      }
    }
    void pollStatus();
    return () => controller.abort();
  }, [auth]);

  return { ...status, isOffline };
}
