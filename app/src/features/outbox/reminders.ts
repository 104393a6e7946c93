import { HOUR_MS, MINUTE_MS, type Language } from '@tele/contract/common';
import type { Notifications } from '../../device/notifications';
import { outboxStrings } from './strings';

/** At the first reminder, the user may still be in the building that has no signal. */
const REMINDER_DELAYS_MS = [15 * MINUTE_MS, 2 * HOUR_MS];

/** A suspended app sends nothing, so leaving it with unsent work schedules local reminders. */
export function updateReminders(
  notifications: Pick<Notifications, 'scheduleReminder' | 'cancelReminder'>,
  {
    isAppActive,
    unsentCount,
    language,
  }: { isAppActive: boolean; unsentCount: number; language: Language },
): void {
  const strings = outboxStrings[language];
  const content = { title: strings.unsentCount(unsentCount), body: strings.reminder };
  for (const [index, delayMs] of REMINDER_DELAYS_MS.entries()) {
    const id = `unsentWork/${index}`;
    if (isAppActive || unsentCount === 0) notifications.cancelReminder(id);
    else notifications.scheduleReminder({ id, ...content }, delayMs);
  }
}
