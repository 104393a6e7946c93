import { formatPatientInitials } from '@tele/contract/patients';
import { requestRoutes } from '@tele/contract/requests';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { useRow } from '../../sync/hooks';
import { filterEntriesByRoute, type OutboxEntry } from '../../sync/outbox/entry';
import { Text } from '../../ui/Text';
import { requestStrings } from './strings';
import { requestTable } from './tables';

/** The full text of a reply is shown, because its case may no longer be accessible. */
export function RequestOutboxContent({ entry }: { entry: OutboxEntry }): ReactElement {
  const strings = useStrings(requestStrings);
  const record = useRow(requestTable, String(entry.input.requestId));
  const [creation] = filterEntriesByRoute([entry], requestRoutes.createRequest);
  const [reply] = filterEntriesByRoute([entry], requestRoutes.addReply);
  const request = creation?.input.request ?? record;
  return (
    <>
      {request && (
        <Text variant="strong">{`${formatPatientInitials(request.patient)} · ${strings.types[request.type]}`}</Text>
      )}
      {reply && <Text selectable>{reply.input.reply.text}</Text>}
    </>
  );
}
