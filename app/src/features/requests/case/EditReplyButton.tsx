import type { ReactElement } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useRow, useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { replyDraftTable, restoreReplyDraft, type QueuedReply } from './reply-drafts';

/** Reopens a refused reply. It is disabled while another is being written, which it would replace. */
export function EditReplyButton({ entry }: { entry: QueuedReply }): ReactElement {
  const session = useSession();
  const { edit } = useStrings(commonStrings);
  const isComposing = useRow(replyDraftTable, entry.input.requestId) !== undefined;
  const restoration = useAsyncAction(() => restoreReplyDraft(session, entry));
  return (
    <>
      <Button label={edit} variant="plain" isDisabled={isComposing} onPress={restoration.run} />
      <Banner tone="danger" message={restoration.errorMessage} />
    </>
  );
}
