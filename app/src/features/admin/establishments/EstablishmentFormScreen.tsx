import {
  adminRoutes,
  establishmentFieldsSchema,
  type EstablishmentFields,
  type ManagedEstablishment,
} from '@tele/contract/admin';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { useRouteMutation } from '../../../sync/route-queries';
import { listChoices } from '../../../ui/ChoiceField';
import { FormChoiceField, FormTextField } from '../../../ui/form';
import { Section } from '../../../ui/Section';
import { FormScreen } from '../forms/FormScreen';
import { useRecordId } from '../forms/use-record-id';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { establishmentStrings } from './strings';
import { useEstablishment } from './use-establishment';

export function EstablishmentFormScreen({
  route,
}: ScreenProps<'AdminEstablishmentForm'>): ReactElement {
  const { establishment, query } = useEstablishment(route.params?.establishmentId);
  if (route.params && !establishment) return <MissingRecordScreen query={query} />;
  return <EstablishmentForm establishment={establishment} />;
}

function EstablishmentForm({
  establishment,
}: {
  establishment?: ManagedEstablishment;
}): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(establishmentStrings);
  const mutate = useRouteMutation();
  const establishmentId = useRecordId(establishment);

  async function saveEstablishment(fields: EstablishmentFields): Promise<void> {
    await mutate(adminRoutes.saveEstablishment, { ...fields, establishmentId });
    navigation.popTo('AdminEstablishment', { establishmentId });
  }

  return (
    <FormScreen
      title={establishment ? strings.edit : strings.create}
      initialValues={{ name: establishment?.name ?? '', kind: establishment?.kind ?? '' }}
      parseValues={(values) => establishmentFieldsSchema.safeParse(values)}
      onSubmit={saveEstablishment}
    >
      <Section>
        <FormTextField name="name" label={strings.name} />
        <FormChoiceField name="kind" label={strings.kind} choices={listChoices(strings.kinds)} />
      </Section>
    </FormScreen>
  );
}
