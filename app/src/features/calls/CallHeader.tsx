import { SECOND_MS } from '@tele/contract/common';
import { formatPatientName } from '@tele/contract/patients';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimerDuration } from '../../i18n/duration';
import { useStrings } from '../../i18n/language';
import { useRow, useServerTime } from '../../sync/hooks';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { PatientBand } from '../patients/PatientBand';
import { requestTable } from '../requests/tables';
import { useRequestNavigation } from '../requests/use-request-navigation';
import { callStrings } from './strings';
import { useCallSnapshot, type LocalCall } from './use-call';

interface Props {
  call: LocalCall;
  isCompact: boolean;
  onShrink: () => void;
}

/** The compact header names the patient, since another patient's case can be open beneath it. */
export function CallHeader({ call, isCompact, onShrink }: Props): ReactElement {
  const strings = useStrings(callStrings);
  const { showRequest } = useRequestNavigation();
  const request = useRow(requestTable, call.intent.subject.id);
  const { peerNames, ending } = useCallSnapshot(call).context;
  const title = peerNames.join(', ') || call.intent.title;

  function showCase(): void {
    onShrink();
    showRequest(call.intent.subject.id);
  }

  if (isCompact) {
    return (
      <View style={styles.compact}>
        <Text variant="label" numberOfLines={1}>
          {request ? formatPatientName(request.patient) : title}
        </Text>
        <CallStatus call={call} />
      </View>
    );
  }
  return (
    <>
      <Row style={styles.header}>
        <Column gap="xxs" isFlexible>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <CallStatus call={call} />
        </Column>
        {!ending && <IconButton label={strings.shrink} icon={Minimize2} onPress={onShrink} />}
      </Row>
      {request && (
        <PatientBand
          patient={request.patient}
          action={!ending && <Button label={strings.showCase} variant="plain" onPress={showCase} />}
        />
      )}
    </>
  );
}

function CallStatus({ call }: { call: LocalCall }): ReactElement {
  const { statuses } = useStrings(callStrings);
  const snapshot = useCallSnapshot(call);
  const now = useServerTime(SECOND_MS);
  const { answeredAt, ending } = snapshot.context;

  function formatStatus(): string {
    if (ending) return statuses.ended;
    if (snapshot.matches('reconnecting')) return statuses.reconnecting;
    if (!snapshot.matches('connected')) return statuses.connecting;
    return answeredAt
      ? formatTimerDuration(now.getTime() - Date.parse(answeredAt))
      : statuses.ringing;
  }

  return (
    <Text
      role="timer"
      variant="caption"
      color={snapshot.matches('reconnecting') ? 'warning' : 'muted'}
    >
      {formatStatus()}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, padding: spacing.sm, paddingLeft: spacing.lg },
  compact: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
