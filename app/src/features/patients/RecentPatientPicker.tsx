import { formatPatientName, getPatientSearchText, type Patient } from '@tele/contract/patients';
import { uniqBy } from 'es-toolkit/array';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useStrings } from '../../i18n/language';
import { Button } from '../../ui/Button';
import { Dialog, DialogList } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { convertPatientToForm, type PatientFormValues } from './patient-form';
import { usePatientTraitsFormatter } from './PatientBand';
import { patientStrings } from './strings';
import { useOwnPatients } from './use-own-patients';

const MAX_RECENT_PATIENTS = 20;

/**
 * Passes a copy of the identity with a new id. If the wrong patient is picked and then corrected,
 * the earlier file and its photos keep their own identity.
 */
export function RecentPatientPicker({
  otherPatients = [],
  onPick,
}: {
  /** Listed before the patients of the user's requests. */
  otherPatients?: Patient[];
  onPick: (patient: PatientFormValues) => void;
}): ReactNode {
  const strings = useStrings(patientStrings);
  const formatTraits = usePatientTraitsFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const identifiedPatients = [...otherPatients, ...useOwnPatients()].filter(
    (patient) => !patient.isProvisional,
  );
  if (identifiedPatients.length === 0) return null;

  return (
    <>
      <Button
        label={strings.recentPatients}
        icon={Users}
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={strings.recentPatients} onDismiss={() => setIsOpen(false)}>
          <DialogList>
            {uniqBy(identifiedPatients, getPatientSearchText)
              .slice(0, MAX_RECENT_PATIENTS)
              .map((patient) => (
                <ListRow
                  key={patient.id}
                  title={formatPatientName(patient)}
                  subtitle={formatTraits(patient)}
                  onPress={() => {
                    onPick(convertPatientToForm({ ...patient, id: generateUuid() }));
                    setIsOpen(false);
                  }}
                />
              ))}
          </DialogList>
        </Dialog>
      )}
    </>
  );
}
