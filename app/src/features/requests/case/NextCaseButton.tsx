import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import { useRows, useSession } from '../../../sync/hooks';
import { Button } from '../../../ui/Button';
import { shortcuts } from '../../../ui/shortcuts';
import { isInExpertQueue, sortSummaries, summarizeRecord } from '../list/request-summary';
import { requestTable } from '../tables';
import { useRequestNavigation } from '../use-request-navigation';
import { caseStrings } from './strings';
import { useIdsWithQueuedOpinion } from './use-queued-opinions';

/** Opens the first request of the expert's queue that no colleague has taken. */
export function NextCaseButton(): ReactNode {
  const { userId } = useSession();
  const strings = useStrings(caseStrings);
  const { showRequest } = useRequestNavigation();
  const answeredIds = useIdsWithQueuedOpinion();
  const queue = useRows(requestTable)
    .filter(
      ({ id, assignedExpert }) =>
        (assignedExpert?.id ?? userId) === userId && !answeredIds.includes(id),
    )
    .map((record) => summarizeRecord(record, userId))
    .filter(isInExpertQueue);
  const [nextRequest] = sortSummaries(queue);
  if (!nextRequest) return null;
  return (
    <Button
      label={strings.nextCase(queue.length)}
      icon={ArrowRight}
      shortcut={shortcuts.nextCase}
      isFlexible
      onPress={() => showRequest(nextRequest.id)}
    />
  );
}
