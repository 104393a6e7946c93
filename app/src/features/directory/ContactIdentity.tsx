import type { Professional } from '@tele/contract/directory';
import type { ReactElement } from 'react';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Avatar } from './Avatar';
import { useAffiliationFormatter } from './use-affiliation-formatter';

/** The content of a row about one person. */
export function ContactIdentity({
  contact,
}: {
  contact: Professional & { groupNames?: string[] };
}): ReactElement {
  const { displayName, groupNames = [] } = contact;
  const formatAffiliation = useAffiliationFormatter();
  return (
    <>
      <Avatar displayName={displayName} />
      <Column gap="xxs" isFlexible>
        <Text variant="strong">{displayName}</Text>
        <Text variant="caption" color="muted">
          {formatAffiliation(contact)}
        </Text>
        {groupNames.length > 0 && (
          <Text variant="caption" color="muted">
            {groupNames.join('\n')}
          </Text>
        )}
      </Column>
    </>
  );
}
