import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { useSession } from '../../../sync/hooks';
import { Column, Row } from '../../../ui/Layout';
import { PressableRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { Avatar } from '../../directory/Avatar';
import { DeliveryMarkIcon } from '../DeliveryMarkIcon';
import { getDeliveryMark, isAuthoredMessage } from '../outgoing-messages';
import { findCorrespondent, getConversationTitle, getParticipantName } from '../participants';
import { UnreadBadge } from '../UnreadBadge';
import { useMessageFormatter } from '../use-message-formatter';
import { listStrings } from './strings';
import type { ConversationSummary } from './use-conversation-summaries';

interface Props {
  summary: ConversationSummary;
  now: Date;
  isSelected: boolean;
  onPress: (conversationId: string) => void;
}

/** Summaries are rebuilt when any conversation changes, so props are compared by value. */
export const ConversationRow = memo(function ConversationRow(props: Props): ReactElement {
  const { summary, now, isSelected, onPress } = props;
  const { conversation } = summary;
  const { userId } = useSession();
  const { formatRecentTime } = useDateFormats();
  const isUnread = conversation.unreadCount > 0;
  return (
    <PressableRow isSelected={isSelected} onPress={() => onPress(conversation.id)}>
      <Avatar displayName={findCorrespondent(conversation, userId)?.displayName} />
      <Column gap="xxs" isFlexible>
        <Row>
          <Text variant={isUnread ? 'heading' : 'strong'} numberOfLines={1} style={styles.flexible}>
            {getConversationTitle(conversation, userId)}
          </Text>
          <Text variant="caption" color={isUnread ? 'accent' : 'muted'}>
            {formatRecentTime(summary.updatedAt, now)}
          </Text>
        </Row>
        <Row gap="xs">
          <Preview {...summary} />
          <UnreadBadge count={conversation.unreadCount} />
        </Row>
      </Column>
    </PressableRow>
  );
}, isEqual);

function Preview({
  conversation,
  latestMessage,
  draftText,
}: ConversationSummary): ReactElement | null {
  const { userId } = useSession();
  const strings = useStrings(listStrings);
  const formatMessage = useMessageFormatter();
  const { participants, title, unreadCount } = conversation;

  if (draftText !== undefined && unreadCount === 0) {
    return (
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.flexible}>
        <Text variant="label" color="warning">
          {strings.draftPrefix}
        </Text>
        {draftText}
      </Text>
    );
  }
  if (!latestMessage) return null;

  const { senderId } = latestMessage;
  const senderName = senderId === userId ? strings.you : getParticipantName(participants, senderId);
  const mark = getDeliveryMark(latestMessage, conversation, userId);
  return (
    <>
      {mark && <DeliveryMarkIcon mark={mark} />}
      <Text
        variant="caption"
        color={unreadCount > 0 ? 'text' : 'muted'}
        numberOfLines={1}
        style={styles.flexible}
      >
        {title !== null && isAuthoredMessage(latestMessage) && strings.senderPrefix(senderName)}
        {formatMessage(latestMessage, participants)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
