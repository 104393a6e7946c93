import { toMerged } from 'es-toolkit/object';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileUp from 'lucide-react-native/icons/file-up';
import Hospital from 'lucide-react-native/icons/hospital';
import Settings from 'lucide-react-native/icons/settings';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import type { AppFeature } from '../../runtime/feature';
import { ActivitySection } from './activity/ActivitySection';
import { activityStrings } from './activity/strings';
import { AdminScreen, AdminSectionScreen } from './AdminScreen';
import { ArchiveFormScreen } from './establishments/ArchiveFormScreen';
import { EstablishmentFormScreen } from './establishments/EstablishmentFormScreen';
import { EstablishmentScreen } from './establishments/EstablishmentScreen';
import { EstablishmentsSection } from './establishments/EstablishmentsSection';
import { establishmentStrings } from './establishments/strings';
import { AddMembersScreen } from './groups/AddMembersScreen';
import { GroupFormScreen } from './groups/GroupFormScreen';
import { GroupScreen } from './groups/GroupScreen';
import { GroupsSection } from './groups/GroupsSection';
import { groupStrings } from './groups/strings';
import { StaffImportSection } from './staff-import/StaffImportSection';
import { staffImportErrorLabels, staffImportStrings } from './staff-import/strings';
import { adminErrorLabels, adminStrings } from './strings';
import { userStrings } from './users/strings';
import { UserFormScreen } from './users/UserFormScreen';
import { UserScreen } from './users/UserScreen';
import { UsersSection } from './users/UsersSection';

export const adminFeature: AppFeature = {
  tabs: { Admin: { component: AdminScreen, icon: Settings, strings: adminStrings, role: 'admin' } },
  screens: {
    AdminSection: AdminSectionScreen,
    AdminUser: UserScreen,
    AdminUserForm: UserFormScreen,
    AdminGroup: GroupScreen,
    AdminGroupForm: GroupFormScreen,
    AdminAddMembers: AddMembersScreen,
    AdminEstablishment: EstablishmentScreen,
    AdminEstablishmentForm: EstablishmentFormScreen,
    AdminArchiveForm: ArchiveFormScreen,
  },
  adminSections: [
    { name: 'users', icon: Users, strings: userStrings, component: UsersSection },
    { name: 'groups', icon: Stethoscope, strings: groupStrings, component: GroupsSection },
    {
      name: 'establishments',
      icon: Hospital,
      strings: establishmentStrings,
      component: EstablishmentsSection,
    },
    { name: 'import', icon: FileUp, strings: staffImportStrings, component: StaffImportSection },
    { name: 'activity', icon: ChartColumn, strings: activityStrings, component: ActivitySection },
  ],
  labels: { errors: toMerged(adminErrorLabels, staffImportErrorLabels) },
};
