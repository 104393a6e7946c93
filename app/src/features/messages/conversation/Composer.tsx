import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useRow } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { IconButton } from '../../../ui/IconButton';
import { useSettingsAction } from '../../../ui/use-settings-action';
import { RecordingBar } from '../voice/RecordingBar';
import { voiceStrings } from '../voice/strings';
import { useVoiceRecorder } from '../voice/use-voice-recorder';
import { voiceDraftTable } from '../voice/voice-notes';
import { VoiceDraftBar } from '../voice/VoiceDraftBar';
import { useVoicePlayer } from '../voice/VoicePlayerScope';
import { TextComposer } from './TextComposer';

export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const settingsAction = useSettingsAction();
  const strings = useStrings(voiceStrings);
  const player = useVoicePlayer();
  const { status, failure, startRecording, stopRecording } = useVoiceRecorder(conversationId);
  const voiceDraft = useRow(voiceDraftTable, conversationId);

  if (status === 'recording') return <RecordingBar onStop={stopRecording} />;
  if (voiceDraft) return <VoiceDraftBar draft={voiceDraft} />;

  const recordButton = (
    <IconButton
      label={strings.record}
      icon={AudioLines}
      isDisabled={status === 'starting'}
      onPress={() => {
        player.pausePlayback();
        startRecording();
      }}
    />
  );
  return (
    <>
      <Banner
        tone="warning"
        message={failure && strings.failures[failure]}
        action={failure === 'denied' ? settingsAction : undefined}
      />
      <TextComposer conversationId={conversationId} idleAction={recordButton} />
    </>
  );
}
