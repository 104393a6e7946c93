import type { RequestContent } from '@tele/contract/requests';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useSession } from '../../../sync/hooks';
import { Button } from '../../../ui/Button';
import { ChoiceField, listChoices } from '../../../ui/ChoiceField';
import { FormChoiceField } from '../../../ui/form';
import {
  clearProvisionalIdentity,
  parsePatientForm,
  type PatientFormValues,
} from '../../patients/patient-form';
import { PatientBand } from '../../patients/PatientBand';
import { PatientFields } from '../../patients/PatientFields';
import { patientStrings } from '../../patients/strings';
import { buildProvisionalPatient } from './provisional-identity';
import { strokeStrings } from './strings';

interface FormValues {
  patient: PatientFormValues;
  consent: RequestContent['consent'] | null;
}

const AGE_CHOICES = [20, 30, 40, 50, 60, 70, 80, 90].map((value) => ({
  value,
  label: `≈ ${value}`,
}));

/** The patient's identity, or one tap on an estimated age for a provisional one. */
export function StrokePatientFields(): ReactElement {
  const { feed } = useSession();
  const strings = { ...useStrings(patientStrings), ...useStrings(strokeStrings) };
  const { values, setValues, setFieldValue } = useFormikContext<FormValues>();
  const form = values.patient;
  const isBlank = form.lastName === '' && form.firstName === '' && form.birthDate === '';
  const patient = parsePatientForm(form, feed.getServerTime()).value;

  function fillProvisionalIdentity(estimatedAge: number): void {
    const options = {
      lastName: strings.provisionalLastName,
      estimatedAge,
      now: feed.getServerTime(),
    };
    // A patient who cannot give a name cannot be asked for consent either.
    const consent = values.consent ?? 'emergency';
    void setValues({ ...values, consent, patient: buildProvisionalPatient(form, options) });
  }

  function clearIdentity(): void {
    void setFieldValue('patient', clearProvisionalIdentity(form));
  }

  if (patient?.isProvisional) {
    return (
      <>
        <PatientBand patient={patient} />
        <FormChoiceField
          name="patient.sex"
          label={strings.sex}
          choices={listChoices(strings.sexes)}
        />
        <Button label={strings.changeIdentity} variant="plain" onPress={clearIdentity} />
      </>
    );
  }
  return (
    <>
      {isBlank && (
        <ChoiceField
          label={strings.estimatedAge}
          layout="fourColumns"
          choices={AGE_CHOICES}
          value={undefined}
          onChange={fillProvisionalIdentity}
        />
      )}
      <PatientFields />
    </>
  );
}
