import type { AppFeature } from '../../runtime/feature';
import { PhraseOutboxContent } from './PhraseOutboxContent';
import { PhrasesButton } from './PhrasesButton';
import { phraseCommandLabels, phraseErrorLabels } from './strings';

export const phrasesFeature: AppFeature = {
  slots: { replyComposerTool: PhrasesButton, outboxEntryContent: PhraseOutboxContent },
  labels: { errors: phraseErrorLabels, commands: phraseCommandLabels },
};
