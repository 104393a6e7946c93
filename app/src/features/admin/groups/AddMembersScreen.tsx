import { adminRoutes } from '@tele/contract/admin';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { usePagedRouteQuery, useRouteMutation } from '../../../sync/route-queries';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { PagedList } from '../../../ui/PagedList';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { Text } from '../../../ui/Text';
import { FilterBar } from '../FilterBar';
import { NoMatch } from '../NoMatch';
import { StaticRow } from '../StaticRow';
import { userStrings } from '../users/strings';
import { UserSummary } from '../users/UserSummary';
import { groupStrings } from './strings';
import { useGroup } from './use-group';

export function AddMembersScreen({ route }: ScreenProps<'AdminAddMembers'>): ReactElement {
  const { groupId } = route.params;
  const navigation = useAppNavigation();
  const strings = useStrings(groupStrings);
  const { done } = useStrings(commonStrings);
  const { search: searchLabel } = useStrings(userStrings);
  const group = useGroup(groupId);
  const mutate = useRouteMutation();
  const [search, setSearch] = useState('');
  const query = usePagedRouteQuery(
    adminRoutes.searchUsers,
    { search, role: 'clinician' },
    { keepsPreviousResult: true },
  );
  const addition = useAsyncAction((userId: string) =>
    mutate(adminRoutes.addGroupMember, { groupId, userId }),
  );

  return (
    <Screen
      title={strings.addMembers}
      onBack={() => navigation.goBack()}
      hasOwnScrolling
      pinned={
        <FilterBar>
          <Text color="muted">{group?.name}</Text>
          <SearchField label={searchLabel} value={search} onChangeText={setSearch} />
        </FilterBar>
      }
      footer={<Button label={done} onPress={() => navigation.goBack()} />}
    >
      <Banner tone="danger" message={addition.errorMessage} />
      <PagedList
        key={search}
        query={query}
        emptyState={<NoMatch />}
        renderItem={(user) => (
          <StaticRow>
            <UserSummary user={user} />
            {user.groupIds.includes(groupId) ? (
              <Badge tone="success" icon={Check} label={strings.member} />
            ) : (
              <IconButton
                label={strings.addMember(user.displayName)}
                icon={UserPlus}
                isDisabled={addition.isPending}
                onPress={() => addition.run(user.id)}
              />
            )}
          </StaticRow>
        )}
      />
    </Screen>
  );
}
