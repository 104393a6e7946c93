import { HOUR_MS, MINUTE_MS } from '@tele/contract/common';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n/language';
import { useIsAppActive } from '../../runtime/visibility';
import { outboxStrings } from './strings';
import { useUnsentWork } from './use-unsent-work';

/** At the first reminder, the user may still be in the building that has no signal. */
const REMINDER_DELAYS_MS = [15 * MINUTE_MS, 2 * HOUR_MS];

/** A suspended app sends nothing, so leaving it with unsent work schedules local reminders. */
export function UnsentWorkReminder({ children }: PropsWithChildren): ReactNode {
  const { notifications } = useDevice();
  const strings = useStrings(outboxStrings);
  const isAppActive = useIsAppActive();
  const unsentCount = useUnsentWork().length;

  // There is no cleanup, because the reminders must outlive a session that expires meanwhile.
  useEffect(() => {
    const content = { title: strings.unsentCount(unsentCount), body: strings.reminder };
    for (const [index, delayMs] of REMINDER_DELAYS_MS.entries()) {
      const id = `unsentWork/${index}`;
      if (isAppActive || unsentCount === 0) notifications.cancelReminder(id);
      else notifications.scheduleReminder({ id, ...content }, delayMs);
    }
  }, [notifications, strings, isAppActive, unsentCount]);
  return children;
}
