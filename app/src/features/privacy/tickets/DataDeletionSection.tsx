import { openTicketRecordType, privacyRoutes } from '@tele/contract/privacy';
import { useState, type ReactElement } from 'react';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { useRows, useSession } from '../../../sync/hooks';
import { getFeedTable } from '../../../sync/tables';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/Dialog';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { deletionStrings } from './strings';

const openTicketTable = getFeedTable(openTicketRecordType);

export function DataDeletionSection(): ReactElement {
  const { api } = useSession();
  const strings = useStrings(deletionStrings);
  const { formatDate } = useDateFormats();
  const [ticket] = useRows(openTicketTable);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Section title={strings.title}>
      {ticket ? (
        <>
          <Banner
            tone="accent"
            message={strings.pending(ticket.number, formatDate(ticket.createdAt))}
          />
          <Text color="muted">{strings.kept}</Text>
        </>
      ) : (
        <Button label={strings.request} variant="secondary" onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={strings.request}
          confirmLabel={strings.send}
          isDestructive
          onConfirm={() => api.callRoute(privacyRoutes.requestDataDeletion, {})}
          onDismiss={() => setIsConfirming(false)}
        >
          <Text>{strings.deleted}</Text>
          <Text>{strings.kept}</Text>
        </ConfirmDialog>
      )}
    </Section>
  );
}
