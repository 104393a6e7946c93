import { messageRoutes } from '@tele/contract/messages';
import LogOut from 'lucide-react-native/icons/log-out';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { useRow, useSession } from '../../../sync/hooks';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/Dialog';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { ContactIdentity } from '../../directory/ContactIdentity';
import { SyncBanners } from '../../outbox/SyncBanners';
import { MissingConversation } from '../conversation/MissingConversation';
import { getConversationTitle, getParticipantName, listMembers } from '../participants';
import { conversationTable, getConversationStream } from '../tables';
import { groupStrings } from './strings';

export function MembersScreen({ route }: ScreenProps<'ConversationMembers'>): ReactElement {
  const { conversationId } = route.params;
  const { userId, outbox } = useSession();
  const navigation = useAppNavigation();
  const strings = useStrings(groupStrings);
  const group = useRow(conversationTable, conversationId);
  const [memberIdToRemove, setMemberIdToRemove] = useState<string>();
  if (!group) return <MissingConversation onBack={() => navigation.goBack()} />;

  const isLeaving = memberIdToRemove === userId;
  async function removeMember(memberId: string): Promise<void> {
    await outbox.enqueueCommand(
      messageRoutes.removeConversationMember,
      { conversationId, memberId },
      { stream: getConversationStream(conversationId) },
    );
    if (isLeaving) navigation.navigate('Tabs', { screen: 'Messages', params: {} }, { pop: true });
  }

  return (
    <Screen
      title={getConversationTitle(group, userId)}
      onBack={() => navigation.goBack()}
      pinned={<SyncBanners />}
      footer={
        <Row canWrap>
          <Button
            label={strings.leave}
            icon={LogOut}
            variant="secondary"
            isFlexible
            onPress={() => setMemberIdToRemove(userId)}
          />
          <Button
            label={strings.addMembers}
            icon={UserPlus}
            isFlexible
            onPress={() => navigation.navigate('AddConversationMembers', { conversationId })}
          />
        </Row>
      }
    >
      <Section title={strings.memberCount(group.memberIds.length)}>
        {listMembers(group).map((member) => (
          <Row key={member.id} gap="md">
            <ContactIdentity contact={member} />
            {member.id !== userId && (
              <IconButton
                label={strings.removeMember(member.displayName)}
                icon={UserMinus}
                color="muted"
                onPress={() => setMemberIdToRemove(member.id)}
              />
            )}
          </Row>
        ))}
      </Section>
      {memberIdToRemove !== undefined && (
        <ConfirmDialog
          title={
            isLeaving
              ? strings.leaveTitle
              : strings.removeMember(getParticipantName(group.participants, memberIdToRemove))
          }
          confirmLabel={isLeaving ? strings.leave : strings.remove}
          isDestructive
          onConfirm={() => removeMember(memberIdToRemove)}
          onDismiss={() => setMemberIdToRemove(undefined)}
        >
          <Text>{isLeaving ? strings.leaveHelp : strings.removeHelp}</Text>
        </ConfirmDialog>
      )}
    </Screen>
  );
}
