import type { CaptureFailure } from '@tele/contract/calls';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/Layout';
import { createStylesHook } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';
import { useSettingsAction } from '../../ui/use-settings-action';
import type { CallEnding } from './call-machine';
import { callStrings } from './strings';

interface CallEndingNoticeProps {
  ending: Exclude<CallEnding, 'finished'>;
  onRetry: () => void;
  onClose: () => void;
}

export function CallEndingNotice({
  ending,
  onRetry,
  onClose,
}: CallEndingNoticeProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(callStrings);
  const { retry } = useStrings(commonStrings);
  const settingsAction = useSettingsAction();
  return (
    <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.notice}>
      <Column role="alert" aria-live="assertive" style={styles.explanation}>
        <EmptyState
          icon={ending.startsWith('microphone') ? MicOff : PhoneOff}
          {...strings.endings[ending]}
        >
          {ending === 'microphoneDenied' && settingsAction && (
            <Button variant="plain" {...settingsAction} />
          )}
        </EmptyState>
      </Column>
      <Row style={styles.actions}>
        <Button label={strings.close} variant="secondary" isFlexible onPress={onClose} />
        <Button label={retry} isFlexible onPress={onRetry} />
      </Row>
    </ScrollView>
  );
}

export function CameraFailureBanner({ failure }: { failure: CaptureFailure }): ReactElement {
  const { cameraFailures } = useStrings(callStrings);
  const settingsAction = useSettingsAction();
  return (
    <Banner
      tone="warning"
      message={cameraFailures[failure]}
      action={failure === 'denied' ? settingsAction : undefined}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: { flexGrow: 1, backgroundColor: colors.media },
  explanation: { flexGrow: 1 },
  actions: { width: '100%', maxWidth: sizes.dialogWidth, alignSelf: 'center', padding: spacing.lg },
}));
