import { requestRoutes } from '@tele/contract/requests';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useRow, useSession } from '../../../sync/hooks';
import { putRow } from '../../../sync/tables';
import { Button } from '../../../ui/Button';
import { EmptyState, LoadingState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { Detail, Section } from '../../../ui/Section';
import { requestHistoryTable } from '../tables';
import { replyDraftTable } from './reply-drafts';
import { caseStrings } from './strings';

/** Asks the server for a request that is not cached: it is old, or no longer accessible. */
export function MissingCase({
  requestId,
  onBack,
}: {
  requestId: string;
  onBack?: () => void;
}): ReactElement {
  const { api, store } = useSession();
  const strings = useStrings(caseStrings);
  const common = useStrings(commonStrings);
  const replyDraft = useRow(replyDraftTable, requestId);
  const loading = useAsyncAction(async () => {
    const record = await api.callRoute(requestRoutes.getRequest, { requestId });
    await store.write([putRow(requestHistoryTable, requestId, record)]);
  });
  const loadRequest = useEffectEvent(() => loading.run());
  useEffect(() => loadRequest(), []);

  return (
    <Screen title={strings.request} onBack={onBack}>
      {loading.errorMessage ? (
        <EmptyState icon={FileX} title={loading.errorMessage} description={strings.missingHelp}>
          <Button label={common.retry} variant="secondary" onPress={loading.run} />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
      {replyDraft && (
        <Section>
          <Detail label={strings.unsentText} value={replyDraft.text} />
        </Section>
      )}
    </Screen>
  );
}
