import { useNavigationState, useRoute } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { CaseScreen } from './CaseScreen';
import { usePreloadedRequestId } from './preloading';

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>): ReactNode {
  const navigation = useAppNavigation();
  const goBack = useLatestCallback(() => navigation.goBack());
  const { key: routeKey } = useRoute();
  const isOpen = useNavigationState(({ routes }) => routes.some(({ key }) => key === routeKey));
  const preloadedRequestId = usePreloadedRequestId();
  const requestId = isOpen ? route.params.requestId : preloadedRequestId;
  if (requestId === undefined) return null;

  // Hidden content runs no effects, so a case that is never opened fetches and reports nothing.
  return (
    <Activity mode={isOpen ? 'visible' : 'hidden'}>
      <CaseScreen key={requestId} requestId={requestId} onBack={goBack} />
    </Activity>
  );
}
