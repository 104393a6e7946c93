import type { LocalNotification } from '../../device/notifications';
import { updateReminders } from './reminders';

const LEFT_WITH_WORK = { isAppActive: false, unsentCount: 3, language: 'en' } as const;

const titlesById = new Map<string, string>();
const notifications = {
  scheduleReminder: ({ id, title }: LocalNotification) => void titlesById.set(id, title),
  cancelReminder: (id: string) => void titlesById.delete(id),
};

beforeEach(() => updateReminders(notifications, LEFT_WITH_WORK));

test('leaving the app with unsent work schedules two reminders', () => {
  expect([...titlesById.values()]).toEqual(['3 items not sent yet', '3 items not sent yet']);
});

test('returning to the app cancels the reminders', () => {
  updateReminders(notifications, { ...LEFT_WITH_WORK, isAppActive: true });

  expect(titlesById.size).toBe(0);
});

test('sending the last item in the background cancels the reminders', () => {
  updateReminders(notifications, { ...LEFT_WITH_WORK, unsentCount: 0 });

  expect(titlesById.size).toBe(0);
});
