import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useDevice } from '../../device/context';
import { useSession } from '../../sync/hooks';
import { useAuth } from '../auth/context';
import { AppLock } from './app-lock';
import { AppLockProvider } from './context';
import { CoverableContent } from './CoverableContent';
import { inhibitLockInForeground } from './foreground-inhibitor';
import { LockScreen } from './LockScreen';
import { usePinSettings } from './pin-hooks';
import { PinSetupScreen } from './PinSetupScreen';

export function LockGate({ children }: PropsWithChildren): ReactElement {
  const lock = useRunningLock();
  const { isLocked } = useStore(lock.state);
  const { passwordLock } = useDevice().credentialStorage;
  const needsPin = usePinSettings() === undefined && !passwordLock;
  return (
    <AppLockProvider value={lock}>
      <CoverableContent isCovered={isLocked || needsPin}>{children}</CoverableContent>
      {isLocked ? <LockScreen /> : needsPin && <PinSetupScreen />}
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
