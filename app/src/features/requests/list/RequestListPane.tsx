import type { Mailbox } from '@tele/contract/requests';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { Slot } from '../../../runtime/Slot';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import { Button } from '../../../ui/Button';
import { listChoices } from '../../../ui/ChoiceField';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { Screen } from '../../../ui/Screen';
import { SegmentedTabs } from '../../../ui/SegmentedTabs';
import { requestStrings } from '../strings';
import { useRequestNavigation } from '../use-request-navigation';
import {
  filterSummaries,
  normalizePatientSearch,
  sortSummaries,
  type RequestSummary,
} from './request-summary';
import { NO_CRITERIA, RequestFilterBar } from './RequestFilterBar';
import { RequestList } from './RequestList';
import { listStrings } from './strings';
import { useRequestSummaries } from './use-request-summaries';

interface Props {
  mailbox: Mailbox;
  selectedId: string | undefined;
  onMailboxChange: (mailbox: Mailbox) => void;
  onSelect: (summary: RequestSummary) => void;
}

export function RequestListPane({
  mailbox,
  selectedId,
  onMailboxChange,
  onSelect,
}: Props): ReactElement {
  const { feed, connection } = useSession();
  const strings = useStrings(listStrings);
  const { newRequest } = useStrings(requestStrings);
  const { startDraft } = useRequestNavigation();
  const allSummaries = useRequestSummaries();
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const filter = useMemo(
    () => ({
      ...criteria,
      mailbox,
      search: normalizePatientSearch(criteria.search, feed.getServerTime()),
    }),
    [criteria, mailbox, feed],
  );
  const summaries = useMemo(
    () => sortSummaries(filterSummaries(allSummaries, filter)),
    [allSummaries, filter],
  );
  // After a failure, the connection's own check raises the offline banner.
  const refresh = useAsyncAction(() => feed.catchUp().catch(() => connection.reconnect()));
  const tabs = listChoices(strings.mailboxes).map((tab) => ({
    ...tab,
    count: allSummaries.filter((summary) => summary.isUnread && summary.mailbox === tab.value)
      .length,
  }));

  return (
    <Screen
      title={strings.title}
      hasOwnScrolling
      headerActions={
        <>
          <IconButton
            label={strings.refresh}
            icon={RefreshCw}
            isDisabled={refresh.isPending}
            onPress={refresh.run}
          />
          <Slot name="requestListHeaderAction" props={{}} />
        </>
      }
      pinned={
        <>
          <Slot name="requestListBanner" props={{}} />
          <SegmentedTabs tabs={tabs} value={mailbox} onChange={onMailboxChange} />
          <RequestFilterBar mailbox={mailbox} criteria={criteria} onChange={setCriteria} />
        </>
      }
      footer={
        <Row canWrap>
          <Slot name="requestListAction" props={{}} />
          <Button label={newRequest} isFlexible onPress={startDraft} />
        </Row>
      }
    >
      <RequestList {...{ summaries, filter, selectedId, refresh, onSelect }} />
    </Screen>
  );
}
