import { parseTypedDate } from '@tele/contract/common';
import { patientQuerySchema, type PatientQuery } from '@tele/contract/privacy';
import { FormikProvider, useFormik } from 'formik';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import { buildParsedForm, type ParsedForm } from '../../../runtime/parsed-form';
import { useSession } from '../../../sync/hooks';
import { Button } from '../../../ui/Button';
import { convertToFormikErrors, FormTextField } from '../../../ui/form';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { patientStrings } from '../../patients/strings';
import { auditStrings } from './strings';

interface Props {
  tabs: ReactNode;
  onSearch: (query: PatientQuery) => void;
}

export function PatientSearch({ tabs, onSearch }: Props): ReactElement {
  const { feed } = useSession();
  const strings = useStrings(auditStrings);
  const labels = useStrings(patientStrings);
  const form = useFormik({
    initialValues: { patient: { lastName: '', firstName: '', birthDate: '' } },
    validate: ({ patient }) =>
      convertToFormikErrors(parseQuery(patient, feed.getServerTime()).errors),
    onSubmit({ patient }) {
      const { value } = parseQuery(patient, feed.getServerTime());
      if (value) onSearch(value);
    },
  });
  const submitForm = (): void => void form.submitForm();

  return (
    <FormikProvider value={form}>
      <Screen
        title={strings.title}
        pinned={tabs}
        footer={<Button label={strings.search} icon={Search} onPress={submitForm} />}
      >
        <Section>
          <Text color="muted">{strings.patientHelp}</Text>
          <FormTextField name="patient.lastName" label={labels.lastName} autoCapitalize="words" />
          <FormTextField
            name="patient.firstName"
            label={labels.firstName}
            isOptional
            autoCapitalize="words"
          />
          <FormTextField
            name="patient.birthDate"
            label={labels.birthDate}
            placeholder={labels.datePlaceholder}
            keyboardType="numbers-and-punctuation"
            onSubmitEditing={submitForm}
          />
        </Section>
      </Screen>
    </FormikProvider>
  );
}

function parseQuery(typedQuery: PatientQuery, now: Date): ParsedForm<PatientQuery> {
  const { date: birthDate, error } = parseTypedDate(typedQuery.birthDate, now);
  const result = patientQuerySchema.safeParse({ ...typedQuery, birthDate });
  return buildParsedForm('patient', result, { birthDate: error });
}
