import type { Phrase } from '@tele/contract/phrases';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { useState, type ReactNode } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useStrings } from '../../i18n/language';
import type { SlotProps } from '../../runtime/feature';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { PhraseEditor } from './PhraseEditor';
import { PhrasePicker } from './PhrasePicker';
import { appendPhrase } from './phrases';
import { phraseStrings } from './strings';

export function PhrasesButton({
  role,
  draft,
  onChange,
}: SlotProps['replyComposerTool']): ReactNode {
  const strings = useStrings(phraseStrings);
  const [isOpen, setIsOpen] = useState(false);
  const [editing, setEditing] = useState<{ phrase: Phrase; isNew: boolean }>();
  if (role !== 'expert') return null;

  function insertPhrase(phrase: Phrase): void {
    onChange({ ...draft, text: appendPhrase(draft.text, phrase) });
    setIsOpen(false);
  }

  return (
    <Row>
      <Button
        label={strings.title}
        icon={TextQuote}
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && !editing && (
        <PhrasePicker
          onSelect={insertPhrase}
          onEdit={(phrase) => setEditing({ phrase, isNew: false })}
          onCreate={() =>
            setEditing({ phrase: { id: generateUuid(), text: draft.text }, isNew: true })
          }
          onDismiss={() => setIsOpen(false)}
        />
      )}
      {editing && <PhraseEditor {...editing} onDismiss={() => setEditing(undefined)} />}
    </Row>
  );
}
