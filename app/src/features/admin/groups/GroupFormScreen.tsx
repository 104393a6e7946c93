import { adminRoutes, groupFieldsSchema, type GroupFields } from '@tele/contract/admin';
import type { ExpertGroup } from '@tele/contract/directory';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { useSession } from '../../../sync/hooks';
import { listChoices } from '../../../ui/ChoiceField';
import { FormChoiceField, FormTextField } from '../../../ui/form';
import { Section } from '../../../ui/Section';
import { useExpertGroups } from '../../directory/expert-groups';
import { requestStrings } from '../../requests/strings';
import { FormScreen } from '../forms/FormScreen';
import { SearchableChoiceField } from '../forms/SearchableChoiceField';
import { useRecordId } from '../forms/use-record-id';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { groupStrings } from './strings';
import { useGroup } from './use-group';

export function GroupFormScreen({ route }: ScreenProps<'AdminGroupForm'>): ReactElement {
  const group = useGroup(route.params?.groupId);
  return route.params && !group ? <MissingRecordScreen /> : <GroupForm group={group} />;
}

function GroupForm({ group }: { group?: ExpertGroup }): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(groupStrings);
  const { api, feed } = useSession();
  const groupId = useRecordId(group);

  async function saveGroup(fields: GroupFields): Promise<void> {
    await api.callRoute(adminRoutes.saveGroup, { ...fields, groupId });
    // The next screen reads the group from the local store.
    await feed.catchUp();
    navigation.popTo('AdminGroup', { groupId });
  }

  return (
    <FormScreen
      title={group ? strings.edit : strings.create}
      initialValues={{
        name: group?.name ?? '',
        specialty: group?.specialty ?? '',
        phone: group?.phone ?? '',
        backupGroupId: group?.backupGroupId ?? '',
      }}
      parseValues={(values) =>
        groupFieldsSchema.safeParse({
          ...values,
          phone: values.phone.trim() || null,
          backupGroupId: values.backupGroupId || null,
        })
      }
      onSubmit={saveGroup}
    >
      <GroupFormFields groupId={groupId} />
    </FormScreen>
  );
}

function GroupFormFields({ groupId }: { groupId: string }): ReactElement {
  const strings = useStrings(groupStrings);
  const { types } = useStrings(requestStrings);
  const [{ value: specialty }] = useField<string>('specialty');
  const backupChoices = useExpertGroups()
    .filter(({ id }) => id !== groupId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Section>
      <FormTextField name="name" label={strings.name} />
      <FormChoiceField
        name="specialty"
        label={strings.specialty}
        layout="twoColumns"
        choices={listChoices(types)}
      />
      <FormTextField
        name="phone"
        label={strings.phone}
        hint={strings.phoneHint}
        isOptional={specialty !== 'stroke'}
        inputMode="tel"
      />
      <SearchableChoiceField
        name="backupGroupId"
        label={strings.backup}
        hint={strings.backupHint}
        choices={[{ value: '', label: strings.noBackup }, ...backupChoices]}
      />
    </Section>
  );
}
