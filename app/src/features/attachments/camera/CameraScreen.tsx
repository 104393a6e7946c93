import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import type { ScreenProps } from '../../../runtime/navigation';
import { useRow } from '../../../sync/hooks';
import { draftTable } from '../../requests/tables';
import { filterByKind } from '../known-attachments';
import { attachmentStrings } from '../strings';
import { UnavailableScreen } from '../UnavailableScreen';
import { useAttachmentPatient } from '../use-attachment-patient';
import { useRequestAttachments } from '../use-attachments';
import { listMissingViews } from './photo-views';
import { PhotoCapture } from './PhotoCapture';

/** Takes photos for a draft, or for the Add info that is being written. */
export function CameraScreen({ route }: ScreenProps<'Camera'>): ReactElement {
  const { requestId } = route.params;
  const strings = useStrings(attachmentStrings);
  const draft = useRow(draftTable, requestId);
  const photos = filterByKind(useRequestAttachments(requestId), 'photo');
  const patient = useAttachmentPatient(requestId);
  if (!patient) return <UnavailableScreen title={strings.camera} />;
  return (
    <PhotoCapture
      key={requestId}
      patient={patient}
      destination={{ requestId }}
      photoCount={photos.length}
      missingViews={draft && listMissingViews(draft.type, photos)}
    />
  );
}
