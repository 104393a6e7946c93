import { attachmentRoutes } from '@tele/contract/attachments';
import { MEGABYTE } from '@tele/contract/media';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useDevice } from '../../../device/context';
import { useStrings } from '../../../i18n/language';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import type { KnownAttachment } from '../known-attachments';
import { attachmentStrings } from '../strings';
import { UploadStatus } from './UploadStatus';

const MIN_DISPLAYED_MEGABYTES = 0.1;

export function FileRow({
  file,
  onRemove,
}: {
  file: KnownAttachment;
  onRemove?: () => void;
}): ReactElement {
  const { api } = useSession();
  const { fileSharing, network } = useDevice();
  const strings = useStrings(attachmentStrings);
  const opening = useAsyncAction(async () => {
    const input = { attachmentId: file.id, rendition: 'content' } as const;
    const { url } = await api.callRoute(attachmentRoutes.signAttachmentUrl, input);
    await fileSharing.openFile(network.serverUrl + url);
  });
  const name = file.fileName ?? 'PDF';
  const storedBytes = file.record?.sizeBytes ?? 0;

  return (
    <>
      <Row>
        <Icon icon={FileText} color="accent" size="lg" />
        <Column gap="xxs" isFlexible>
          <Text variant="strong">{name}</Text>
          {storedBytes > 0 && (
            <Text variant="caption" color="muted">
              {strings.megabytes(Math.max(storedBytes / MEGABYTE, MIN_DISPLAYED_MEGABYTES))}
            </Text>
          )}
          <UploadStatus attachment={file} />
        </Column>
        {storedBytes > 0 && (
          <Button
            label={strings.open}
            variant="secondary"
            isPending={opening.isPending}
            onPress={opening.run}
          />
        )}
        {onRemove && <IconButton label={strings.removeNamed(name)} icon={X} onPress={onRemove} />}
      </Row>
      <Banner tone="danger" message={opening.errorMessage} />
    </>
  );
}
