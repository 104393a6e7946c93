import type { AttachmentDescriptor } from '@tele/contract/attachments';
import type { ExpertGroup } from '@tele/contract/directory';
import type { RoundItem } from '@tele/contract/rounds';
import { v4 as generateUuid } from 'uuid';
import { putRow } from '../../sync/tables';
import type { UserSession } from '../../sync/user-session';
import { buildSelection } from '../attachments/selections';
import { convertPatientToForm } from '../patients/patient-form';
import { createEmptyDraft } from '../requests/draft/request-draft';
import { draftTable } from '../requests/tables';

/**
 * Returns the draft's id. An item's first request takes the item's id, which marks the item as used
 * even when it has no photo. A further request is a separate file, with its own patient id.
 */
export async function createDraftFromItem(
  { store, feed }: UserSession,
  item: RoundItem & { attachments: AttachmentDescriptor[]; hasRequest: boolean },
  groups: ExpertGroup[],
): Promise<string> {
  const draftId = item.hasRequest ? generateUuid() : item.id;
  const patient = item.hasRequest ? { ...item.patient, id: generateUuid() } : item.patient;
  const draft = {
    ...createEmptyDraft(draftId, 'derm', groups, feed.getServerTime()),
    patient: convertPatientToForm(patient),
    history: item.note,
  };
  await store.write([
    putRow(draftTable, draftId, draft),
    ...item.attachments.map((attachment) => buildSelection(draftId, attachment)),
  ]);
  return draftId;
}
