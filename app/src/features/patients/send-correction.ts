import { patientRoutes, type PatientIdentity } from '@tele/contract/patients';
import type { UserSession } from '../../sync/user-session';
import { listQueuedRequests } from '../requests/draft/send-draft';
import { getEnqueueOptions } from '../requests/enqueue-options';
import { requestTable } from '../requests/tables';

export interface PatientCorrection {
  patientId: string;
  identity: PatientIdentity;
}

/**
 * A correction joins the stream of the patient's request: the server refuses it before the request,
 * and refuses images of the corrected identity before it.
 */
export function sendPatientCorrection(
  { store, outbox }: UserSession,
  correction: PatientCorrection,
): Promise<void> {
  const { patientId } = correction;
  const request = [
    ...listQueuedRequests(store).map(({ input }) => input.request),
    ...store.listRows(requestTable),
  ].find(({ patient }) => patient.id === patientId);
  const options = request ? getEnqueueOptions(request) : { stream: `patient/${patientId}` };
  return outbox.enqueueCommand(patientRoutes.correctPatient, correction, options);
}
