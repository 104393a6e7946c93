import { adminRoutes } from '@tele/contract/admin';
import {
  archiveLinkSchema,
  type ArchiveCredentials,
  type ArchiveLink,
} from '@tele/contract/archive';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { useRouteMutation } from '../../../sync/route-queries';
import { listChoices } from '../../../ui/ChoiceField';
import { FormChoiceField, FormTextField } from '../../../ui/form';
import { Section } from '../../../ui/Section';
import { FormScreen } from '../forms/FormScreen';
import { MissingRecordScreen } from '../MissingRecordScreen';
import { archiveLinkStrings } from './strings';
import { useEstablishment } from './use-establishment';

export function ArchiveFormScreen({ route }: ScreenProps<'AdminArchiveForm'>): ReactElement {
  const { establishmentId } = route.params;
  const navigation = useAppNavigation();
  const strings = useStrings(archiveLinkStrings);
  const mutate = useRouteMutation();
  const { establishment, query } = useEstablishment(establishmentId);
  if (!establishment) return <MissingRecordScreen query={query} />;

  async function linkArchive(link: ArchiveLink): Promise<void> {
    await mutate(adminRoutes.linkArchive, { ...link, establishmentId });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={strings.title}
      initialValues={{
        url: establishment.archiveUrl ?? '',
        credentials: { scheme: 'basic', username: '', password: '', token: '' },
      }}
      parseValues={(values) => archiveLinkSchema.safeParse(values)}
      onSubmit={linkArchive}
    >
      <Section title={establishment.name}>
        <FormTextField
          name="url"
          label={strings.url}
          hint={strings.urlHint}
          inputMode="url"
          autoCapitalize="none"
        />
        <CredentialFields />
      </Section>
    </FormScreen>
  );
}

function CredentialFields(): ReactElement {
  const strings = useStrings(archiveLinkStrings);
  const [{ value: scheme }] = useField<ArchiveCredentials['scheme']>('credentials.scheme');
  // With any other `autoComplete`, a browser fills in the administrator's own password.
  const secretProps = {
    secureTextEntry: true,
    autoComplete: 'new-password',
    hint: strings.secretHint,
  } as const;
  return (
    <>
      <FormChoiceField
        name="credentials.scheme"
        label={strings.scheme}
        choices={listChoices(strings.schemes)}
      />
      {scheme === 'basic' && (
        <>
          <FormTextField
            name="credentials.username"
            label={strings.username}
            autoCapitalize="none"
          />
          <FormTextField name="credentials.password" label={strings.password} {...secretProps} />
        </>
      )}
      {scheme === 'bearer' && (
        <FormTextField name="credentials.token" label={strings.token} {...secretProps} />
      )}
    </>
  );
}
