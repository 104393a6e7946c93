import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { DeliveryMarkIcon } from '../DeliveryMarkIcon';
import type { DeliveryMark, DisplayedMessage } from '../outgoing-messages';
import { messageStrings } from '../strings';
import { VoiceNoteContent } from '../voice/VoiceNoteContent';
import { FailedMessageActions } from './FailedMessageActions';

interface Props {
  message: DisplayedMessage;
  /** Set for the user's own messages. */
  mark: DeliveryMark | undefined;
  senderName: string;
  isSenderShown: boolean;
}

export function MessageBubble({ message, mark, senderName, isSenderShown }: Props): ReactElement {
  const styles = useStyles();
  const strings = useStrings(messageStrings);
  const { formatTime } = useDateFormats();
  const { id, content } = message;
  const hasFailed = mark === 'failed';
  // The list recycles rows, so the children that have state are keyed by message.
  return (
    <>
      <View
        role="group"
        aria-label={senderName}
        style={[styles.bubble, mark && styles.own, hasFailed && styles.failed]}
      >
        {isSenderShown && !mark && (
          <Text variant="label" color="accent">
            {senderName}
          </Text>
        )}
        {content.kind === 'text' && <Text selectable>{content.body}</Text>}
        {content.kind === 'voice' && (
          <VoiceNoteContent key={id} messageId={id} durationMs={content.durationMs} />
        )}
        <Row gap="xs" style={styles.status}>
          <Text variant="caption" color="muted">
            {formatTime(message.sentAt)}
          </Text>
          {mark && <DeliveryMarkIcon mark={mark} isDecorative />}
          {mark && (
            <Text variant="caption" color={hasFailed ? 'danger' : 'muted'}>
              {strings.marks[mark]}
            </Text>
          )}
        </Row>
      </View>
      {hasFailed && 'entry' in message && <FailedMessageActions key={id} entry={message.entry} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '85%',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.accentSurface },
  failed: { borderColor: colors.danger },
  status: { alignSelf: 'flex-end' },
}));
