import { FlashList } from '@shopify/flash-list';
import { MINUTE_MS } from '@tele/contract/common';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SearchX from 'lucide-react-native/icons/search-x';
import SquarePen from 'lucide-react-native/icons/square-pen';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { useConnectionStatus, useHasSynced, useServerTime } from '../../../sync/hooks';
import { Button } from '../../../ui/Button';
import { EmptyState, LoadingState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { spacing } from '../../../ui/tokens';
import { OfflineBanner } from '../../outbox/SyncBanners';
import { messageStrings } from '../strings';
import { useShowConversation } from '../use-show-conversation';
import { ConversationRow } from './ConversationRow';
import { OrphanedMessageBanners } from './OrphanedMessageBanners';
import { listStrings } from './strings';
import { useConversationSummaries } from './use-conversation-summaries';

export function ConversationListPane({ selectedId }: { selectedId?: string }): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(listStrings);
  const { newMessage } = useStrings(messageStrings);
  const showConversation = useShowConversation();
  const now = useServerTime(MINUTE_MS);
  const [search, setSearch] = useState('');
  const summaries = useConversationSummaries(search, selectedId);

  return (
    <Screen
      title={strings.title}
      hasOwnScrolling
      pinned={
        <>
          <OfflineBanner />
          <OrphanedMessageBanners />
          <View style={styles.search}>
            <SearchField label={strings.search} value={search} onChangeText={setSearch} />
          </View>
        </>
      }
      footer={
        <Button
          label={newMessage}
          icon={SquarePen}
          onPress={() => navigation.navigate('NewMessage')}
        />
      }
    >
      <FlashList
        data={summaries}
        keyExtractor={({ conversation }) => conversation.id}
        renderItem={({ item }) => (
          <ConversationRow
            summary={item}
            now={now}
            isSelected={item.conversation.id === selectedId}
            onPress={showConversation}
          />
        )}
        // By default a conversation with a new message would move above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyList isSearching={search !== ''} />}
      />
    </Screen>
  );
}

function EmptyList({ isSearching }: { isSearching: boolean }): ReactElement {
  const strings = useStrings(listStrings);
  const hasSynced = useHasSynced();
  const isOffline = useConnectionStatus() === 'offline';
  if (!hasSynced) {
    return isOffline ? <EmptyState icon={WifiOff} title={strings.notLoaded} /> : <LoadingState />;
  }
  return isSearching ? (
    <EmptyState icon={SearchX} title={strings.noMatch} description={strings.noMatchHelp} />
  ) : (
    <EmptyState icon={MessageSquare} title={strings.empty} description={strings.emptyHelp} />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
