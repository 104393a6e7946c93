import { adminRoutes } from '@tele/contract/admin';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useRouteQuery } from '../../../sync/route-queries';
import { listChoices } from '../../../ui/ChoiceField';
import { FormChoiceField, FormTextField } from '../../../ui/form';
import { QueryState } from '../../../ui/QueryState';
import { Section } from '../../../ui/Section';
import { directoryStrings } from '../../directory/strings';
import { SearchableChoiceField } from '../forms/SearchableChoiceField';
import { userStrings } from './strings';

/** The identifier and the role of an account that `isActivated` cannot change. */
export function UserFormFields({ isActivated }: { isActivated: boolean }): ReactElement {
  const strings = useStrings(userStrings);
  const { professions } = useStrings(directoryStrings);
  return (
    <>
      <Section>
        <FormTextField
          name="displayName"
          label={strings.name}
          hint={strings.nameHint}
          autoCapitalize="words"
        />
        <FormTextField name="email" label={strings.email} inputMode="email" autoCapitalize="none" />
        {!isActivated && (
          <FormTextField
            name="identifier"
            label={strings.identifier}
            hint={strings.identifierHint}
            isOptional
            autoCapitalize="none"
          />
        )}
        <FormTextField name="phone" label={strings.phone} isOptional inputMode="tel" />
        <FormChoiceField
          name="language"
          label={strings.language}
          choices={listChoices({ en: 'English', fr: 'Français' })}
        />
      </Section>
      <Section>
        {!isActivated && (
          <FormChoiceField
            name="role"
            label={strings.role}
            hint={strings.roleHint}
            choices={listChoices(strings.roles)}
          />
        )}
        <FormChoiceField
          name="profession"
          label={strings.profession}
          choices={listChoices(professions)}
        />
        <EstablishmentField label={strings.establishment} />
      </Section>
    </>
  );
}

function EstablishmentField({ label }: { label: string }): ReactElement {
  const query = useRouteQuery(adminRoutes.listEstablishments, {});
  if (!query.data) return <QueryState query={query} />;
  const choices = query.data.establishments.map(({ id, name }) => ({ value: id, label: name }));
  return <SearchableChoiceField name="establishmentId" label={label} choices={choices} />;
}
