import type { Patient } from '@tele/contract/patients';
import { FormikProvider, useFormik } from 'formik';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { useAppNavigation } from '../../runtime/navigation';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useSession } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { convertToFormikErrors } from '../../ui/form';
import { LeaveGuard } from '../../ui/LeaveGuard';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { createEmptyPatientForm, parsePatientForm } from '../patients/patient-form';
import { PatientFields } from '../patients/PatientFields';
import { RecentPatientPicker } from '../patients/RecentPatientPicker';
import { patientStrings } from '../patients/strings';
import { saveRoundItem } from './round-items';
import { roundStrings } from './strings';
import { useRoundItems } from './use-round-items';

/** Creates the item `itemId` for a picked or typed patient, then opens the camera. */
export function RoundPatientForm({ itemId }: { itemId: string }): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const strings = { ...useStrings(patientStrings), ...useStrings(roundStrings) };
  const roundPatients = useRoundItems().map(({ patient }) => patient);
  const [initialValues] = useState(() => ({ patient: createEmptyPatientForm() }));
  const { feed } = session;

  const creation = useAsyncAction(async (patient: Patient) => {
    await saveRoundItem(session, {
      id: itemId,
      patient,
      note: '',
      createdAt: feed.getServerTime().toISOString(),
    });
    navigation.navigate('RoundCamera', { itemId });
  });
  const form = useFormik({
    initialValues,
    validate: ({ patient }) =>
      convertToFormikErrors(parsePatientForm(patient, feed.getServerTime()).errors),
    onSubmit({ patient }) {
      const { value } = parsePatientForm(patient, feed.getServerTime());
      if (value) creation.run(value);
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen
        title={strings.title}
        onBack={() => navigation.goBack()}
        footer={
          <>
            <Banner tone="danger" message={creation.errorMessage} />
            <Button
              label={strings.takePhotos}
              icon={Camera}
              onPress={() => void form.submitForm()}
            />
          </>
        }
      >
        <Section
          title={strings.patient}
          action={
            <RecentPatientPicker
              otherPatients={roundPatients}
              onPick={(patient) => void form.setValues({ patient })}
            />
          }
        >
          <PatientFields />
        </Section>
      </Screen>
      {form.dirty && <LeaveGuard question={strings.leaveTitle} />}
    </FormikProvider>
  );
}
