import { formatPatientName } from '@tele/contract/patients';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Layout';
import { LeaveGuard } from '../../../ui/LeaveGuard';
import { Text } from '../../../ui/Text';
import { saveAttachment, type AttachmentDestination } from '../save-attachment';
import { cameraStrings } from './strings';
import type { TakenPhoto } from './take-photo';

interface Props {
  photo: TakenPhoto;
  destination: AttachmentDestination;
  onClose: () => void;
}

/** The review closes only once the photo is on disk, so a full disk loses nothing silently. */
export function ReviewActions({ photo, destination, onClose }: Props): ReactElement {
  const session = useSession();
  const strings = useStrings(cameraStrings);
  const saving = useAsyncAction(async () => {
    await saveAttachment(session, photo, destination);
    onClose();
  });
  return (
    <>
      {saving.error !== undefined && <Banner tone="danger" message={strings.notSaved} />}
      <Text variant="strong" isCentered>
        {strings.confirmQuestion(formatPatientName(photo.descriptor.sourcePatient))}
      </Text>
      <Row canWrap>
        <Button
          label={strings.retake}
          variant="secondary"
          isFlexible
          isDisabled={saving.isPending}
          onPress={onClose}
        />
        <Button
          label={strings.confirm}
          isFlexible
          isPending={saving.isPending}
          onPress={saving.run}
        />
      </Row>
      <LeaveGuard question={strings.leaveTitle} />
    </>
  );
}
