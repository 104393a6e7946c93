import { FlashList } from '@shopify/flash-list';
import { MINUTE_MS } from '@tele/contract/common';
import { startOfDay } from 'date-fns/startOfDay';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import type { AsyncAction } from '../../../runtime/use-async-action';
import { useConnectionStatus, useHasSynced, useServerTime } from '../../../sync/hooks';
import { EmptyState, LoadingState } from '../../../ui/EmptyState';
import { useCasePreloader } from '../case/preloading';
import { HistoryLoader } from './HistoryLoader';
import type { RequestFilter, RequestSummary } from './request-summary';
import { RequestRow } from './RequestRow';
import { listStrings } from './strings';

/** Enough rows to fill the viewport. By default the list renders and measures two at a time. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };

interface Props {
  summaries: RequestSummary[];
  filter: RequestFilter;
  selectedId: string | undefined;
  refresh: AsyncAction<[]>;
  onSelect: (summary: RequestSummary) => void;
}

export function RequestList({
  summaries,
  filter,
  selectedId,
  refresh,
  onSelect,
}: Props): ReactElement {
  const { preloadCase, discardCase } = useCasePreloader();
  const today = startOfDay(useServerTime(MINUTE_MS));
  return (
    <FlashList
      key={filter.mailbox}
      data={summaries}
      keyExtractor={({ id, status }) => (status === 'draft' ? `draft/${id}` : id)}
      renderItem={({ item }) => (
        <RequestRow
          summary={item}
          today={today}
          isSelected={item.id === selectedId}
          onPress={onSelect}
          onPressIn={preloadCase}
        />
      )}
      // By default a new urgent request would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      overrideProps={OVERRIDE_PROPS}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={discardCase}
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      ListEmptyComponent={<EmptyList filter={filter} />}
      ListFooterComponent={<HistoryLoader key={JSON.stringify(filter)} filter={filter} />}
    />
  );
}

function EmptyList({ filter }: { filter: RequestFilter }): ReactElement {
  const strings = useStrings(listStrings);
  const hasSynced = useHasSynced();
  const isOffline = useConnectionStatus() === 'offline';
  if (!hasSynced) {
    return isOffline ? <EmptyState icon={WifiOff} title={strings.notLoaded} /> : <LoadingState />;
  }
  if (filter.search !== '' || filter.status !== 'all' || filter.type !== 'all') {
    return <EmptyState icon={SearchX} title={strings.noMatch} description={strings.noMatchHelp} />;
  }
  return (
    <EmptyState
      icon={Inbox}
      title={strings.empty}
      description={strings.emptyHelp[filter.mailbox]}
    />
  );
}
