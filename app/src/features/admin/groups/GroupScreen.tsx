import { adminRoutes, type ManagedUser } from '@tele/contract/admin';
import type { ExpertGroup } from '@tele/contract/directory';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { formatPhoneNumber } from '../../../i18n/phone-number';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { usePagedRouteQuery, useRouteMutation } from '../../../sync/route-queries';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/Dialog';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { PagedList } from '../../../ui/PagedList';
import { Screen } from '../../../ui/Screen';
import { Detail, DetailGrid, Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { requestStrings } from '../../requests/strings';
import { ConfirmedButton } from '../ConfirmedButton';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { StaticRow } from '../StaticRow';
import { UserSummary } from '../users/UserSummary';
import { groupStrings } from './strings';
import { useGroup } from './use-group';

export function GroupScreen({ route }: ScreenProps<'AdminGroup'>): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(groupStrings);
  const group = useGroup(route.params.groupId);
  if (!group) return <MissingRecordScreen />;
  const lacksBackup = group.specialty === 'stroke' && !group.backupGroupId;
  return (
    <Screen
      title={group.name}
      onBack={() => navigation.goBack()}
      hasOwnScrolling
      headerActions={
        <IconButton
          label={strings.edit}
          icon={Pencil}
          onPress={() => navigation.navigate('AdminGroupForm', route.params)}
        />
      }
      pinned={lacksBackup && <Banner tone="warning" message={strings.noBackupWarning} />}
      footer={
        <Button
          label={strings.addMembers}
          icon={UserPlus}
          onPress={() => navigation.navigate('AdminAddMembers', route.params)}
        />
      }
    >
      <MemberList group={group} />
    </Screen>
  );
}

function MemberList({ group }: { group: ExpertGroup }): ReactElement {
  const groupId = group.id;
  const strings = useStrings(groupStrings);
  const mutate = useRouteMutation();
  const query = usePagedRouteQuery(adminRoutes.searchUsers, { groupId });
  const [memberToRemove, setMemberToRemove] = useState<ManagedUser>();
  return (
    <>
      <PagedList
        query={query}
        header={<GroupDetails group={group} />}
        emptyState={<NoMembers group={group} />}
        renderItem={(member) => (
          <StaticRow>
            <UserSummary user={member} />
            <IconButton
              label={strings.removeMember(member.displayName)}
              icon={UserMinus}
              onPress={() => setMemberToRemove(member)}
            />
          </StaticRow>
        )}
      />
      {memberToRemove && (
        <ConfirmDialog
          title={memberToRemove.displayName}
          confirmLabel={strings.remove}
          isDestructive
          onConfirm={() =>
            mutate(adminRoutes.removeGroupMember, { groupId, userId: memberToRemove.id })
          }
          onDismiss={() => setMemberToRemove(undefined)}
        >
          <Text>{strings.removeHelp}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}

function GroupDetails({ group }: { group: ExpertGroup }): ReactElement {
  const strings = useStrings(groupStrings);
  const { types } = useStrings(requestStrings);
  const backupGroup = useGroup(group.backupGroupId);
  return (
    <Section>
      <DetailGrid>
        <Detail label={strings.specialty} value={types[group.specialty]} />
        <Detail label={strings.phone} value={group.phone && formatPhoneNumber(group.phone)} />
        <Detail label={strings.backup} value={backupGroup?.name ?? strings.noBackup} />
      </DetailGrid>
      <Text role="heading" aria-level={2} variant="heading">
        {strings.members}
      </Text>
    </Section>
  );
}

function NoMembers({ group }: { group: ExpertGroup }): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(groupStrings);
  const mutate = useRouteMutation();

  async function deleteGroup(): Promise<void> {
    await mutate(adminRoutes.deleteGroup, { groupId: group.id });
    navigation.goBack();
  }

  return (
    <EmptyState icon={Users} title={strings.noMembers} description={strings.noMembersHelp}>
      <ConfirmedButton
        texts={strings.deletion}
        subject={group.name}
        icon={Trash}
        isDestructive
        onConfirm={deleteGroup}
      />
    </EmptyState>
  );
}
