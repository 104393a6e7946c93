import { requestRoutes } from '@tele/contract/requests';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useIsPreloaded } from '../../../runtime/visibility';
import { useRow, useSession } from '../../../sync/hooks';
import { putRow } from '../../../sync/tables';
import { Button } from '../../../ui/Button';
import { EmptyState, LoadingState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { draftTable, requestHistoryTable } from '../tables';
import { OrphanedReplyBanner, RefusedDraftBanner } from '../UnsentDraftBanners';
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
  const draft = useRow(draftTable, requestId);
  const loading = useAsyncAction(async () => {
    const record = await api.callRoute(requestRoutes.getRequest, { requestId });
    await store.write([putRow(requestHistoryTable, requestId, record)]);
  });
  const loadRequest = useEffectEvent(() => loading.run());
  const isPreloaded = useIsPreloaded();
  useEffect(() => {
    if (!isPreloaded) loadRequest();
  }, [isPreloaded]);

  if (draft?.rejection) {
    return (
      <Screen title={strings.request} onBack={onBack}>
        <RefusedDraftBanner draft={draft} />
      </Screen>
    );
  }
  return (
    <Screen
      title={strings.request}
      onBack={onBack}
      pinned={<OrphanedReplyBanner requestId={requestId} />}
    >
      {loading.errorMessage ? (
        <EmptyState icon={FileX} title={loading.errorMessage} description={strings.missingHelp}>
          <Button label={common.retry} variant="secondary" onPress={loading.run} />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
