import UserPen from 'lucide-react-native/icons/user-pen';
import {
  memo,
  startTransition,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { Slot } from '../../../runtime/Slot';
import { useIsPreloaded } from '../../../runtime/visibility';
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

/** Memoised and without `useAppNavigation`, so that a preloaded case is not rendered twice. */
export const CaseScreen = memo(function CaseScreen({
  requestId,
  onBack,
}: {
  requestId: string;
  onBack?: () => void;
}): ReactElement {
  const { types } = useStrings(requestStrings);
  const caseData = useCase(requestId);
  if (!caseData) return <MissingCase requestId={requestId} onBack={onBack} />;

  const { request, record, role } = caseData;
  const correctionButton = record && role === 'requester' && (
    <CorrectionButton patientId={request.patient.id} />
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
});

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

/** These are rarely in view at first, so they and the report of the opening follow the first frame. */
function DeferredSections(caseData: CaseData): ReactNode {
  const { record } = caseData;
  const isPreloaded = useIsPreloaded();
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    if (!isPreloaded) startTransition(() => setHasPainted(true));
  }, [isPreloaded]);
  useReportOpening(hasPainted ? record : undefined);
  if (!hasPainted) return null;
  return (
    <>
      <CaseRouting {...caseData} />
      {record && <Timeline events={record.timeline} />}
    </>
  );
}
