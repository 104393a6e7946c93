import { randomUUID } from 'node:crypto';
import { savePortal, storePortalKey } from '../../server/src/portal/administration';
import { SAMPLE_PORTAL_KEY } from '../portal/sample-key';
import { createSampleWork, type SampleRegion } from './insert-cases';

export async function insertSamplePortal({ work, ids }: SampleRegion): Promise<void> {
  const adminWork = createSampleWork(work, ids, 'admin');
  const portalId = randomUUID();
  await savePortal(adminWork, { portalId, name: 'Portail ville-hôpital de Valmont' });
  await storePortalKey(adminWork, portalId, SAMPLE_PORTAL_KEY);
}
