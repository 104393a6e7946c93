import { useNavigationState, useRoute } from '@react-navigation/native';
import {
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { ScreenPreloadedContext } from '../../../runtime/visibility';
import { CaseScreen } from './CaseScreen';
import { usePreloadedRequestId } from './preloading';

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>): ReactElement {
  const navigation = useAppNavigation();
  const goBack = useLatestCallback(() => navigation.goBack());
  const { key: routeKey } = useRoute();
  const isOpen = useNavigationState(({ routes }) => routes.some(({ key }) => key === routeKey));
  // Deferred, so that downloads and the reply composer follow the case's first frame.
  const isPreloaded = useDeferredValue(!isOpen);
  const openRequestId = isOpen ? route.params.requestId : undefined;
  const preloadedRequestId = usePreloadedRequestId();
  const requestId = openRequestId ?? preloadedRequestId;
  const frameKey = useFrameKey(openRequestId);

  const view = useRef<ComponentRef<typeof View>>(null);
  useLayoutEffect(() => {
    // A browser lays out a hidden screen only when it is measured.
    if (Platform.OS === 'web') view.current?.getBoundingClientRect();
  }, [requestId]);

  return (
    <View ref={view} style={styles.screen}>
      <ScreenPreloadedContext value={isPreloaded}>
        <CaseScreen key={frameKey} requestId={requestId} onBack={goBack} />
      </ScreenPreloadedContext>
    </View>
  );
}

/** Only the first case takes the preloaded frame. A later one would inherit its scroll offsets. */
function useFrameKey(openRequestId: string | undefined): string | undefined {
  const [firstRequestId, setFirstRequestId] = useState(openRequestId);
  if (firstRequestId === undefined && openRequestId !== undefined) setFirstRequestId(openRequestId);
  return openRequestId === firstRequestId ? undefined : openRequestId;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
