import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useErrorCodeFormatter } from '../../../runtime/labels';
import { useAppNavigation } from '../../../runtime/navigation';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/Dialog';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useExpertGroups } from '../../directory/expert-groups';
import { PatientBand } from '../../patients/PatientBand';
import { AlertScreen } from '../AlertScreen';
import { PhoneButton } from '../PhoneButton';
import { undeliveredStrings } from './strings';
import type { UndeliveredAlert } from './undelivered-alerts';
import { withdrawAlert } from './withdraw-alert';

export function UndeliveredAlertScreen({
  alert,
  onDismiss,
}: {
  alert: UndeliveredAlert;
  onDismiss: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(undeliveredStrings);
  const formatErrorCode = useErrorCodeFormatter();
  const { requestId, patient, rejection } = alert;
  const groups = useExpertGroups();
  const group = groups.find(({ id }) => id === alert.targetGroupId);
  const backupGroup = groups.find(({ id }) => id === group?.backupGroupId);

  function openDraft(): void {
    navigation.navigate('NewRequest', { draftId: requestId });
    onDismiss();
  }
  const actions = rejection ? (
    <Button label={strings.correct} onPress={openDraft} />
  ) : (
    <>
      <Button label={strings.keepTrying} variant="secondary" onPress={onDismiss} />
      <WithdrawButton requestId={requestId} />
    </>
  );

  return (
    <AlertScreen
      icon={TriangleAlert}
      title={strings.title}
      subtitle={strings.callNow}
      actions={actions}
    >
      {patient && <PatientBand patient={patient} />}
      <Section>
        <PhoneButton contact={group} variant="danger" />
        <PhoneButton contact={backupGroup} />
        {!group?.phone && <Banner tone="warning" message={strings.noPhoneNumber} />}
        <Text>
          {rejection ? formatErrorCode(rejection.code, rejection.details) : strings.stillRetrying}
        </Text>
      </Section>
    </AlertScreen>
  );
}

export function WithdrawButton({ requestId }: { requestId: string }): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const strings = useStrings(undeliveredStrings);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmWithdrawal(): Promise<void> {
    await withdrawAlert(session, requestId);
    navigation.navigate('Tabs', { screen: 'Requests', params: { mailbox: 'sent' } }, { pop: true });
  }
  return (
    <>
      <Button
        label={strings.handledByPhone}
        variant="plain"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={strings.withdrawTitle}
          confirmLabel={strings.withdraw}
          isDestructive
          onConfirm={confirmWithdrawal}
          onDismiss={() => setIsConfirming(false)}
        >
          <Text>{strings.withdrawHelp}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
