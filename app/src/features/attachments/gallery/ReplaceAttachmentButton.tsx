import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useSession } from '../../../sync/hooks';
import { putRow } from '../../../sync/tables';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/Dialog';
import { Text } from '../../../ui/Text';
import { createEmptyReplyDraft, replyDraftTable } from '../../requests/case/reply-drafts';
import { attachmentStrings } from '../strings';

interface Props {
  requestId: string;
  uploadEntryId: string;
}

/** Drops a refused upload of a sent request, and opens Add info for its replacement. */
export function ReplaceAttachmentButton({ requestId, uploadEntryId }: Props): ReactElement {
  const { store, outbox } = useSession();
  const strings = useStrings(attachmentStrings);
  const [isConfirming, setIsConfirming] = useState(false);

  function startReplacement(): Promise<void> {
    const draft = store.getRow(replyDraftTable, requestId) ?? createEmptyReplyDraft('info');
    return outbox.removeEntry(uploadEntryId, [putRow(replyDraftTable, requestId, draft)]);
  }

  return (
    <>
      <Button label={strings.replace} variant="plain" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={strings.replaceTitle}
          confirmLabel={strings.chooseAnother}
          onConfirm={startReplacement}
          onDismiss={() => setIsConfirming(false)}
        >
          <Text>{strings.replaceHelp}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
