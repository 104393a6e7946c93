import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** True under a full-screen overlay, such as the lock screen. Dialogs are hidden meanwhile. */
export const ContentCoveredContext = createContext(false);

export const ScreenPreloadedContext = createContext(false);

/** True while the calling screen is rendered in advance. It may never open, so it must not fetch. */
export function useIsPreloaded(): boolean {
  return useContext(ScreenPreloadedContext);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
}

/** True while the user can see the calling screen. */
export function useIsOnScreen(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isCovered = useContext(ContentCoveredContext);
  return isFocused && isAppActive && !isCovered;
}
