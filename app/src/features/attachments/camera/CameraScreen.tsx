import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import type { ScreenProps } from '../../../runtime/navigation';
import { useRow, useSession } from '../../../sync/hooks';
import { parsePatientForm } from '../../patients/patient-form';
import { replyDraftTable } from '../../requests/case/reply-drafts';
import { useCase } from '../../requests/case/use-case';
import { draftTable } from '../../requests/tables';
import { filterByKind } from '../known-attachments';
import { attachmentStrings } from '../strings';
import { UnavailableScreen } from '../UnavailableScreen';
import { useRequestAttachments } from '../use-attachments';
import { listMissingViews } from './photo-views';
import { PhotoCapture } from './PhotoCapture';

/** Takes photos for a draft, or for the Add info that is being written. */
export function CameraScreen({ route }: ScreenProps<'Camera'>): ReactElement {
  const { requestId } = route.params;
  const { feed } = useSession();
  const strings = useStrings(attachmentStrings);
  const draft = useRow(draftTable, requestId);
  const isAddingInfo = useRow(replyDraftTable, requestId)?.kind === 'info';
  const request = useCase(requestId)?.request;
  const photos = filterByKind(useRequestAttachments(requestId), 'photo');

  const draftPatient = draft && parsePatientForm(draft.patient, feed.getServerTime()).value;
  const patient = draftPatient ?? (isAddingInfo ? request?.patient : undefined);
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
