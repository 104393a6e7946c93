import type { Patient } from '@tele/contract/patients';
import { useRow, useSession } from '../../sync/hooks';
import { parsePatientForm } from '../patients/patient-form';
import { replyDraftTable } from '../requests/case/reply-drafts';
import { useCase } from '../requests/case/use-case';
import { draftTable } from '../requests/tables';

/** The patient of the draft `requestId`, or of the request whose Add info is being written. */
export function useAttachmentPatient(requestId: string): Patient | undefined {
  const { feed } = useSession();
  const draft = useRow(draftTable, requestId);
  const isAddingInfo = useRow(replyDraftTable, requestId)?.kind === 'info';
  const request = useCase(requestId)?.request;
  const draftPatient = draft && parsePatientForm(draft.patient, feed.getServerTime()).value;
  return draftPatient ?? (isAddingInfo ? request?.patient : undefined);
}
