import { useEffect, useState } from 'react';
import { useDevice } from '../../device/context';
import type { Device } from '../../device/device';
import type { NotificationPermission } from '../../device/notifications';
import { createRequiredContext } from '../../runtime/required-context';
import { useIsAppActive } from '../../runtime/visibility';

interface PermissionState {
  /** Undefined until the device has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt, or its settings once it no longer prompts. */
  enableNotifications: () => Promise<void>;
}

const PROMPTED_KEY = 'hasPromptedForNotifications';

export const [NotificationPermissionProvider, useNotificationPermission] =
  createRequiredContext<PermissionState>('NotificationPermission');

/** Reads the permission again each time the app returns from the background. */
export function usePermissionState(): PermissionState {
  const device = useDevice();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => {
    if (isAppActive) readOrPromptOnce(device).then(setPermission, () => setPermission('blocked'));
  }, [device, isAppActive]);

  async function enableNotifications(): Promise<void> {
    const result = await device.notifications.requestPermission();
    setPermission(result);
    if (result !== 'granted') await device.openSettings?.();
  }
  return { permission, enableNotifications };
}

/** A phone prompts at the first sign-in. A browser may prompt only from a button. */
function readOrPromptOnce({ notifications, preferences }: Device): Promise<NotificationPermission> {
  if (!notifications.push || preferences.getValue(PROMPTED_KEY))
    return notifications.getPermission();
  preferences.setValue(PROMPTED_KEY, 'true');
  return notifications.requestPermission();
}
