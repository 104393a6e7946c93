import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n/language';
import { CountBadge } from '../../ui/Badge';
import { messageStrings } from './strings';
import { useConversations } from './use-conversations';

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const strings = useStrings(messageStrings);
  if (count === 0) return null;
  return (
    <View role="img" aria-label={strings.unreadCount(count)}>
      <CountBadge count={count} />
    </View>
  );
}

export function TotalUnreadBadge(): ReactNode {
  return <UnreadBadge count={sumBy(useConversations(), ({ unreadCount }) => unreadCount)} />;
}
