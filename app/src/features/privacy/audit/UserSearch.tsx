import type { Professional } from '@tele/contract/directory';
import { privacyRoutes } from '@tele/contract/privacy';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import { usePagedRouteQuery } from '../../../sync/route-queries';
import { ListRow } from '../../../ui/ListRow';
import { PagedList } from '../../../ui/PagedList';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { Section } from '../../../ui/Section';
import { NoMatch } from '../../admin/NoMatch';
import { useAffiliationFormatter } from '../../directory/use-affiliation-formatter';
import { auditStrings } from './strings';

interface Props {
  tabs: ReactNode;
  selectedId: string | undefined;
  onSelect: (user: Professional) => void;
}

export function UserSearch({ tabs, selectedId, onSelect }: Props): ReactElement {
  const strings = useStrings(auditStrings);
  const formatAffiliation = useAffiliationFormatter();
  const [search, setSearch] = useState('');
  const query = usePagedRouteQuery(
    privacyRoutes.searchAuditedUsers,
    { search },
    { keepsPreviousResult: true },
  );
  return (
    <Screen title={strings.title} pinned={tabs} hasOwnScrolling>
      <Section>
        <SearchField label={strings.searchUser} value={search} onChangeText={setSearch} />
      </Section>
      <PagedList
        key={search}
        query={query}
        emptyState={<NoMatch />}
        renderItem={(user) => (
          <ListRow
            title={user.displayName}
            subtitle={formatAffiliation(user)}
            isSelected={user.id === selectedId}
            onPress={() => onSelect(user)}
          />
        )}
      />
    </Screen>
  );
}
