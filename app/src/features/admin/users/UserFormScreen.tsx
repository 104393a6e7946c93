import {
  adminRoutes,
  typedUserFieldsSchema,
  type ManagedUser,
  type TypedUserFields,
} from '@tele/contract/admin';
import type { ReactElement } from 'react';
import { useLanguage, useStrings } from '../../../i18n/language';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { useRouteMutation, useRouteQuery } from '../../../sync/route-queries';
import { FormScreen } from '../forms/FormScreen';
import { useRecordId } from '../forms/use-record-id';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { userStrings } from './strings';
import { UserFormFields } from './UserFormFields';

const EMPTY_VALUES = {
  displayName: '',
  email: '',
  identifier: '',
  role: 'clinician',
  profession: '',
  establishmentId: '',
};

export function UserFormScreen({ route }: ScreenProps<'AdminUserForm'>): ReactElement {
  return route.params ? <ExistingUserForm userId={route.params.userId} /> : <UserForm />;
}

function ExistingUserForm({ userId }: { userId: string }): ReactElement {
  const query = useRouteQuery(adminRoutes.getUser, { userId });
  return query.data ? <UserForm user={query.data} /> : <MissingRecordScreen query={query} />;
}

function UserForm({ user }: { user?: ManagedUser }): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(userStrings);
  const language = useLanguage();
  const mutate = useRouteMutation();
  const userId = useRecordId(user);

  async function saveUser(fields: TypedUserFields): Promise<void> {
    await mutate(adminRoutes.saveUser, { ...fields, userId });
    navigation.popTo('AdminUser', { userId });
  }

  return (
    <FormScreen
      title={user ? strings.edit : strings.invite}
      submitLabel={user ? undefined : strings.sendInvitation}
      initialValues={{ ...EMPTY_VALUES, language, ...user, phone: user?.phone ?? '' }}
      parseValues={(values) =>
        typedUserFieldsSchema.safeParse({
          ...values,
          identifier: values.identifier.trim() || undefined,
          phone: values.phone.trim() || null,
        })
      }
      onSubmit={saveUser}
    >
      <UserFormFields isActivated={user?.hasPassword ?? false} />
    </FormScreen>
  );
}
