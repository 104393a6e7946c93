import type { Contact } from '@tele/contract/directory';
import { MAX_GROUP_TITLE_LENGTH, messageRoutes } from '@tele/contract/messages';
import { useState, type ReactElement } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useStrings } from '../../../i18n/language';
import { useSession } from '../../../sync/hooks';
import { ConfirmDialog } from '../../../ui/Dialog';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { cacheConversation } from '../cache/history';
import { useShowConversation } from '../use-show-conversation';
import { MemberPicker } from './MemberPicker';
import { groupStrings } from './strings';

export function NewGroupScreen(): ReactElement {
  const { userId } = useSession();
  const strings = useStrings(groupStrings);
  const [contacts, setContacts] = useState<Contact[]>();
  return (
    <>
      <MemberPicker title={strings.newGroup} memberIds={[userId]} onNext={setContacts} />
      {contacts && (
        <CreateGroupDialog contacts={contacts} onDismiss={() => setContacts(undefined)} />
      )}
    </>
  );
}

function CreateGroupDialog({
  contacts,
  onDismiss,
}: {
  contacts: Contact[];
  onDismiss: () => void;
}): ReactElement {
  const session = useSession();
  const strings = useStrings(groupStrings);
  const showConversation = useShowConversation();
  const [title, setTitle] = useState('');
  // Kept across attempts, so that a lost response does not give two groups.
  const [conversationId] = useState(() => generateUuid());

  async function createGroup(): Promise<void> {
    const input = { conversationId, title, memberIds: contacts.map(({ id }) => id) };
    const group = await session.api.callRoute(messageRoutes.createGroupConversation, input);
    await cacheConversation(session, group);
    showConversation(conversationId);
  }

  return (
    <ConfirmDialog
      title={strings.newGroup}
      confirmLabel={strings.create}
      isConfirmDisabled={title.trim() === ''}
      onConfirm={createGroup}
      onDismiss={onDismiss}
    >
      <TextField
        label={strings.groupName}
        autoFocus
        maxLength={MAX_GROUP_TITLE_LENGTH}
        value={title}
        onChangeText={setTitle}
      />
      <Text color="muted">{contacts.map(({ displayName }) => displayName).join(', ')}</Text>
    </ConfirmDialog>
  );
}
