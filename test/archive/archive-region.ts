import { randomUUID } from 'node:crypto';
import { archiveRoutes } from '@tele/contract/archive';
import { generateSeries } from '../../dev/stand-ins/archive/series';
import { linkArchive } from '../support/archive';
import { startRegion } from '../support/region';
import { buildPatient } from '../support/requests';
import { signIn } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

export type ArchiveRegion = Awaited<ReturnType<typeof startArchiveRegion>>;

/** A region whose `requester` has a linked archive, and whose `expert` receives the requests. */
export async function startArchiveRegion(overrides?: Parameters<typeof startRegion>[0]) {
  const region = await startRegion(overrides);
  await linkArchive(region);
  const expert = await signIn(region, 'internist');
  const readSeries = (attachmentId: string) =>
    expert.callRoute(archiveRoutes.getSeries, { attachmentId });
  return Object.assign(region, {
    expert,
    requester: await signIn(region, 'emergency'),
    addSeries(options: Partial<Parameters<typeof generateSeries>[0]> = {}) {
      const identity = buildPatient({ localId: randomUUID() });
      const series = generateSeries({ identity, instanceCount: 3, ...options });
      region.standIns.archive.addSeries(series);
      return series;
    },
    readSeries,
    /** Skips the backoff between attempts, and returns the series as the expert sees it. */
    finishImport: (attachmentId: string) =>
      waitUntil(async () => {
        await region.db
          .updateTable('jobs')
          .set({ runAt: new Date(0) })
          .where('key', '=', attachmentId)
          .execute();
        await region.server.jobs.runDueJobs();
        const record = await readSeries(attachmentId);
        return record.state !== 'importing' && record;
      }),
  });
}
