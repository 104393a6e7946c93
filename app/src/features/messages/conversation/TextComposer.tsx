import { MAX_MESSAGE_LENGTH } from '@tele/contract/messages';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { useDevice } from '../../../device/context';
import { commonErrorLabels } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useAutosave } from '../../../runtime/use-autosave';
import { useSession } from '../../../sync/hooks';
import { deleteRow, putRow } from '../../../sync/tables';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Layout';
import { TextField } from '../../../ui/TextField';
import { useIsDeskWidth } from '../../../ui/theme';
import { sendTextMessage } from '../outgoing-messages';
import { messageDraftTable } from '../tables';
import { conversationStrings } from './strings';

interface Props {
  conversationId: string;
  /** Stands in place of Send while there is no text. */
  idleAction: ReactNode;
}

export function TextComposer({ conversationId, idleAction }: Props): ReactElement {
  const session = useSession();
  const { store } = session;
  const strings = useStrings(conversationStrings);
  const { notSaved } = useStrings(commonErrorLabels);
  const isBrowser = useDevice().description.kind === 'browser';
  const hasHardwareKeyboard = useIsDeskWidth() && isBrowser;
  const [text, setText] = useState(
    () => store.getRow(messageDraftTable, conversationId)?.text ?? '',
  );
  const [hasSendFailed, setHasSendFailed] = useState(false);
  const autosave = useAutosave(text, (draftText) =>
    store.write([
      draftText.trim() === ''
        ? deleteRow(messageDraftTable, conversationId)
        : putRow(messageDraftTable, conversationId, { conversationId, text: draftText }),
    ]),
  );

  const body = text.trim();
  // Not `maxLength`, which would cut pasted clinical text without a word.
  const lengthError = body.length > MAX_MESSAGE_LENGTH ? strings.tooLong(body.length) : undefined;
  const saveError = hasSendFailed || autosave.hasFailed ? notSaved : undefined;

  /** Clears the field first, so that the next keystrokes start the next message. */
  function sendText(): void {
    if (body === '' || lengthError) return;
    setText('');
    setHasSendFailed(false);
    sendTextMessage(session, conversationId, body).catch(() => {
      setText((laterText) => `${body}\n${laterText}`.trim());
      setHasSendFailed(true);
    });
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const keystroke: { key: string; shiftKey?: boolean; isComposing?: boolean } = event.nativeEvent;
    if (keystroke.key !== 'Enter' || keystroke.shiftKey || keystroke.isComposing) return;
    event.preventDefault();
    sendText();
  }

  return (
    <Row gap="xs" style={styles.composer}>
      <Column isFlexible>
        <TextField
          label={strings.message}
          placeholder={strings.message}
          isLabelHidden
          multiline
          autoFocus={hasHardwareKeyboard}
          value={text}
          error={lengthError ?? saveError}
          onChangeText={setText}
          onKeyPress={hasHardwareKeyboard ? sendOnEnter : undefined}
        />
      </Column>
      {body === '' ? (
        idleAction
      ) : (
        <IconButton
          label={strings.send}
          icon={SendHorizontal}
          isDisabled={lengthError !== undefined}
          onPress={sendText}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ composer: { alignItems: 'flex-end' } });
