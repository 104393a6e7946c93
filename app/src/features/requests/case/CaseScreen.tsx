import UserPen from 'lucide-react-native/icons/user-pen';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { Slot } from '../../../runtime/Slot';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { OfflineBanner } from '../../outbox/SyncBanners';
import { PatientBand } from '../../patients/PatientBand';
import { patientStrings } from '../../patients/strings';
import { requestStrings } from '../strings';
import { CaseFooter } from './CaseFooter';
import { CaseMenu } from './CaseMenu';
import { CaseNotices } from './CaseNotices';
import { CaseOverview, CaseRouting } from './CaseOverview';
import { MissingCase } from './MissingCase';
import { Replies } from './Replies';
import { Timeline } from './Timeline';
import { useCase, type CaseData } from './use-case';
import { useReportOpening } from './use-report-opening';

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>): ReactElement {
  const navigation = useAppNavigation();
  const { requestId } = route.params;
  return <CaseScreen key={requestId} requestId={requestId} onBack={() => navigation.goBack()} />;
}

export function CaseScreen({
  requestId,
  onBack,
}: {
  requestId: string;
  onBack?: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const { types } = useStrings(requestStrings);
  const { correctIdentity } = useStrings(patientStrings);
  const caseData = useCase(requestId);
  if (!caseData) return <MissingCase requestId={requestId} onBack={onBack} />;

  const { request, record, role } = caseData;
  const correctionButton = record && role === 'requester' && (
    <IconButton
      label={correctIdentity}
      icon={UserPen}
      onPress={() => navigation.navigate('CorrectPatient', { patientId: request.patient.id })}
    />
  );
  return (
    <Screen
      title={types[request.type]}
      onBack={onBack}
      headerActions={
        <>
          <Slot name="caseHeaderAction" props={caseData} />
          {record && <CaseMenu record={record} role={role} />}
        </>
      }
      pinned={
        <>
          <PatientBand patient={request.patient} action={correctionButton} />
          {onBack && <OfflineBanner />}
          <Slot name="caseBanner" props={caseData} />
          <CaseNotices {...caseData} />
        </>
      }
      footer={<CaseFooter {...caseData} />}
    >
      <Slot name="caseTopSection" props={caseData} />
      <CaseOverview {...caseData} />
      <Slot name="caseSection" props={caseData} />
      <Replies {...caseData} />
      <DeferredSections {...caseData} />
    </Screen>
  );
}

/** These are rarely in view at first, so they and the report of the opening follow the first frame. */
function DeferredSections(caseData: CaseData): ReactNode {
  const { record } = caseData;
  const hasPainted = useDeferredValue(true, false);
  useReportOpening(hasPainted ? record : undefined);
  if (!hasPainted) return null;
  return (
    <>
      <CaseRouting {...caseData} />
      {record && <Timeline events={record.timeline} />}
    </>
  );
}
