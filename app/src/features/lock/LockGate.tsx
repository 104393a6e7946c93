import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useDevice } from '../../device/context';
import { useSession } from '../../sync/hooks';
import { Cover } from '../../ui/Cover';
import { useAuth } from '../auth/context';
import { AppLock } from './app-lock';
import { AppLockProvider } from './context';
import { inhibitLockInForeground } from './foreground-inhibitor';
import { HiddenInBackground } from './HiddenInBackground';
import { LockScreen } from './LockScreen';
import { usePinSettings } from './pin-hooks';
import { PinSetupScreen } from './PinSetupScreen';

/** `children` stay mounted while locked, so typed text is kept and alerts still sound. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const lock = useRunningLock();
  const { isLocked } = useStore(lock.state);
  const { passwordLock } = useDevice().credentialStorage;
  const needsPin = usePinSettings() === undefined && !passwordLock;
  return (
    <AppLockProvider value={lock}>
      <Cover overlay={isLocked ? <LockScreen /> : needsPin && <PinSetupScreen />}>
        <HiddenInBackground>{children}</HiddenInBackground>
      </Cover>
    </AppLockProvider>
  );
}

function useRunningLock(): AppLock {
  const device = useDevice();
  const { store } = useSession();
  const { lastActivity } = useAuth();
  const [lock] = useState(() => new AppLock(device, store, lastActivity));
  const { subscribeToUserInput } = device.screenPrivacy;

  useEffect(() => {
    lock.start();
    const stopObserving = subscribeToUserInput
      ? subscribeToUserInput(() => lock.recordActivity())
      : inhibitLockInForeground(lock, AppState);
    return () => {
      stopObserving();
      lock.stop();
    };
  }, [lock, subscribeToUserInput]);
  return lock;
}
