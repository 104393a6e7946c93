import { assertWithinAttachmentLimits, isAttachmentOfPatient } from '@tele/contract/attachments';
import type { Patient } from '@tele/contract/patients';
import { xor } from 'es-toolkit/array';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useDateFormats } from '../../i18n/dates';
import { useStrings } from '../../i18n/language';
import type { SlotProps } from '../../runtime/feature';
import { useSession } from '../../sync/hooks';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../attachments/gallery/PhotoTile';
import type { KnownAttachment } from '../attachments/known-attachments';
import { buildSelection } from '../attachments/selections';
import { useRequestAttachments } from '../attachments/use-attachments';
import { PatientBand } from '../patients/PatientBand';
import { roundStrings } from './strings';
import { useRoundItems } from './use-round-items';

export function RoundImagesSource({
  requestId,
  runWithPatient,
}: SlotProps['attachmentSource']): ReactElement {
  const strings = useStrings(roundStrings);
  const [patient, setPatient] = useState<Patient>();
  return (
    <>
      <Button
        label={strings.roundImages}
        icon={BedDouble}
        variant="tile"
        onPress={() => runWithPatient(setPatient)}
      />
      {patient && (
        <RoundImagesDialog
          requestId={requestId}
          patient={patient}
          onDismiss={() => setPatient(undefined)}
        />
      )}
    </>
  );
}

interface DialogProps {
  requestId: string;
  patient: Patient;
  onDismiss: () => void;
}

/** Offers only the photos of `patient`, all of them checked at first. */
function RoundImagesDialog({ requestId, patient, onDismiss }: DialogProps): ReactElement {
  const { store } = useSession();
  const strings = useStrings(roundStrings);
  const existingAttachments = useRequestAttachments(requestId);
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const roundPhotos = useRoundItems().flatMap(({ attachments, note }) =>
    attachments.map((attachment) => ({ ...attachment, note })),
  );
  const photos = roundPhotos.filter((photo) => isAttachmentOfPatient(photo, patient));
  const checkedPhotos = photos.filter(({ id }) => !uncheckedIds.includes(id));

  async function attachPhotos(): Promise<void> {
    assertWithinAttachmentLimits([...existingAttachments, ...checkedPhotos]);
    await store.write(checkedPhotos.map((photo) => buildSelection(requestId, photo)));
  }

  return (
    <ConfirmDialog
      title={strings.roundImages}
      confirmLabel={strings.attachCount(checkedPhotos.length)}
      isConfirmDisabled={checkedPhotos.length === 0}
      onConfirm={attachPhotos}
      onDismiss={onDismiss}
    >
      <PatientBand patient={patient} />
      {photos.length === 0 && <Text>{strings.noImages}</Text>}
      {photos.map((photo) => (
        <PhotoCheckbox
          key={photo.id}
          photo={photo}
          isChecked={checkedPhotos.includes(photo)}
          onToggle={() => setUncheckedIds(xor(uncheckedIds, [photo.id]))}
        />
      ))}
      {photos.length < roundPhotos.length && (
        <Text variant="caption" color="muted">
          {strings.otherPatients}
        </Text>
      )}
    </ConfirmDialog>
  );
}

interface CheckboxProps {
  photo: KnownAttachment & { note: string };
  isChecked: boolean;
  onToggle: () => void;
}

function PhotoCheckbox({ photo, isChecked, onToggle }: CheckboxProps): ReactElement {
  const { formatDateTime } = useDateFormats();
  return (
    <Pressable role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <Row gap="md">
        <Icon icon={isChecked ? SquareCheck : Square} color="accent" size="lg" />
        {photo.kind === 'photo' && <Thumbnail photo={photo} />}
        <Column gap="xxs" isFlexible>
          <Text variant="label">{photo.fileName ?? formatDateTime(photo.capturedAt)}</Text>
          <Text variant="caption" color="muted" numberOfLines={3}>
            {photo.note}
          </Text>
        </Column>
      </Row>
    </Pressable>
  );
}
