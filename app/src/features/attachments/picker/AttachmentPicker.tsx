import { assertWithinAttachmentLimits, type AttachmentKind } from '@tele/contract/attachments';
import type { Patient } from '@tele/contract/patients';
import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../../device/context';
import type { PickedFile } from '../../../device/file-picker';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { Slot } from '../../../runtime/Slot';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/Dialog';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { PatientBand } from '../../patients/PatientBand';
import { saveAttachment } from '../save-attachment';
import { attachmentStrings } from '../strings';
import { useRequestAttachments } from '../use-attachments';
import { readPickedFile } from './read-picked-file';

interface Props {
  requestId: string;
  /** Undefined while a draft's identity is incomplete. */
  patient: Patient | undefined;
  /** Saves the form, since the screens that the picker opens read it from the store. */
  saveForm?: () => Promise<void>;
}

export function AttachmentPicker({ requestId, patient, saveForm }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { filePicker } = useDevice();
  const strings = useStrings(attachmentStrings);
  const [wasPressed, setWasPressed] = useState(false);
  const [files, setFiles] = useState<PickedFile[]>([]);
  const opening = useAsyncAction(async (openSource: (patient: Patient) => unknown) => {
    setWasPressed(true);
    if (!patient) return;
    await saveForm?.();
    await openSource(patient);
  });

  async function pickFiles(): Promise<void> {
    setFiles(await filePicker.pickFiles({ types: ['pdf', 'jpeg'], isMultiple: true }));
  }

  return (
    <>
      <Row canWrap>
        <Button
          label={strings.camera}
          icon={Camera}
          variant="tile"
          onPress={() => opening.run(() => navigation.navigate('Camera', { requestId }))}
        />
        <Slot name="attachmentSource" props={{ requestId, runWithPatient: opening.run }} />
        <Button
          label={strings.file}
          icon={Paperclip}
          variant="tile"
          onPress={() => opening.run(pickFiles)}
        />
      </Row>
      {wasPressed && !patient && <Banner tone="warning" message={strings.completePatient} />}
      <Banner tone="danger" message={opening.errorMessage} />
      {patient && files.length > 0 && (
        <ConfirmFilesDialog {...{ requestId, patient, files }} onChange={setFiles} />
      )}
    </>
  );
}

interface ConfirmFilesProps {
  requestId: string;
  patient: Patient;
  files: PickedFile[];
  /** Receives the files that are still to be attached. */
  onChange: (files: PickedFile[]) => void;
}

function ConfirmFilesDialog({
  requestId,
  patient,
  files,
  onChange,
}: ConfirmFilesProps): ReactElement {
  const session = useSession();
  const strings = useStrings(attachmentStrings);
  const existingAttachments = useRequestAttachments(requestId);

  async function attachFiles(): Promise<void> {
    const descriptors: { kind: AttachmentKind }[] = [...existingAttachments];
    for (const [index, file] of files.entries()) {
      const attachment = await readPickedFile(file, patient, session.feed.getServerTime());
      descriptors.push(attachment.descriptor);
      assertWithinAttachmentLimits(descriptors);
      await saveAttachment(session, attachment, { requestId });
      onChange(files.slice(index + 1));
    }
  }

  return (
    <ConfirmDialog
      title={strings.confirmFilesTitle}
      confirmLabel={strings.attach}
      onConfirm={attachFiles}
      onDismiss={() => onChange([])}
    >
      <PatientBand patient={patient} />
      {files.map(({ name }, index) => (
        <Text key={index}>{name}</Text>
      ))}
    </ConfirmDialog>
  );
}
