import { useEffect } from 'react';
import { useDevice } from '../../../device/context';
import { useStrings } from '../../../i18n/language';
import { useIsAppActive } from '../../../runtime/visibility';
import { incomingStrings } from './strings';

const NOTIFICATION_ID = 'incomingAlert';

/** Sounds while `isRinging`, even under the lock screen. */
export function useAlarmSound(isRinging: boolean): void {
  const { alarm, notifications } = useDevice();
  // In the background a phone rings through its push, which the user can silence or tap.
  const isAudible = useIsAppActive() || !notifications.push;
  useEffect(
    () => (isRinging && isAudible ? alarm.startSound('urgent') : undefined),
    [alarm, isRinging, isAudible],
  );
}

/** A browser has no push, and its window can be behind others. A tap opens `requestId`. */
export function useDesktopNotification(isRinging: boolean, requestId?: string): void {
  const { notifications } = useDevice();
  const { title, openToSee: body } = useStrings(incomingStrings);
  useEffect(() => {
    if (!isRinging || notifications.push) return undefined;
    const payload = requestId
      ? ({ kind: 'urgentRequest', subjectId: requestId } as const)
      : undefined;
    notifications.scheduleReminder({ id: NOTIFICATION_ID, title, body, payload }, 0);
    return () => notifications.cancelReminder(NOTIFICATION_ID);
  }, [notifications, isRinging, requestId, title, body]);
}
