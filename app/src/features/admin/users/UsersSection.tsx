import { adminRoutes, type UserStatus } from '@tele/contract/admin';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { usePagedRouteQuery } from '../../../sync/route-queries';
import { Button } from '../../../ui/Button';
import { listChoices } from '../../../ui/ChoiceField';
import { PressableRow } from '../../../ui/ListRow';
import { PagedList } from '../../../ui/PagedList';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { SegmentedTabs } from '../../../ui/SegmentedTabs';
import { FilterBar } from '../FilterBar';
import { NoMatch } from '../NoMatch';
import type { AdminSectionProps } from '../sections';
import { userStrings } from './strings';
import { UserSummary } from './UserSummary';

export function UsersSection({ onBack }: AdminSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(userStrings);
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<UserStatus | 'all'>('all');
  const query = usePagedRouteQuery(
    adminRoutes.searchUsers,
    { search, status: status === 'all' ? undefined : status },
    { keepsPreviousResult: true },
  );

  return (
    <Screen
      title={strings.title}
      onBack={onBack}
      hasOwnScrolling
      pinned={
        <>
          <FilterBar>
            <SearchField label={strings.search} value={search} onChangeText={setSearch} />
          </FilterBar>
          <SegmentedTabs
            tabs={listChoices({ all: strings.all, ...strings.statuses })}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      footer={
        <Button
          label={strings.invite}
          icon={UserPlus}
          onPress={() => navigation.navigate('AdminUserForm')}
        />
      }
    >
      <PagedList
        key={`${status}/${search}`}
        query={query}
        emptyState={<NoMatch />}
        renderItem={(user) => (
          <PressableRow onPress={() => navigation.navigate('AdminUser', { userId: user.id })}>
            <UserSummary user={user} />
          </PressableRow>
        )}
      />
    </Screen>
  );
}
