import { privacyRoutes, type Ticket, type TicketOutcome } from '@tele/contract/privacy';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { useRouteMutation } from '../../../sync/route-queries';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { ConfirmedButton } from '../../admin/ConfirmedButton';
import { StaticRow } from '../../admin/StaticRow';
import { ticketStrings } from './strings';

export function TicketRow({ ticket }: { ticket: Ticket }): ReactElement {
  const { user, outcome, resolvedAt } = ticket;
  const strings = useStrings(ticketStrings);
  const { formatDate } = useDateFormats();
  return (
    <StaticRow>
      <Column gap="sm" isFlexible>
        <Column gap="xxs">
          <Text variant="strong">{user.displayName}</Text>
          <Text variant="caption" color="muted">
            {[
              strings.ticket(ticket.number),
              formatDate(ticket.createdAt),
              user.establishmentName,
            ].join(' · ')}
          </Text>
        </Column>
        {outcome && resolvedAt ? (
          <Row>
            <Badge
              icon={outcome === 'erased' ? Check : X}
              tone={outcome === 'erased' ? 'success' : 'neutral'}
              label={`${strings.outcomes[outcome]} · ${formatDate(resolvedAt)}`}
            />
          </Row>
        ) : (
          <TicketActions ticket={ticket} />
        )}
      </Column>
    </StaticRow>
  );
}

function TicketActions({ ticket }: { ticket: Ticket }): ReactElement {
  const { id: ticketId, user, openRequestCount } = ticket;
  const strings = useStrings(ticketStrings);
  const mutate = useRouteMutation();
  const resolveTicket = (outcome: TicketOutcome): Promise<unknown> =>
    mutate(privacyRoutes.resolveTicket, { ticketId, outcome });
  return (
    <>
      {openRequestCount > 0 && (
        <Banner tone="warning" message={strings.openRequests(openRequestCount)} />
      )}
      <Row canWrap>
        <ConfirmedButton
          texts={strings.erasure}
          subject={user.displayName}
          icon={Trash}
          isDestructive
          onConfirm={() => resolveTicket('erased')}
        />
        <ConfirmedButton
          texts={strings.dismissal}
          subject={user.displayName}
          icon={X}
          onConfirm={() => resolveTicket('dismissed')}
        />
      </Row>
    </>
  );
}
