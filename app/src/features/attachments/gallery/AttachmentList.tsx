import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/language';
import { Slot } from '../../../runtime/Slot';
import { useSession } from '../../../sync/hooks';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/Dialog';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { DeliveryStatus } from '../../outbox/DeliveryStatus';
import { filterByKind, getUploadState, type KnownAttachment } from '../known-attachments';
import { deselectAttachments, discardAttachments } from '../remove-attachments';
import { attachmentStrings } from '../strings';
import { FileRow } from './FileRow';
import { PhotoTile } from './PhotoTile';
import { ReplaceAttachmentButton } from './ReplaceAttachmentButton';

interface Props {
  attachments: KnownAttachment[];
  /** The request has ended, so nothing can be added to it. */
  isReadOnly?: boolean;
}

/** An attachment can be removed until the user sends it. */
export function AttachmentList({ attachments, isReadOnly }: Props): ReactElement {
  const strings = useStrings(attachmentStrings);
  const [attachmentToRemove, setAttachmentToRemove] = useState<KnownAttachment>();
  const failedAttachment = attachments.find(
    (attachment) => attachment.uploadEntry && getUploadState(attachment) === 'failed',
  );

  function createRemoveHandler(attachment: KnownAttachment): (() => void) | undefined {
    const isRemovable = attachment.isSelected || attachment.requestId === null;
    return isRemovable ? () => setAttachmentToRemove(attachment) : undefined;
  }

  function renderRefusalAction(attachment: KnownAttachment): ReactNode {
    const { requestId, uploadEntry } = attachment;
    if (uploadEntry?.state !== 'rejected' || isReadOnly) return null;
    const onRemove = createRemoveHandler(attachment);
    if (onRemove) return <Button label={strings.remove} variant="plain" onPress={onRemove} />;
    return (
      requestId !== null && (
        <ReplaceAttachmentButton
          key={uploadEntry.id}
          requestId={requestId}
          uploadEntryId={uploadEntry.id}
        />
      )
    );
  }

  const photos = filterByKind(attachments, 'photo');
  return (
    <>
      {filterByKind(attachments, 'archiveSeries').map(
        (attachment) =>
          attachment.requestId !== null && (
            <Slot
              key={attachment.id}
              name="seriesRow"
              props={{
                attachment,
                requestId: attachment.requestId,
                onRemove: createRemoveHandler(attachment),
              }}
            />
          ),
      )}
      {photos.length > 0 && (
        <Row canWrap style={styles.grid}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              name={
                photo.photoView ? strings.views[photo.photoView] : strings.numberedPhoto(index + 1)
              }
              onRemove={createRemoveHandler(photo)}
            />
          ))}
        </Row>
      )}
      {filterByKind(attachments, 'file').map((file) => (
        <FileRow key={file.id} file={file} onRemove={createRemoveHandler(file)} />
      ))}
      {failedAttachment?.uploadEntry && (
        <DeliveryStatus entry={failedAttachment.uploadEntry}>
          {renderRefusalAction(failedAttachment)}
        </DeliveryStatus>
      )}
      {attachmentToRemove && (
        <RemovalDialog
          attachment={attachmentToRemove}
          onDismiss={() => setAttachmentToRemove(undefined)}
        />
      )}
    </>
  );
}

function RemovalDialog({
  attachment,
  onDismiss,
}: {
  attachment: KnownAttachment;
  onDismiss: () => void;
}): ReactElement {
  const session = useSession();
  const strings = useStrings(attachmentStrings);
  const { id, kind, isSelected, roundItemId } = attachment;
  return (
    <ConfirmDialog
      title={strings.removeTitle}
      confirmLabel={strings.remove}
      isDestructive
      onConfirm={() =>
        isSelected ? deselectAttachments(session, [attachment]) : discardAttachments(session, [id])
      }
      onDismiss={onDismiss}
    >
      {kind === 'photo' && (
        <Text>{isSelected && roundItemId ? strings.returnsToRound : strings.removeWarning}</Text>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({ grid: { alignItems: 'flex-start' } });
