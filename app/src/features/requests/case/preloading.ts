import { useFocusEffect } from '@react-navigation/native';
import { SECOND_MS } from '@tele/contract/common';
import { debounce } from 'es-toolkit/function';
import { useCallback, useDeferredValue, useMemo } from 'react';
import { Platform } from 'react-native';
import { useAppNavigation } from '../../../runtime/navigation';
import { useRow, useSession } from '../../../sync/hooks';
import { defineMemoryTable, deleteRow, putRow, SINGLE_ROW_ID } from '../../../sync/tables';
import { useIsDeskWidth } from '../../../ui/theme';

/** Longer than a tap. */
const PRELOAD_LIFETIME_MS = SECOND_MS;
/** Android would draw the screens in the wrong order if its stack changed during the animation. */
const BACK_ANIMATION_MS = Platform.OS === 'android' ? 600 : 0;
/** A press can start a scroll. In a browser, the release would discard an unfinished render. */
const IS_RENDER_INTERRUPTIBLE = Platform.OS !== 'web';

const preloadedRequestTable = defineMemoryTable<string>('preloadedRequest');

interface CasePreloader {
  preloadCase: (requestId: string) => void;
  discardCase: () => void;
}

/**
 * Renders a case, hidden, while its row is pressed. On a slow phone a tap is too short to render
 * the stack's screen as well, so an empty one is preloaded in advance.
 */
export function useCasePreloader(): CasePreloader {
  const { store } = useSession();
  const navigation = useAppNavigation();
  const isDeskWidth = useIsDeskWidth();
  const preloader = useMemo(() => {
    const discardCase = (): void =>
      void store.write([deleteRow(preloadedRequestTable, SINGLE_ROW_ID)]);
    const scheduleDiscard = debounce(discardCase, PRELOAD_LIFETIME_MS);
    function preloadCase(requestId: string): void {
      void store.write([putRow(preloadedRequestTable, SINGLE_ROW_ID, requestId)]);
      scheduleDiscard();
    }
    return { preloadCase, discardCase };
  }, [store]);

  useFocusEffect(
    useCallback(() => {
      if (isDeskWidth) return;
      preloader.discardCase();
      const preloadScreen = (): void => navigation.preload('RequestDetail', { requestId: '' });
      const timer = setTimeout(preloadScreen, BACK_ANIMATION_MS);
      return () => clearTimeout(timer);
    }, [navigation, isDeskWidth, preloader]),
  );
  return preloader;
}

export function usePreloadedRequestId(): string | undefined {
  const requestId = useRow(preloadedRequestTable, SINGLE_ROW_ID);
  const deferredRequestId = useDeferredValue(IS_RENDER_INTERRUPTIBLE ? requestId : undefined);
  // The empty screen remains in the stack after the window has been widened.
  if (useIsDeskWidth()) return undefined;
  return IS_RENDER_INTERRUPTIBLE ? deferredRequestId : requestId;
}
