import type { Contact } from '@tele/contract/directory';
import { messageRoutes } from '@tele/contract/messages';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { useAppNavigation } from '../../runtime/navigation';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useSession } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ContactSearchScreen } from '../directory/ContactSearchScreen';
import { cacheConversation } from './cache/history';
import { groupStrings } from './group/strings';
import { messageStrings } from './strings';
import { useShowConversation } from './use-show-conversation';

export function NewMessageScreen(): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const { newMessage } = useStrings(messageStrings);
  const { newGroup } = useStrings(groupStrings);
  const showConversation = useShowConversation();
  const opening = useAsyncAction(async ({ id: userId }: Contact) => {
    const pair = await session.api.callRoute(messageRoutes.openPairConversation, { userId });
    await cacheConversation(session, pair);
    showConversation(pair.id);
  });
  return (
    <ContactSearchScreen title={newMessage} onSelect={opening.run}>
      <Banner tone="danger" message={opening.errorMessage} />
      <Button
        label={newGroup}
        icon={Users}
        variant="secondary"
        isPending={opening.isPending}
        onPress={() => navigation.navigate('NewGroupConversation')}
      />
    </ContactSearchScreen>
  );
}
