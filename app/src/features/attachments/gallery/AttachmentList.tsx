import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/language';
import { Slot } from '../../../runtime/Slot';
import { useSession } from '../../../sync/hooks';
import { ConfirmDialog } from '../../../ui/Dialog';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { DeliveryStatus } from '../../outbox/DeliveryStatus';
import { filterByKind, getUploadState, type KnownAttachment } from '../known-attachments';
import { deselectAttachments, discardAttachments } from '../remove-attachments';
import { attachmentStrings } from '../strings';
import { FileRow } from './FileRow';
import { PhotoTile } from './PhotoTile';

/** An attachment can be removed until the user sends it. */
export function AttachmentList({ attachments }: { attachments: KnownAttachment[] }): ReactElement {
  const strings = useStrings(attachmentStrings);
  const [attachmentToRemove, setAttachmentToRemove] = useState<KnownAttachment>();
  const failedEntry = attachments.find(
    (attachment) => attachment.uploadEntry && getUploadState(attachment) === 'failed',
  )?.uploadEntry;

  function createRemoveHandler(attachment: KnownAttachment): (() => void) | undefined {
    const isRemovable = attachment.isSelected || attachment.requestId === null;
    return isRemovable ? () => setAttachmentToRemove(attachment) : undefined;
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
      {failedEntry && <DeliveryStatus entry={failedEntry} />}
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
