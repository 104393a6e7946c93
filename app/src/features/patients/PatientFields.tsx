import { HOUR_MS, parseTypedDate } from '@tele/contract/common';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { useServerTime } from '../../sync/hooks';
import { listChoices } from '../../ui/ChoiceField';
import { FormChoiceField, FormTextField } from '../../ui/form';
import type { PatientFormValues } from './patient-form';
import { useBirthDateFormatter } from './PatientBand';
import { patientStrings } from './strings';

/** Edits `values.patient` of the enclosing Formik form. */
export function PatientFields(): ReactElement {
  const strings = useStrings(patientStrings);
  const formatBirthDate = useBirthDateFormatter();
  const { values } = useFormikContext<{ patient: PatientFormValues }>();
  // Echoing the date with its month name exposes a swapped day and month.
  const { date } = parseTypedDate(values.patient.birthDate, useServerTime(HOUR_MS));
  return (
    <>
      <FormTextField name="patient.lastName" label={strings.lastName} autoCapitalize="words" />
      <FormTextField name="patient.firstName" label={strings.firstName} autoCapitalize="words" />
      <FormTextField
        name="patient.birthDate"
        label={strings.birthDate}
        placeholder={strings.datePlaceholder}
        hint={date ? formatBirthDate(date) : strings.dateHint}
        keyboardType="numbers-and-punctuation"
      />
      <FormChoiceField
        name="patient.sex"
        label={strings.sex}
        choices={listChoices(strings.sexes)}
      />
      <FormTextField
        name="patient.localId"
        label={strings.localId}
        isOptional
        autoCapitalize="characters"
      />
    </>
  );
}
