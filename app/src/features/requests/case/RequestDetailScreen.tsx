import { useNavigationState, useRoute } from '@react-navigation/native';
import { useDeferredValue, type ComponentRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { ScreenPreloadedContext } from '../../../runtime/visibility';
import { CaseScreen } from './CaseScreen';
import { usePreloadedRequestId } from './preloading';

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>): ReactNode {
  const navigation = useAppNavigation();
  const goBack = useLatestCallback(() => navigation.goBack());
  const { key: routeKey } = useRoute();
  const isOpen = useNavigationState(({ routes }) => routes.some(({ key }) => key === routeKey));
  // Deferred, so that downloads and the reply composer follow the case's first frame.
  const isPreloaded = useDeferredValue(!isOpen);
  const preloadedRequestId = usePreloadedRequestId();
  const requestId = isOpen ? route.params.requestId : preloadedRequestId;
  if (requestId === undefined) return null;

  return (
    <View key={requestId} ref={forceLayout} style={styles.screen}>
      <ScreenPreloadedContext value={isPreloaded}>
        <CaseScreen requestId={requestId} onBack={goBack} />
      </ScreenPreloadedContext>
    </View>
  );
}

/** A browser lays out a hidden screen only when it is measured. */
function forceLayout(view: ComponentRef<typeof View> | null): void {
  if (Platform.OS === 'web') view?.getBoundingClientRect();
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
