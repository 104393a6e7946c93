import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/language';
import { useSession } from '../../../sync/hooks';
import { sizes } from '../../../ui/tokens';
import { messageStrings } from '../strings';
import { loadVoiceNote } from './voice-notes';
import { VoiceNoteControls } from './VoiceNoteControls';

export function VoiceNoteContent({
  messageId,
  durationMs,
}: {
  messageId: string;
  durationMs: number;
}): ReactElement {
  const session = useSession();
  const strings = useStrings(messageStrings);
  return (
    <View role="group" aria-label={strings.voiceNote} style={styles.content}>
      <VoiceNoteControls
        note={{ id: messageId, durationMs, loadBytes: () => loadVoiceNote(session, messageId) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ content: { width: 5 * sizes.touchTarget, maxWidth: '100%' } });
