import type { ActiveCall, CallKind } from '@tele/contract/calls';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/context';
import { useStrings } from '../../i18n/language';
import { useRow } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAffiliationFormatter } from '../directory/use-affiliation-formatter';
import { PatientBand } from '../patients/PatientBand';
import { requestTable } from '../requests/tables';
import { CallButton } from './CallButton';
import { CallWindow } from './CallWindow';
import { callStrings } from './strings';

interface Props {
  call: ActiveCall;
  /** A second call is silent, so that the first stays audible. */
  isInCall: boolean;
  onAccept: (kind: CallKind) => void;
  onDecline: () => void;
}

export function IncomingCallScreen({ call, isInCall, onAccept, onDecline }: Props): ReactElement {
  const { alarm } = useDevice();
  const strings = useStrings(callStrings);
  const formatAffiliation = useAffiliationFormatter();
  const request = useRow(requestTable, call.subject.id);
  const { caller, kind } = call;
  const kindIcon = kind === 'video' ? Video : Phone;
  useEffect(() => (isInCall ? undefined : alarm.startSound('ringtone')), [alarm, isInCall]);

  return (
    <CallWindow label={strings.incoming[kind]}>
      {request && <PatientBand patient={request.patient} />}
      <ScrollView role="alert" aria-live="assertive" contentContainerStyle={styles.caller}>
        <Icon icon={kindIcon} color="muted" size="xl" />
        <Text color="muted">{strings.incoming[kind]}</Text>
        <Text role="heading" variant="display" isCentered>
          {caller.displayName}
        </Text>
        <Text color="muted" isCentered>
          {formatAffiliation(caller)}
        </Text>
      </ScrollView>
      {isInCall && <Banner tone="warning" message={strings.endsCurrentCall} />}
      <View style={styles.actions}>
        <CallButton label={strings.decline} icon={PhoneOff} variant="hangUp" onPress={onDecline} />
        {kind === 'video' && (
          <CallButton label={strings.acceptVoice} icon={Phone} onPress={() => onAccept('voice')} />
        )}
        <CallButton
          label={strings.accept}
          icon={kindIcon}
          variant="accept"
          onPress={() => onAccept(kind)}
        />
      </View>
    </CallWindow>
  );
}

const styles = StyleSheet.create({
  caller: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  actions: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
});
