import { FlashList } from '@shopify/flash-list';
import type { Conversation } from '@tele/contract/messages';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/language';
import { useRows, useSession } from '../../../sync/hooks';
import { outboxTable } from '../../../sync/outbox/entry';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { createStylesHook } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { useHistory } from '../cache/use-history';
import { UnreadBadge } from '../UnreadBadge';
import { EarlierMessages } from './EarlierMessages';
import { conversationStrings } from './strings';
import { buildThread } from './thread';
import { ThreadRow } from './ThreadRow';
import { useReportReading } from './use-report-reading';
import { LATEST_THRESHOLD, useThreadScroll } from './use-thread-scroll';

const CHAT_POSITIONING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: LATEST_THRESHOLD,
  animateAutoScrollToBottom: false,
};

export function MessageList({ conversation }: { conversation: Conversation }): ReactElement {
  const styles = useStyles();
  const strings = useStrings(conversationStrings);
  const { userId } = useSession();
  const entries = useRows(outboxTable);
  const { messages: storedMessages, hasOlder, paging } = useHistory(conversation);
  const [unreadAfterPosition] = useState(
    conversation.unreadCount > 0 ? conversation.readPosition : undefined,
  );
  const thread = useMemo(
    () => buildThread({ conversation, storedMessages, entries, userId, unreadAfterPosition }),
    [conversation, storedMessages, entries, userId, unreadAfterPosition],
  );
  const { listRef, isAtLatest, trackScroll, scrollToLatest } = useThreadScroll(thread);
  useReportReading(conversation, isAtLatest ? storedMessages : []);

  if (thread.length === 0) {
    return <EmptyState icon={Lock} title={strings.empty} description={strings.emptyHelp} />;
  }
  return (
    <>
      <FlashList
        ref={listRef}
        role="region"
        aria-label={strings.conversation}
        tabIndex={0}
        data={thread}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => message.content.kind}
        renderItem={({ item }) => (
          <ThreadRow
            item={item}
            participants={conversation.participants}
            isGroup={conversation.title !== null}
          />
        )}
        maintainVisibleContentPosition={CHAT_POSITIONING}
        onScroll={trackScroll}
        onStartReached={hasOlder ? () => paging.run() : undefined}
        onStartReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={hasOlder ? <EarlierMessages paging={paging} /> : null}
      />
      {!isAtLatest && (
        <View style={styles.latestButton}>
          <IconButton label={strings.goToLatest} icon={ChevronDown} onPress={scrollToLatest} />
          <View style={styles.latestBadge}>
            <UnreadBadge count={conversation.unreadCount} />
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingBottom: spacing.md },
  latestButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  latestBadge: { position: 'absolute', top: -spacing.sm, right: 0 },
}));
