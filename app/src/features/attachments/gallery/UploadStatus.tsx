import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import type { OutboxEntry } from '../../../sync/outbox/entry';
import { useUploadProgress } from '../../../sync/uploads/use-upload-progress';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { getUploadState, type KnownAttachment } from '../known-attachments';
import { attachmentStrings } from '../strings';

const STATE_STYLES = {
  local: { icon: Clock, color: 'warning' },
  uploading: { icon: CloudUpload, color: 'accent' },
  uploaded: { icon: CircleCheck, color: 'success' },
  failed: { icon: CircleAlert, color: 'danger' },
} as const;

export function UploadStatus({ attachment }: { attachment: KnownAttachment }): ReactElement {
  const { states } = useStrings(attachmentStrings);
  const state = getUploadState(attachment);
  const { icon, color } = STATE_STYLES[state];
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Icon icon={icon} color={color} size="sm" />
        <Text variant="caption" color={color}>
          {states[state]}
        </Text>
      </Row>
      {state === 'uploading' && attachment.uploadEntry && (
        <UploadProgress entry={attachment.uploadEntry} />
      )}
    </Column>
  );
}

export function UploadProgress({ entry }: { entry: OutboxEntry }): ReactNode {
  const { uploadProgress } = useStrings(attachmentStrings);
  const fraction = useUploadProgress(entry);
  if (fraction === undefined || entry.state !== 'sending') return null;
  return <ProgressBar label={uploadProgress} fraction={fraction} />;
}
