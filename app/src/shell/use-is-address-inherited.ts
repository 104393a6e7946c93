import { useEffect, useState } from 'react';
import { useDevice } from '../device/context';
import { useSession } from '../sync/hooks';

const PREFERENCE_KEY = 'lastUserId';

/** True when the browser's address was left by another user's session. */
export function useIsAddressInherited(): boolean {
  const { preferences, hasAddressBar } = useDevice();
  const { userId } = useSession();
  const [previousUserId] = useState(() => preferences.getValue(PREFERENCE_KEY) ?? userId);
  useEffect(() => {
    if (hasAddressBar) preferences.setValue(PREFERENCE_KEY, userId);
  }, [preferences, hasAddressBar, userId]);
  return previousUserId !== userId;
}
