import { adminRoutes, type ManagedUser } from '@tele/contract/admin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { formatPhoneNumber } from '../../../i18n/phone-number';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { useRouteQuery } from '../../../sync/route-queries';
import { Banner } from '../../../ui/Banner';
import { IconButton } from '../../../ui/IconButton';
import { QueryErrorBanner } from '../../../ui/QueryState';
import { Screen } from '../../../ui/Screen';
import { Detail, DetailGrid, Section } from '../../../ui/Section';
import { useExpertGroups } from '../../directory/expert-groups';
import { directoryStrings } from '../../directory/strings';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { userStrings } from './strings';
import { UserActions } from './UserActions';

export function UserScreen({ route }: ScreenProps<'AdminUser'>): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(userStrings);
  const query = useRouteQuery(adminRoutes.getUser, route.params);
  const user = query.data;
  if (!user) return <MissingRecordScreen query={query} />;
  return (
    <Screen
      title={user.displayName}
      onBack={() => navigation.goBack()}
      headerActions={
        <IconButton
          label={strings.edit}
          icon={Pencil}
          onPress={() => navigation.navigate('AdminUserForm', route.params)}
        />
      }
      pinned={
        <>
          <QueryErrorBanner query={query} />
          {user.status !== 'active' && (
            <Banner tone="warning" message={strings.notices[user.status]} />
          )}
          {user.isLocked && <Banner tone="warning" message={strings.notices.locked} />}
        </>
      }
    >
      <UserDetails user={user} />
      <UserActions user={user} />
    </Screen>
  );
}

function UserDetails({ user }: { user: ManagedUser }): ReactElement {
  const strings = useStrings(userStrings);
  const { professions } = useStrings(directoryStrings);
  const groups = useExpertGroups().filter(({ id }) => user.groupIds.includes(id));
  return (
    <Section>
      <DetailGrid>
        <Detail label={strings.role} value={strings.roles[user.role]} />
        <Detail label={strings.profession} value={professions[user.profession]} />
        <Detail label={strings.establishment} value={user.establishmentName} />
      </DetailGrid>
      <Detail label={strings.groups} value={groups.map(({ name }) => name).join('\n')} />
      <Detail label={strings.identifier} value={user.identifier} />
      <Detail label={strings.email} value={user.email} />
      <Detail label={strings.phone} value={user.phone && formatPhoneNumber(user.phone)} />
      <Detail
        label={strings.secondFactor}
        value={user.hasAuthenticator ? strings.authenticator : strings.deliveredCode}
      />
    </Section>
  );
}
