import type { ArchiveStudy } from '@tele/contract/archive';
import { formatPatientName, patientIdentitySchema, type Patient } from '@tele/contract/patients';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { useRow, useSession } from '../../../sync/hooks';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/Dialog';
import { Text } from '../../../ui/Text';
import { IdentityComparison } from '../../attachments/IdentityComparison';
import { attachmentStrings } from '../../attachments/strings';
import { draftTable } from '../../requests/tables';
import { archiveStrings } from '../strings';
import { adoptIdentity } from './adopt-identity';

interface Props {
  requestId: string;
  patient: Patient;
  study: ArchiveStudy;
}

/** Shown in place of the series. Only a change of the patient's identity makes them available. */
export function StudyMismatch({ requestId, patient, study }: Props): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const strings = { ...useStrings(attachmentStrings), ...useStrings(archiveStrings) };
  const isDraft = useRow(draftTable, requestId) !== undefined;
  const [isConfirming, setIsConfirming] = useState(false);
  const identity = patientIdentitySchema.safeParse(study.identity).data;
  const comparison = (
    <IdentityComparison patient={patient} source={study.identity} sourceLabel={strings.inArchive} />
  );

  function openPatientForm(): void {
    if (isDraft) navigation.goBack();
    else navigation.navigate('CorrectPatient', { patientId: patient.id });
  }

  if (!patient.isProvisional || !identity) {
    return (
      <>
        {comparison}
        <Text color="muted">{strings.mismatchHelp}</Text>
        <Button label={strings.correctPatient} variant="secondary" onPress={openPatientForm} />
      </>
    );
  }
  return (
    <>
      {comparison}
      <Text color="muted">{strings.adoptHelp}</Text>
      <Button
        label={strings.adoptIdentity}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={strings.adoptTitle(formatPatientName(identity))}
          confirmLabel={strings.confirmAdoption}
          onConfirm={() => adoptIdentity(session, requestId, { patientId: patient.id, identity })}
          onDismiss={() => setIsConfirming(false)}
        >
          {comparison}
        </ConfirmDialog>
      )}
    </>
  );
}
