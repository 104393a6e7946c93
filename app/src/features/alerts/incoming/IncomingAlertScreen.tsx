import { requestRoutes, type RequestRecord } from '@tele/contract/requests';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Layout';
import { Detail, Section } from '../../../ui/Section';
import { PatientBand } from '../../patients/PatientBand';
import { getEnqueueOptions } from '../../requests/enqueue-options';
import { requestStrings } from '../../requests/strings';
import { StrokeSummary } from '../../requests/stroke/StrokeSummary';
import { AlertScreen } from '../AlertScreen';
import { LateArrivalBanner, OnsetClock } from '../status/OnsetClock';
import { acknowledgeAlert } from './ringing-alerts';
import { incomingStrings } from './strings';

export function IncomingAlertScreen({
  record,
  otherCount,
}: {
  record: RequestRecord;
  otherCount: number;
}): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const strings = useStrings(incomingStrings);
  const { types, question } = useStrings(requestStrings);
  const { id: requestId, requester, stroke, assignedExpert } = record;

  function openCase(): void {
    // Above the current screen, which keeps what was being typed.
    navigation.navigate('RequestDetail', { requestId });
    acknowledgeAlert(session, requestId);
  }
  const taking = useAsyncAction(async () => {
    const input = { requestId, previousExpertId: null };
    await session.outbox.enqueueCommand(
      requestRoutes.takeRequest,
      input,
      getEnqueueOptions(record),
    );
    openCase();
  });

  return (
    <AlertScreen
      icon={Siren}
      title={stroke ? types.stroke : strings.title}
      subtitle={`${requester.displayName}, ${requester.establishmentName}`}
      actions={
        <>
          <Banner tone="danger" message={taking.errorMessage} />
          {!assignedExpert && <Button label={strings.take} variant="danger" onPress={taking.run} />}
          <Row canWrap>
            <Button
              label={strings.notNow}
              variant="secondary"
              isFlexible
              onPress={() => acknowledgeAlert(session, requestId)}
            />
            <Button
              label={strings.open}
              variant={assignedExpert ? 'danger' : 'secondary'}
              isFlexible
              onPress={openCase}
            />
          </Row>
        </>
      }
    >
      <PatientBand patient={record.patient} />
      {stroke && <OnsetClock stroke={stroke} />}
      <LateArrivalBanner record={record} />
      {assignedExpert && <Banner tone="warning" message={strings.stillUnanswered} />}
      {otherCount > 0 && <Banner tone="warning" message={strings.othersWaiting(otherCount)} />}
      <Section>
        {stroke && <StrokeSummary stroke={stroke} />}
        <Detail label={question} value={record.question} />
      </Section>
    </AlertScreen>
  );
}
