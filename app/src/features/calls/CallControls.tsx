import type { MediaSettings } from '@tele/contract/calls';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Move from 'lucide-react-native/icons/move';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/language';
import { spacing } from '../../ui/tokens';
import { CallButton } from './CallButton';
import { callStrings } from './strings';

interface Props {
  media: MediaSettings;
  isCompact: boolean;
  onChange: (changes: Partial<MediaSettings>) => void;
  onMove: () => void;
  onHangUp: () => void;
}

export function CallControls(props: Props): ReactElement {
  const { media, isCompact, onChange, onMove, onHangUp } = props;
  const { isMuted, isCameraOn, cameraIndex } = media;
  const strings = useStrings(callStrings);
  return (
    <View style={[styles.controls, !isCompact && styles.padded]}>
      <CallButton
        label={isMuted ? strings.unmute : strings.mute}
        icon={isMuted ? MicOff : Mic}
        variant={isMuted ? 'highlighted' : 'neutral'}
        isCompact={isCompact}
        onPress={() => onChange({ isMuted: !isMuted })}
      />
      {isCompact ? (
        <CallButton label={strings.move} icon={Move} isCompact onPress={onMove} />
      ) : (
        <>
          <CallButton
            label={isCameraOn ? strings.stopCamera : strings.startCamera}
            icon={isCameraOn ? Video : VideoOff}
            variant={isCameraOn ? 'neutral' : 'highlighted'}
            onPress={() => onChange({ isCameraOn: !isCameraOn })}
          />
          <CallButton
            label={strings.switchCamera}
            icon={SwitchCamera}
            isDisabled={!isCameraOn}
            onPress={() => onChange({ cameraIndex: cameraIndex + 1 })}
          />
        </>
      )}
      <CallButton
        label={strings.hangUp}
        icon={PhoneOff}
        variant="hangUp"
        isCompact={isCompact}
        onPress={onHangUp}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center' },
  padded: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
