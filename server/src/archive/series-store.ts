import type { SeriesManifest } from '@tele/contract/archive';
import type { Database } from '../platform/database/connection';
import { getSeriesState, selectSeries } from './series-records';

export function getPackKey(storageKey: string, packIndex: number): string {
  return `${storageKey}/packs/${packIndex}`;
}

export function getOriginalKey(storageKey: string, instanceIndex: number): string {
  return `${storageKey}/originals/${instanceIndex}`;
}

/**
 * Returns undefined unless the series is ready and still matches the patient of its request.
 * It does not check access.
 */
export async function loadSeriesManifest(
  db: Database,
  attachmentId: string,
): Promise<{ manifest: SeriesManifest; storageKey: string } | undefined> {
  const row = await selectSeries(db)
    .select(['storageKey', 'manifest'])
    .where('attachmentId', '=', attachmentId)
    .executeTakeFirst();
  if (!row?.manifest || !row.storageKey || getSeriesState(row) !== 'ready') return undefined;
  return { manifest: row.manifest, storageKey: row.storageKey };
}
