import { formatPatientInitials } from '@tele/contract/patients';
import type { ReactElement, ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useErrorCodeFormatter } from '../../runtime/labels';
import { useAppNavigation } from '../../runtime/navigation';
import { useRow, useRowIds, useRows, useSession } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { OrphanedDraftBanner } from '../outbox/OrphanedDraftBanner';
import { discardReplyDraft, replyDraftTable } from './case/reply-drafts';
import { useCase } from './case/use-case';
import type { RequestDraft } from './draft/request-draft';
import { draftStrings } from './draft/strings';
import { summarizeDraft } from './list/request-summary';
import { draftTable } from './tables';

/** The work that the user may believe sent or lost. A refused stroke alert has its own warnings. */
export function UnsentDraftBanners(): ReactElement {
  const drafts = useRows(draftTable).filter(({ type }) => type !== 'stroke');
  const repliedRequestIds = useRowIds(replyDraftTable);
  return (
    <>
      {drafts.map((draft) => (
        <RefusedDraftBanner key={draft.id} draft={draft} />
      ))}
      {repliedRequestIds.map((requestId) => (
        <OrphanedReplyBanner key={requestId} requestId={requestId} />
      ))}
    </>
  );
}

export function RefusedDraftBanner({ draft }: { draft: RequestDraft }): ReactNode {
  const navigation = useAppNavigation();
  const { notSent } = useStrings(draftStrings);
  const { edit } = useStrings(commonStrings);
  const formatErrorCode = useErrorCodeFormatter();
  const { id: draftId, rejection } = draft;
  if (!rejection) return null;
  const initials = formatPatientInitials(summarizeDraft(draft).patient);
  return (
    <Banner
      tone="danger"
      message={`${initials} · ${notSent} ${formatErrorCode(rejection.code, rejection.details)}`}
      action={{ label: edit, onPress: () => navigation.navigate('NewRequest', { draftId }) }}
    />
  );
}

export function OrphanedReplyBanner({ requestId }: { requestId: string }): ReactNode {
  const session = useSession();
  const text = useRow(replyDraftTable, requestId)?.text;
  if (useCase(requestId) || !text) return null;
  return (
    <OrphanedDraftBanner
      kind="reply"
      text={text}
      onDiscard={() => discardReplyDraft(session, requestId)}
    />
  );
}
