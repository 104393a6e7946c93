import type { Conversation } from '@tele/contract/messages';
import { useEffect, useRef } from 'react';
import { useIsOnScreen } from '../../../runtime/visibility';
import { useSession } from '../../../sync/hooks';
import { markConversationRead } from '../read-marks';

/** Marks the conversation read up to `visiblePosition`, only while the user can see the screen. */
export function useReportReading({ id, readPosition }: Conversation, visiblePosition = 0): void {
  const session = useSession();
  const shouldReport = useIsOnScreen() && visiblePosition > readPosition;
  const reportedPosition = useRef(0);
  useEffect(() => {
    // A refused mark leaves the outbox, and must not be queued again without end.
    if (!shouldReport || visiblePosition === reportedPosition.current) return;
    reportedPosition.current = visiblePosition;
    // A full disk must not prevent reading. The next message or opening reports again.
    markConversationRead(session, id, visiblePosition).catch(() => undefined);
  }, [session, id, shouldReport, visiblePosition]);
}
