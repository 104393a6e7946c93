import { attachmentRoutes } from '@tele/contract/attachments';
import { formatPatientInitials } from '@tele/contract/patients';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { filterEntriesByRoute, type OutboxEntry } from '../../sync/outbox/entry';
import { Text } from '../../ui/Text';
import { UploadProgress } from './gallery/UploadStatus';
import { attachmentStrings } from './strings';

/** Names a photo or a file, and shows the progress of any entry that has an upload. */
export function AttachmentOutboxContent({ entry }: { entry: OutboxEntry }): ReactElement {
  const strings = useStrings(attachmentStrings);
  const [upload] = filterEntriesByRoute([entry], attachmentRoutes.addAttachment);
  if (!upload) return <UploadProgress entry={entry} />;

  const { sourcePatient, photoView, fileName } = upload.input.attachment;
  const name = photoView ? strings.views[photoView] : (fileName ?? strings.photo);
  return (
    <>
      <Text variant="strong">{`${formatPatientInitials(sourcePatient)} · ${name}`}</Text>
      <UploadProgress entry={entry} />
    </>
  );
}
