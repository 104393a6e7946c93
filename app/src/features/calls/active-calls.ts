import { activeCallRecordType, callRoutes, type ActiveCall } from '@tele/contract/calls';
import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { useRows, useSession } from '../../sync/hooks';
import { getFeedTable } from '../../sync/tables';

const activeCallTable = getFeedTable(activeCallRecordType);

interface IncomingCall {
  call: ActiveCall;
  stopRinging: () => void;
  declineCall: () => void;
}

export function useActiveCall(subjectId: string): ActiveCall | undefined {
  return useRows(activeCallTable).find((call) => call.subject.id === subjectId);
}

/** The call that rings on this device. The call about `currentSubjectId` does not. */
export function useIncomingCall(currentSubjectId?: string): IncomingCall | undefined {
  const { api, feed } = useSession();
  const [silencedIds, setSilencedIds] = useState<string[]>([]);
  const call = useRows(activeCallTable).find(
    ({ id, subject, ringsUntil }) =>
      ringsUntil !== null &&
      new Date(ringsUntil) > feed.getServerTime() &&
      subject.id !== currentSubjectId &&
      !silencedIds.includes(id),
  );

  // The device stops ringing by itself, since it may have gone offline.
  useEffect(() => {
    if (!call?.ringsUntil) return undefined;
    const remainingMs = Date.parse(call.ringsUntil) - feed.getServerTime().getTime();
    const timer = setTimeout(() => setSilencedIds((ids) => [...ids, call.id]), remainingMs);
    return () => clearTimeout(timer);
  }, [call, feed]);

  if (!call) return undefined;
  const stopRinging = (): void => setSilencedIds((ids) => [...ids, call.id]);
  return {
    call,
    stopRinging,
    declineCall() {
      stopRinging();
      // If this fails, the caller is told "No answer" at the timeout.
      api.callRoute(callRoutes.declineCall, { callId: call.id }).catch(noop);
    },
  };
}
