import { blockLastInstance, sendRequestWithSeries } from '../support/archive';
import { registerCleanup } from '../support/cleanup';
import { startServerProcess } from '../support/server-process';
import { waitUntil } from '../support/wait-until';
import { startArchiveRegion, type ArchiveRegion } from './archive-region';

const stopAfterTest = registerCleanup();

/** Resolves while a server is waiting for the last of three instances. */
async function startBlockedImport(region: ArchiveRegion) {
  const series = region.addSeries();
  const block = blockLastInstance(series);
  const { attachmentId } = await sendRequestWithSeries(region, region.requester, series);
  await waitUntil(() => block.requestCount > 0);
  return { attachmentId, releaseInstance: block.release };
}

test('another server finishes the import of a killed process', async () => {
  const region = await stopAfterTest(startArchiveRegion());
  await region.server.jobs.stop();
  const importingProcess = await stopAfterTest(startServerProcess(region));
  const { attachmentId, releaseInstance } = await startBlockedImport(region);
  await region.restartServer();

  await importingProcess.stop();
  // Skips the wait for the killed process's lease to expire.
  await region.db
    .updateTable('jobs')
    .set({ leaseExpiresAt: new Date(0) })
    .where('key', '=', attachmentId)
    .execute();
  releaseInstance();

  expect(await region.finishImport(attachmentId)).toMatchObject({ state: 'ready', frameCount: 3 });
});

test('an import resumes after a restart', async () => {
  const region = await stopAfterTest(startArchiveRegion());
  const { attachmentId, releaseInstance } = await startBlockedImport(region);

  await region.restartServer();
  releaseInstance();

  expect(await region.finishImport(attachmentId)).toMatchObject({ state: 'ready', frameCount: 3 });
});

test('an archive that stops answering fails the import with a timeout', async () => {
  const region = await stopAfterTest(startArchiveRegion({ archiveTimeoutMs: 100 }));
  const series = region.addSeries({ instanceCount: 1 });
  blockLastInstance(series);

  const { attachmentId } = await sendRequestWithSeries(region, region.requester, series);

  expect((await region.finishImport(attachmentId)).failure).toMatchObject({
    code: 'archiveTimeout',
  });
});
