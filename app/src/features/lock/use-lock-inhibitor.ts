import { useEffect } from 'react';
import { useAppLock } from './context';

/** Keeps the app from locking automatically while `isActive`, as during a call. */
export function useLockInhibitor(isActive: boolean): void {
  const lock = useAppLock();
  useEffect(() => (isActive ? lock.addInhibitor() : undefined), [lock, isActive]);
}
