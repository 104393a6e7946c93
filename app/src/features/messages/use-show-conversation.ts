import { useCallback } from 'react';
import { useAppNavigation } from '../../runtime/navigation';
import { useIsDeskWidth } from '../../ui/theme';

/** Returns a function that goes to the Messages tab and opens a conversation beside or above it. */
export function useShowConversation(): (conversationId: string) => void {
  const navigation = useAppNavigation();
  const isDeskWidth = useIsDeskWidth();
  return useCallback(
    (conversationId) => {
      const params = { conversationId: isDeskWidth ? conversationId : undefined };
      navigation.navigate('Tabs', { screen: 'Messages', params }, { pop: true });
      if (!isDeskWidth) navigation.navigate('Conversation', { conversationId });
    },
    [navigation, isDeskWidth],
  );
}
