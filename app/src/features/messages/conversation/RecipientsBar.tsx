import type { Conversation } from '@tele/contract/messages';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { useSession } from '../../../sync/hooks';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { sizes, spacing } from '../../../ui/tokens';
import { useAffiliationFormatter } from '../../directory/use-affiliation-formatter';
import { groupStrings } from '../group/strings';
import { findCorrespondent, listMembers } from '../participants';

/** Says who will read what is written here: names alone do not tell two namesakes apart. */
export function RecipientsBar({ conversation }: { conversation: Conversation }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const formatAffiliation = useAffiliationFormatter();
  const strings = useStrings(groupStrings);

  const correspondent = findCorrespondent(conversation, userId);
  if (correspondent) {
    return (
      <Text variant="caption" color="muted" style={styles.correspondent}>
        {formatAffiliation(correspondent)}
      </Text>
    );
  }
  const colleagues = listMembers(conversation).filter(({ id }) => id !== userId);
  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate('ConversationMembers', { conversationId: conversation.id })
      }
      style={({ pressed }) => [styles.members, pressed && styles.pressed]}
    >
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.names}>
        <Text variant="label" color="accent">
          {strings.memberCount(conversation.memberIds.length)}
        </Text>
        {colleagues.map(({ displayName }) => ` · ${displayName}`)}
      </Text>
      <Icon icon={ChevronRight} color="muted" />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  correspondent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  members: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  names: { flex: 1 },
  pressed: { backgroundColor: colors.pressed },
}));
