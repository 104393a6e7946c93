import { patientIdentitySchema, type Patient } from '@tele/contract/patients';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { useErrorCodeFormatter } from '../../runtime/labels';
import { useAppNavigation, type ScreenProps } from '../../runtime/navigation';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useSession } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { convertToFormikErrors } from '../../ui/form';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { clearProvisionalIdentity, convertPatientToForm, parsePatientForm } from './patient-form';
import { PatientBand } from './PatientBand';
import { PatientFields } from './PatientFields';
import { sendPatientCorrection } from './send-correction';
import { patientStrings } from './strings';
import { useOwnPatients } from './use-own-patients';

export function CorrectPatientScreen({ route }: ScreenProps<'CorrectPatient'>): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(patientStrings);
  const formatErrorCode = useErrorCodeFormatter();
  const patient = useOwnPatients().find(({ id }) => id === route.params.patientId);
  if (patient) return <CorrectionForm patient={patient} />;
  return (
    <Screen title={strings.correctIdentity} onBack={() => navigation.goBack()}>
      <Banner message={formatErrorCode('notFound')} />
    </Screen>
  );
}

function CorrectionForm({ patient }: { patient: Patient }): ReactElement {
  const navigation = useAppNavigation();
  const session = useSession();
  const { feed } = session;
  const strings = useStrings(patientStrings);
  const correction = useAsyncAction(async (correctedPatient: Patient) => {
    await sendPatientCorrection(session, {
      patientId: patient.id,
      identity: patientIdentitySchema.parse(correctedPatient),
    });
    navigation.goBack();
  });
  const form = useFormik({
    initialValues: { patient: clearProvisionalIdentity(convertPatientToForm(patient)) },
    validate: (values) =>
      convertToFormikErrors(parsePatientForm(values.patient, feed.getServerTime()).errors),
    onSubmit(values) {
      const { value } = parsePatientForm(values.patient, feed.getServerTime());
      if (value) correction.run(value);
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen
        title={strings.correctIdentity}
        onBack={() => navigation.goBack()}
        pinned={<PatientBand patient={patient} />}
        footer={
          <>
            <Banner tone="danger" message={correction.errorMessage} />
            <Button
              label={strings.saveCorrection}
              isDisabled={!form.dirty}
              onPress={() => void form.submitForm()}
            />
          </>
        }
      >
        <Section>
          <Text color="muted">{strings.correctionHelp}</Text>
          <PatientFields />
        </Section>
      </Screen>
    </FormikProvider>
  );
}
