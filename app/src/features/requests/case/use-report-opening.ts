import { requestRoutes, type RequestRecord } from '@tele/contract/requests';
import { useEffect } from 'react';
import { useIsOnScreen } from '../../../runtime/visibility';
import { useSession } from '../../../sync/hooks';
import { getEnqueueOptions } from '../enqueue-options';

/** Reports each version that the user has had on screen. Nothing else makes a request received. */
export function useReportOpening(record: RequestRecord | undefined): void {
  const { outbox } = useSession();
  const isOnScreen = useIsOnScreen();
  const requestId = record?.id;
  const version = record?.version;
  const urgency = record?.urgency ?? 'routine';

  useEffect(() => {
    if (!isOnScreen || requestId === undefined || version === undefined) return;
    const options = { ...getEnqueueOptions({ id: requestId, urgency }), isBackground: true };
    // A full disk must not prevent reading the case. The next opening reports again.
    outbox
      .enqueueCommand(requestRoutes.openRequest, { requestId, version }, options)
      .catch(() => undefined);
  }, [outbox, isOnScreen, requestId, version, urgency]);
}
