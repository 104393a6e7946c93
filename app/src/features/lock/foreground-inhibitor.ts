import type { AppLock } from './app-lock';

/** The part of React Native's AppState that the lock needs. */
interface AppStateSource {
  currentState: string | null | undefined;
  addEventListener(type: 'change', listener: (state: string) => void): { remove(): void };
}

/** Makes only time in the background count as idle. Returns a function that stops. */
export function inhibitLockInForeground(lock: AppLock, appState: AppStateSource): () => void {
  let removeInhibitor: (() => void) | undefined;
  function applyState(state: AppStateSource['currentState']): void {
    removeInhibitor?.();
    removeInhibitor = state === 'active' ? lock.addInhibitor() : undefined;
  }
  applyState(appState.currentState);
  const subscription = appState.addEventListener('change', applyState);
  return () => {
    subscription.remove();
    removeInhibitor?.();
  };
}
