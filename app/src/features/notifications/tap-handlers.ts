import type { NotificationKind } from '@tele/contract/notifications';
import type { useAppNavigation } from '../../runtime/navigation';
import type { UserSession } from '../../sync/user-session';

export type NotificationTapHandler = (
  navigation: Pick<ReturnType<typeof useAppNavigation>, 'navigate'>,
  subjectId: string,
  session: UserSession,
) => void;

declare module '../../runtime/feature' {
  interface AppFeature {
    /** Opens the subject of a tapped push. It is called once the app is unlocked. */
    notificationTapHandlers?: Partial<Record<NotificationKind, NotificationTapHandler>>;
  }
}
