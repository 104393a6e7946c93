import type { Contact } from '@tele/contract/directory';
import { messageRoutes } from '@tele/contract/messages';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { useRow, useSession } from '../../../sync/hooks';
import { ConfirmDialog } from '../../../ui/Dialog';
import { Text } from '../../../ui/Text';
import { MissingConversation } from '../conversation/MissingConversation';
import { conversationTable, getConversationStream } from '../tables';
import { MemberPicker } from './MemberPicker';
import { groupStrings } from './strings';

export function AddMembersScreen({ route }: ScreenProps<'AddConversationMembers'>): ReactElement {
  const { conversationId } = route.params;
  const { outbox } = useSession();
  const navigation = useAppNavigation();
  const strings = useStrings(groupStrings);
  const group = useRow(conversationTable, conversationId);
  const [contacts, setContacts] = useState<Contact[]>([]);
  if (!group) return <MissingConversation onBack={() => navigation.goBack()} />;

  async function addMembers(): Promise<void> {
    await outbox.enqueueCommand(
      messageRoutes.addConversationMembers,
      { conversationId, memberIds: contacts.map(({ id }) => id) },
      { stream: getConversationStream(conversationId) },
    );
    navigation.goBack();
  }

  return (
    <>
      <MemberPicker title={strings.addMembers} memberIds={group.memberIds} onNext={setContacts} />
      {contacts.length > 0 && (
        <ConfirmDialog
          title={group.title ?? ''}
          confirmLabel={strings.addMembers}
          onConfirm={addMembers}
          onDismiss={() => setContacts([])}
        >
          <Text variant="strong">{contacts.map(({ displayName }) => displayName).join(', ')}</Text>
          <Text color="muted">{strings.addHelp}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
