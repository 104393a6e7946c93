import type { Alert } from '@tele/contract/alerts';
import { useEffect } from 'react';
import { useDevice } from '../../../device/context';
import { useStrings } from '../../../i18n/language';
import { useIsAppActive } from '../../../runtime/visibility';
import { incomingStrings } from './strings';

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

/** A browser has no push, and its window can be behind others. */
export function useDesktopNotification(alert: Alert | undefined): void {
  const { notifications } = useDevice();
  const { title, openToSee: body } = useStrings(incomingStrings);
  const subjectId = alert?.id;
  useEffect(() => {
    if (subjectId === undefined || notifications.push) return undefined;
    const payload = { kind: 'urgentRequest', subjectId } as const;
    notifications.scheduleReminder({ id: subjectId, title, body, payload }, 0);
    return () => notifications.cancelReminder(subjectId);
  }, [notifications, subjectId, title, body]);
}
