import { privacyRoutes } from '@tele/contract/privacy';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useIsOnScreen } from '../../../runtime/visibility';
import { usePagedRouteQuery } from '../../../sync/route-queries';
import { CountBadge } from '../../../ui/Badge';
import { listChoices } from '../../../ui/ChoiceField';
import { EmptyState } from '../../../ui/EmptyState';
import { PagedList } from '../../../ui/PagedList';
import { Screen } from '../../../ui/Screen';
import { SegmentedTabs } from '../../../ui/SegmentedTabs';
import type { AdminSectionProps } from '../../admin/sections';
import { ticketStrings } from './strings';
import { TicketRow } from './TicketRow';

export function TicketsSection({ onBack }: AdminSectionProps): ReactElement {
  const strings = useStrings(ticketStrings);
  const [status, setStatus] = useState<'open' | 'resolved'>('open');
  const query = usePagedRouteQuery(privacyRoutes.listTickets, { status });
  return (
    <Screen
      title={strings.title}
      onBack={onBack}
      hasOwnScrolling
      pinned={
        <SegmentedTabs tabs={listChoices(strings.statuses)} value={status} onChange={setStatus} />
      }
    >
      <PagedList
        query={query}
        // The list recycles rows: without a key, an open dialog could pass to another ticket.
        renderItem={(ticket) => <TicketRow key={ticket.id} ticket={ticket} />}
        emptyState={
          <EmptyState icon={Ticket} title={strings.empty[status]} description={strings.emptyHelp} />
        }
      />
    </Screen>
  );
}

export function OpenTicketCount(): ReactElement {
  const isEnabled = useIsOnScreen();
  const query = usePagedRouteQuery(privacyRoutes.listTickets, { status: 'open' }, { isEnabled });
  return <CountBadge count={query.data?.length ?? 0} />;
}
