import { requestRoutes, type RequestRecord } from '@tele/contract/requests';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/language';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import { putRow } from '../../../sync/tables';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { requestHistoryTable, requestTable } from '../tables';
import type { RequestFilter } from './request-summary';
import { listStrings } from './strings';

interface Paging {
  before?: Pick<RequestRecord, 'id' | 'updatedAt'>;
  hasMore: boolean;
}

/** Pages older requests from the server. Give it a `key` that changes with `filter`. */
export function HistoryLoader({ filter }: { filter: RequestFilter }): ReactElement {
  const { api, store } = useSession();
  const strings = useStrings(listStrings);
  const [paging, setPaging] = useState<Paging>({ hasMore: true });

  /** Skips the pages that the cache already holds. */
  async function loadNextPage(before: Paging['before']): Promise<Paging> {
    const { requests, hasMore } = await api.callRoute(requestRoutes.listFinishedRequests, {
      mailbox: filter.mailbox,
      search: filter.search,
      type: filter.type === 'all' ? undefined : filter.type,
      before,
    });
    const newRequests = requests.filter(({ id }) => !store.getRow(requestTable, id));
    await store.write(
      newRequests.map((request) => putRow(requestHistoryTable, request.id, request)),
    );
    const oldest = requests.at(-1);
    const nextBefore = oldest && { id: oldest.id, updatedAt: oldest.updatedAt };
    return hasMore && newRequests.length === 0
      ? loadNextPage(nextBefore)
      : { before: nextBefore, hasMore };
  }

  const loading = useAsyncAction(async () => setPaging(await loadNextPage(paging.before)));
  return (
    <Column style={styles.container}>
      <Banner tone="danger" message={loading.errorMessage} />
      {paging.hasMore ? (
        <Button
          label={strings.loadOlder}
          variant="plain"
          isPending={loading.isPending}
          onPress={loading.run}
        />
      ) : (
        <Text variant="caption" color="muted" isCentered>
          {strings.noOlder}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.md } });
