import { requestRoutes } from '@tele/contract/requests';
import type { ReactElement } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useErrorCodeFormatter, useLabels } from '../../../runtime/labels';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useRows, useSession } from '../../../sync/hooks';
import {
  isPendingEntry,
  isUnsentWork,
  outboxTable,
  type OutboxEntry,
} from '../../../sync/outbox/entry';
import { Banner } from '../../../ui/Banner';
import { outboxStrings } from '../../outbox/strings';
import { getRequestStream } from '../tables';
import { caseStrings } from './strings';
import type { CaseData } from './use-case';

/** The user's actions on this case that have not reached the server, or that it refused. */
export function CaseNotices({ request }: CaseData): ReactElement[] {
  return useRows(outboxTable)
    .filter((entry) => isUnsentWork(entry) && entry.routeName !== requestRoutes.addReply.name)
    .filter(
      (entry) =>
        entry.stream === getRequestStream(request.id) ||
        entry.input.patientId === request.patient.id,
    )
    .map((entry) => <CommandNotice key={entry.id} entry={entry} />);
}

function CommandNotice({ entry }: { entry: OutboxEntry }): ReactElement {
  const { outbox } = useSession();
  const { states } = useStrings(outboxStrings);
  const { dismiss } = useStrings(caseStrings);
  const { retry } = useStrings(commonStrings);
  const findCommandLabel = useLabels('commands');
  const formatErrorCode = useErrorCodeFormatter();
  const rejection = entry.state === 'rejected' ? entry.lastError : undefined;
  const action = useAsyncAction(() =>
    rejection ? outbox.removeEntry(entry.id) : outbox.retryEntry(entry),
  );
  const message = rejection
    ? formatErrorCode(rejection.code, rejection.details)
    : `${findCommandLabel(entry.routeName)} · ${states[entry.state]}`;
  return (
    <Banner
      tone={isPendingEntry(entry) ? 'warning' : 'danger'}
      message={action.errorMessage ?? message}
      action={
        isPendingEntry(entry)
          ? undefined
          : { label: rejection ? dismiss : retry, onPress: action.run }
      }
    />
  );
}
