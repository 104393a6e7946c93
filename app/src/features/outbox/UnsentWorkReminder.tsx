import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { useLanguage } from '../../i18n/language';
import { useIsAppActive } from '../../runtime/visibility';
import { updateReminders } from './reminders';
import { useUnsentWork } from './use-unsent-work';

export function UnsentWorkReminder({ children }: PropsWithChildren): ReactNode {
  const { notifications } = useDevice();
  const language = useLanguage();
  const isAppActive = useIsAppActive();
  const unsentCount = useUnsentWork().length;
  // There is no cleanup, because the reminders must outlive a session that expires meanwhile.
  useEffect(() => {
    updateReminders(notifications, { isAppActive, unsentCount, language });
  }, [notifications, isAppActive, unsentCount, language]);
  return children;
}
