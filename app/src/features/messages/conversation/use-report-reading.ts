import type { Conversation, Message } from '@tele/contract/messages';
import { useEffect, useRef } from 'react';
import { useIsOnScreen } from '../../../runtime/visibility';
import { useSession } from '../../../sync/hooks';
import { markConversationRead } from '../read-marks';

/** Marks the conversation read to the end of `messages`, only while the user can see the screen. */
export function useReportReading({ id, readPosition }: Conversation, messages: Message[]): void {
  const session = useSession();
  const hasUnread = messages.some(
    ({ position, senderId }) => position > readPosition && senderId !== session.userId,
  );
  const shouldReport = useIsOnScreen() && hasUnread;
  const lastPosition = messages.at(-1)?.position ?? 0;
  const reportedPosition = useRef(0);

  useEffect(() => {
    // A refused mark leaves the outbox, and must not be queued again without end.
    if (!shouldReport || lastPosition === reportedPosition.current) return;
    reportedPosition.current = lastPosition;
    // A full disk must not prevent reading. The next message or opening reports again.
    markConversationRead(session, id, lastPosition).catch(() => undefined);
  }, [session, id, shouldReport, lastPosition]);
}
