import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import { deleteRow } from '../../../sync/tables';
import { Banner } from '../../../ui/Banner';
import { ConfirmDialog } from '../../../ui/Dialog';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Layout';
import { voiceStrings } from './strings';
import { readVoiceDraft, sendVoiceDraft, voiceDraftTable, type VoiceDraft } from './voice-notes';
import { VoiceNoteControls } from './VoiceNoteControls';
import { useVoicePlayer } from './VoicePlayerScope';

/** A recorded note, to listen to before sending or discarding it. */
export function VoiceDraftBar({ draft }: { draft: VoiceDraft }): ReactElement {
  const { conversationId } = draft;
  const session = useSession();
  const player = useVoicePlayer();
  const strings = useStrings(voiceStrings);
  const common = useStrings(commonStrings);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const sending = useAsyncAction(() => {
    player.pausePlayback();
    return sendVoiceDraft(session, conversationId);
  });

  function discardDraft(): Promise<void> {
    player.pausePlayback();
    return session.store.write([deleteRow(voiceDraftTable, conversationId)]);
  }

  return (
    <>
      <Banner tone="danger" message={sending.errorMessage} />
      <Row gap="xs">
        <IconButton
          label={strings.discard}
          icon={Trash}
          color="muted"
          onPress={() => setIsDiscarding(true)}
        />
        <Column isFlexible>
          <VoiceNoteControls
            note={{ ...draft, loadBytes: () => readVoiceDraft(session, conversationId) }}
          />
        </Column>
        <IconButton
          label={strings.send}
          icon={SendHorizontal}
          isDisabled={sending.isPending}
          onPress={sending.run}
        />
      </Row>
      {isDiscarding && (
        <ConfirmDialog
          title={strings.discardTitle}
          confirmLabel={common.discard}
          isDestructive
          onConfirm={discardDraft}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
