import { MINUTE_MS } from '@tele/contract/common';
import type { Professional } from '@tele/contract/directory';
import type { CallEntry } from '@tele/contract/messages';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isEqual } from 'es-toolkit/predicate';
import Phone from 'lucide-react-native/icons/phone';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Video from 'lucide-react-native/icons/video';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { useServerTime } from '../../../sync/hooks';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';
import { isAuthoredMessage } from '../outgoing-messages';
import { getParticipantName } from '../participants';
import { useMessageFormatter } from '../use-message-formatter';
import { MessageBubble } from './MessageBubble';
import { conversationStrings } from './strings';
import type { ThreadItem } from './thread';

interface Props {
  item: ThreadItem;
  participants: Professional[];
  isGroup: boolean;
}

/** The thread is rebuilt on every change, so props are compared by value. */
export const ThreadRow = memo(function ThreadRow(props: Props): ReactElement {
  const { item, participants, isGroup } = props;
  const { message, mark, startsDay, startsRun, isFirstUnread } = item;
  const styles = useStyles();
  const strings = useStrings(conversationStrings);
  const senderName = getParticipantName(participants, message.senderId);
  return (
    <View style={[styles.row, startsRun && styles.runStart]}>
      {startsDay && <DaySeparator sentAt={message.sentAt} />}
      {isFirstUnread && <Separator label={strings.newMessages} isAccented />}
      {isAuthoredMessage(message) ? (
        <MessageBubble {...{ message, mark, senderName }} isSenderShown={isGroup && startsRun} />
      ) : (
        <EventLine {...props} />
      )}
    </View>
  );
}, isEqual);

function DaySeparator({ sentAt }: { sentAt: string }): ReactElement {
  const { today, yesterday } = useStrings(conversationStrings);
  const { formatDate } = useDateFormats();
  const daysAgo = differenceInCalendarDays(useServerTime(MINUTE_MS), sentAt);
  return <Separator label={[today, yesterday][daysAgo] ?? formatDate(sentAt)} />;
}

function Separator({ label, isAccented }: { label: string; isAccented?: boolean }): ReactElement {
  const styles = useStyles();
  const rule = <View style={[styles.rule, isAccented && styles.accentedRule]} />;
  return (
    <Row gap="md" style={styles.centered}>
      {rule}
      <Text variant="label" color={isAccented ? 'accent' : 'muted'}>
        {label}
      </Text>
      {rule}
    </Row>
  );
}

function EventLine({ item: { message }, participants }: Props): ReactElement {
  const styles = useStyles();
  const formatMessage = useMessageFormatter();
  const { formatTime } = useDateFormats();
  return (
    <Row style={styles.centered}>
      {message.content.kind === 'call' && <CallIcon {...message.content} />}
      <Text variant="caption" color="muted" isCentered>
        <Text variant="caption">{formatMessage(message, participants)}</Text>
        {` (${formatTime(message.sentAt)})`}
      </Text>
    </Row>
  );
}

function CallIcon({ callKind, outcome }: CallEntry): ReactElement {
  if (outcome === 'missed') return <Icon icon={PhoneMissed} color="warning" size="sm" />;
  return <Icon icon={callKind === 'video' ? Video : Phone} color="muted" size="sm" />;
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxs },
  runStart: { paddingTop: spacing.sm },
  centered: { justifyContent: 'center', paddingVertical: spacing.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
  accentedRule: { backgroundColor: colors.accent },
}));
