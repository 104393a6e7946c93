import { attachmentRoutes } from '@tele/contract/attachments';
import { isFinalStatus } from '@tele/contract/requests';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useIsPreloaded } from '../../runtime/visibility';
import { useSession } from '../../sync/hooks';
import { putRow } from '../../sync/tables';
import { Banner } from '../../ui/Banner';
import { Section } from '../../ui/Section';
import type { CaseData } from '../requests/case/use-case';
import { AttachmentList } from './gallery/AttachmentList';
import { attachmentStrings } from './strings';
import { attachmentHistoryTable } from './tables';
import { useRequestAttachments } from './use-attachments';

export function CaseAttachments({ request, record }: CaseData): ReactNode {
  const { api, store } = useSession();
  const strings = { ...useStrings(commonStrings), ...useStrings(attachmentStrings) };
  const attachments = useRequestAttachments(request.id).filter(({ isSelected }) => !isSelected);

  const history = useAsyncAction(async () => {
    const result = await api.callRoute(attachmentRoutes.listAttachments, { requestId: request.id });
    await store.write(
      result.attachments.map((item) => putRow(attachmentHistoryTable, item.id, item)),
    );
  });
  const loadHistory = useEffectEvent(history.run);
  const isFinished = record !== undefined && isFinalStatus(record.status);
  const isPreloaded = useIsPreloaded();
  useEffect(() => {
    if (isFinished && !isPreloaded) loadHistory();
  }, [isFinished, isPreloaded]);

  if (attachments.length === 0 && history.error === undefined) return null;
  return (
    <Section title={strings.attachments}>
      <AttachmentList attachments={attachments} isReadOnly={isFinished} />
      <Banner
        tone="warning"
        message={history.errorMessage}
        action={{ label: strings.retry, onPress: history.run }}
      />
    </Section>
  );
}
