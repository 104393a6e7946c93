import type { ManagedUser } from '@tele/contract/admin';
import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import { Badge } from '../../../ui/Badge';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { directoryStrings } from '../../directory/strings';
import { userStrings } from './strings';

/** The content of a list row. The identifier tells namesakes apart. */
export function UserSummary({ user }: { user: ManagedUser }): ReactElement {
  const { roles } = useStrings(userStrings);
  const { professions } = useStrings(directoryStrings);
  const occupation = user.role === 'clinician' ? professions[user.profession] : roles[user.role];
  return (
    <Column gap="xxs" isFlexible>
      <Row canWrap>
        <Text variant="strong">{user.displayName}</Text>
        <StatusBadge user={user} />
      </Row>
      <Text variant="caption" color="muted">
        {`${occupation} · ${user.establishmentName}\n${user.identifier}`}
      </Text>
    </Column>
  );
}

function StatusBadge({ user: { status, isLocked } }: { user: ManagedUser }): ReactNode {
  const { statuses, locked } = useStrings(userStrings);
  if (status === 'disabled') return <Badge icon={Ban} label={statuses.disabled} />;
  if (status === 'invited') return <Badge icon={Mail} tone="warning" label={statuses.invited} />;
  return isLocked && <Badge icon={Lock} tone="danger" label={locked} />;
}
