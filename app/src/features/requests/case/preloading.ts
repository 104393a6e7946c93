import { useFocusEffect } from '@react-navigation/native';
import { SECOND_MS } from '@tele/contract/common';
import { debounce } from 'es-toolkit/function';
import { useCallback, useMemo } from 'react';
import { Platform } from 'react-native';
import { useAppNavigation } from '../../../runtime/navigation';
import { useRow, useSession } from '../../../sync/hooks';
import { defineMemoryTable, deleteRow, putRow, SINGLE_ROW_ID } from '../../../sync/tables';
import { useIsDeskWidth } from '../../../ui/theme';

/** A press that has not opened its case by then has started a scroll. */
const PRELOAD_LIFETIME_MS = SECOND_MS;
/** Android would draw the screens in the wrong order if its stack changed during the animation. */
const BACK_ANIMATION_MS = Platform.OS === 'android' ? 600 : 0;

const preloadedRequestTable = defineMemoryTable<string>('preloadedRequest');

/**
 * Renders a case, hidden, while its row is pressed. On a slow phone a tap is too short to render
 * the stack's screen as well, so an empty one is preloaded in advance.
 */
export function useCasePreloader(): (requestId: string) => void {
  const { store } = useSession();
  const navigation = useAppNavigation();
  const isDeskWidth = useIsDeskWidth();
  const scheduleDiscard = useMemo(
    () =>
      debounce(
        () => void store.write([deleteRow(preloadedRequestTable, SINGLE_ROW_ID)]),
        PRELOAD_LIFETIME_MS,
      ),
    [store],
  );
  useFocusEffect(
    useCallback(() => {
      if (isDeskWidth) return;
      scheduleDiscard.flush();
      const preloadScreen = (): void => navigation.preload('RequestDetail', { requestId: '' });
      const timer = setTimeout(preloadScreen, BACK_ANIMATION_MS);
      return () => clearTimeout(timer);
    }, [navigation, isDeskWidth, scheduleDiscard]),
  );

  return useCallback(
    (requestId) => {
      void store.write([putRow(preloadedRequestTable, SINGLE_ROW_ID, requestId)]);
      scheduleDiscard();
    },
    [store, scheduleDiscard],
  );
}

export function usePreloadedRequestId(): string | undefined {
  return useRow(preloadedRequestTable, SINGLE_ROW_ID);
}
