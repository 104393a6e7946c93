import { createContext, useContext, useEffect } from 'react';

/** Inhibits the automatic lock, and returns a function that releases it. */
export const LockInhibitorContext = createContext<(() => () => void) | undefined>(undefined);

/** Keeps the app from locking automatically while `isActive`, as during a call. */
export function useLockInhibitor(isActive: boolean): void {
  const inhibitLock = useContext(LockInhibitorContext);
  useEffect(() => (isActive ? inhibitLock?.() : undefined), [inhibitLock, isActive]);
}
