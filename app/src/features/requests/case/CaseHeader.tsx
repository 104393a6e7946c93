import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { Slot } from '../../../runtime/Slot';
import { IconButton } from '../../../ui/IconButton';
import { PatientBand } from '../../patients/PatientBand';
import { patientStrings } from '../../patients/strings';
import { requestStrings } from '../strings';
import { CaseMenu } from './CaseMenu';
import { CaseNotices } from './CaseNotices';
import type { CaseData } from './use-case';

export function CaseTitle({ request }: CaseData): string {
  return useStrings(requestStrings).types[request.type];
}

export function CaseHeaderActions(caseData: CaseData): ReactElement {
  const { record, role } = caseData;
  return (
    <>
      <Slot name="caseHeaderAction" props={caseData} />
      {record && <CaseMenu record={record} role={role} />}
    </>
  );
}

export function CasePatient({ request, record, role }: CaseData): ReactElement {
  const correctionButton = record && role === 'requester' && (
    <CorrectionButton patientId={request.patient.id} />
  );
  return <PatientBand patient={request.patient} action={correctionButton} />;
}

function CorrectionButton({ patientId }: { patientId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { correctIdentity } = useStrings(patientStrings);
  return (
    <IconButton
      label={correctIdentity}
      icon={UserPen}
      onPress={() => navigation.navigate('CorrectPatient', { patientId })}
    />
  );
}

export function CaseBanners(caseData: CaseData): ReactElement {
  return (
    <>
      <Slot name="caseBanner" props={caseData} />
      <CaseNotices {...caseData} />
    </>
  );
}
