import { alertRoutes, type AlertStatus } from '@tele/contract/alerts';
import { SECOND_MS } from '@tele/contract/common';
import { delay } from 'es-toolkit/promise';
import { useEffect, useState } from 'react';
import { isUnauthenticatedError } from '../../../sync/authenticated-client';
import type { AuthController } from '../../auth/auth-controller';
import { useAuth } from '../../auth/context';

const POLL_INTERVAL_MS = 3 * SECOND_MS;
const POLL_TIMEOUT_MS = 10 * SECOND_MS;

/** For a browser that started locked, and so cannot open its feed. */
export function usePolledAlertStatus(): AlertStatus {
  const auth = useAuth();
  const [status, setStatus] = useState<AlertStatus>({ isOnDuty: false, ringingSince: null });
  useEffect(() => {
    const controller = new AbortController();
    void pollAlertStatus(auth, setStatus, controller.signal);
    return () => controller.abort();
  }, [auth]);
  return status;
}

/** Not an interval timer, which a hidden tab would run only once a minute. */
async function pollAlertStatus(
  auth: AuthController,
  onStatus: (status: AlertStatus) => void,
  signal: AbortSignal,
): Promise<void> {
  const revocationToken = auth.getRevocationToken();
  if (!revocationToken) return;
  const config = { signal, timeout: POLL_TIMEOUT_MS };
  while (!signal.aborted) {
    try {
      onStatus(
        await auth.publicApi.callRoute(alertRoutes.getAlertStatus, { revocationToken }, config),
      );
    } catch (error) {
      if (isUnauthenticatedError(error)) return auth.expireSession();
    }
    await delay(POLL_INTERVAL_MS);
  }
}
