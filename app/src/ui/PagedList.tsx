import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { LoadingState } from './EmptyState';
import { QueryErrorBanner, QueryState } from './QueryState';

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
}

/** Loads the next page of `query` as the user nears the end. */
export function PagedList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { query, renderItem, emptyState, header } = props;
  return (
    <>
      {query.data && <QueryErrorBanner query={query} />}
      <FlashList
        data={query.data ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderItem(item)}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        ListHeaderComponent={header}
        ListEmptyComponent={query.data ? emptyState : <QueryState query={query} />}
        ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : undefined}
      />
    </>
  );
}
