import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/language';
import { useErrorFormatter } from '../runtime/labels';
import { NetworkError } from '../sync/api-client';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState, LoadingState } from './EmptyState';

interface Props {
  query: { error: Error | null; refetch: () => Promise<unknown> };
}

/** The loading, offline or error state of a query that has no data. */
export function QueryState({ query: { error, refetch } }: Props): ReactElement {
  const strings = useStrings(commonStrings);
  const formatError = useErrorFormatter();
  if (!error) return <LoadingState />;
  return (
    <EmptyState
      icon={error instanceof NetworkError ? WifiOff : CircleAlert}
      title={formatError(error)}
    >
      <Button label={strings.retry} variant="secondary" onPress={() => void refetch()} />
    </EmptyState>
  );
}

/** Warns that the data on screen could not be reloaded. */
export function QueryErrorBanner({ query: { error, refetch } }: Props): ReactNode {
  const strings = useStrings(commonStrings);
  const formatError = useErrorFormatter();
  const retry = { label: strings.retry, onPress: () => void refetch() };
  return error && <Banner tone="danger" message={formatError(error)} action={retry} />;
}
