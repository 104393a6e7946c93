import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { useErrorFormatter } from '../../../runtime/labels';
import { Button } from '../../../ui/Button';
import { EmptyState, LoadingState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Layout';
import { shortcuts } from '../../../ui/shortcuts';
import { Text } from '../../../ui/Text';
import { getUploadState, type KnownAttachment } from '../known-attachments';
import { attachmentStrings } from '../strings';
import { usePhotoUri } from '../use-photo-uri';
import { photoViewerStrings } from './strings';
import { ZoomableImage } from './ZoomableImage';

interface Props {
  photos: KnownAttachment[];
  initialIndex: number;
}

/** One photo of `photos`, with its own zoom and its own way through the others. */
export function PhotoPane({ photos, initialIndex }: Props): ReactNode {
  const strings = { ...useStrings(attachmentStrings), ...useStrings(photoViewerStrings) };
  const { formatDateTime } = useDateFormats();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  if (!photo) return null;

  const name = photo.photoView ? strings.views[photo.photoView] : strings.photo;
  const label = `${name} · ${index + 1} / ${photos.length}`;
  return (
    <Column gap="xs" isFlexible>
      <FullPhoto key={photo.id} photo={photo} label={label} />
      <Row>
        <IconButton
          label={strings.previous}
          icon={ChevronLeft}
          shortcut={shortcuts.previousPhoto}
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Column gap="xxs" isFlexible>
          <Text variant="label" isCentered>
            {label}
          </Text>
          <Text variant="caption" color="muted" isCentered>
            {formatDateTime(photo.capturedAt)}
          </Text>
        </Column>
        <IconButton
          label={strings.next}
          icon={ChevronRight}
          shortcut={shortcuts.nextPhoto}
          isDisabled={index === photos.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
    </Column>
  );
}

function FullPhoto({ photo, label }: { photo: KnownAttachment; label: string }): ReactElement {
  const strings = { ...useStrings(commonStrings), ...useStrings(photoViewerStrings) };
  const formatError = useErrorFormatter();
  const { uri, error, retry } = usePhotoUri(photo, 'content');
  if (uri) return <ZoomableImage uri={uri} label={label} />;
  if (error !== undefined) {
    return (
      <EmptyState icon={ImageOff} title={formatError(error)}>
        <Button label={strings.retry} variant="secondary" onPress={retry} />
      </EmptyState>
    );
  }
  const isAvailable = photo.uploadEntry || getUploadState(photo) === 'uploaded';
  return isAvailable ? (
    <LoadingState />
  ) : (
    <EmptyState icon={ImageOff} title={strings.notUploaded} />
  );
}
