import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import type { SlotProps } from '../../../runtime/feature';
import { useRow, useSession } from '../../../sync/hooks';
import { defineMemoryTable, deleteRow, putRow } from '../../../sync/tables';
import type { UserSession } from '../../../sync/user-session';
import { convertPatientToForm, type PatientFormValues } from '../../patients/patient-form';
import { sendPatientCorrection, type PatientCorrection } from '../../patients/send-correction';
import { draftTable } from '../../requests/tables';

/** By draft id. The draft's form stays mounted under the import screen, with its own values. */
const adoptedIdentityTable = defineMemoryTable<PatientFormValues>('adoptedIdentity');

/** Replaces the provisional identity of a draft, or corrects that of a sent request. */
export function adoptIdentity(
  session: UserSession,
  requestId: string,
  correction: PatientCorrection,
): Promise<void> {
  const { store } = session;
  const { patientId, identity } = correction;
  const draft = store.getRow(draftTable, requestId);
  if (!draft) return sendPatientCorrection(session, correction);
  const patient = convertPatientToForm({ ...identity, id: patientId, isProvisional: false });
  return store.write([
    putRow(draftTable, requestId, { ...draft, patient }),
    putRow(adoptedIdentityTable, requestId, patient),
  ]);
}

/** Copies an adopted identity into the draft's form. */
export function AdoptedIdentityReceiver({ draft }: SlotProps['draftSection']): null {
  const { store } = useSession();
  const { setFieldValue } = useFormikContext();
  const patient = useRow(adoptedIdentityTable, draft.id);
  useEffect(() => {
    if (!patient) return;
    void setFieldValue('patient', patient);
    void store.write([deleteRow(adoptedIdentityTable, draft.id)]);
  }, [store, setFieldValue, draft.id, patient]);
  return null;
}
