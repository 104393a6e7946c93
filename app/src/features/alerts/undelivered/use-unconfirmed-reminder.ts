import { difference } from 'es-toolkit/array';
import { useEffect, useRef } from 'react';
import { useDevice } from '../../../device/context';
import { useStrings } from '../../../i18n/language';
import { undeliveredStrings } from './strings';
import { CONFIRMATION_TIMEOUT_MS, useQueuedAlertEntries } from './undelivered-alerts';

/** Warns a sender who has left the app, where the system may suspend the retries. */
export function useUnconfirmedReminder(): void {
  const { notifications } = useDevice();
  const { reminderTitle: title, reminderBody: body } = useStrings(undeliveredStrings);
  const entryIds = useQueuedAlertEntries().map(({ id }) => id);
  const scheduledIds = useRef<string[]>([]);
  // There is no cleanup, because an alert is still undelivered when its session ends.
  useEffect(() => {
    for (const id of difference(scheduledIds.current, entryIds)) notifications.cancelReminder(id);
    for (const id of difference(entryIds, scheduledIds.current)) {
      notifications.scheduleReminder({ id, title, body }, CONFIRMATION_TIMEOUT_MS);
    }
    scheduledIds.current = entryIds;
  });
}
