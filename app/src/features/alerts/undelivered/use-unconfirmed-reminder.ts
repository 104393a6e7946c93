import { useEffect } from 'react';
import { useDevice } from '../../../device/context';
import { useStrings } from '../../../i18n/language';
import { undeliveredStrings } from './strings';
import { CONFIRMATION_TIMEOUT_MS, useQueuedAlertEntries } from './undelivered-alerts';

/** Warns a sender who has left the app, where the system may suspend the retries. */
export function useUnconfirmedReminder(): void {
  const { notifications } = useDevice();
  const { reminderTitle: title, reminderBody: body } = useStrings(undeliveredStrings);
  const id = useQueuedAlertEntries().at(-1)?.id;
  useEffect(() => {
    if (id === undefined) return undefined;
    notifications.scheduleReminder({ id, title, body }, CONFIRMATION_TIMEOUT_MS);
    return () => notifications.cancelReminder(id);
  }, [notifications, id, title, body]);
}
