import type { NotificationKind } from '@tele/contract/notifications';
import type { useAppNavigation } from '../../runtime/navigation';

export type NotificationTapHandler = (
  navigation: Pick<ReturnType<typeof useAppNavigation>, 'navigate'>,
  subjectId: string,
) => void;

declare module '../../runtime/feature' {
  interface AppFeature {
    /** Opens the subject of a tapped push. It is called once the app is unlocked. */
    notificationTapHandlers?: Partial<Record<NotificationKind, NotificationTapHandler>>;
  }
}
