import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@tele/contract/common';
import fc from 'fast-check';
import { reportClaims } from '../../app/src/features/attachments/report-claims';
import { sendDraft } from '../../app/src/features/requests/draft/send-draft';
import { outboxTable } from '../../app/src/sync/outbox/entry';
import { normalizePhoto } from '../../server/src/attachments/photos/normalize-photo';
import {
  createJpeg,
  downloadAttachment,
  getLocalDatabase,
  listAttachments,
  savePhoto,
} from './attachments';
import { startHeadlessApp, type HeadlessApp } from './headless-app';
import { startRegion, type TestRegion } from './region';
import { buildRequest } from './requests';
import { signIn } from './user-client';
import { waitUntil } from './wait-until';

const FAULTS = {
  async cutLink(app) {
    app.setOffline(true);
    await sleep(20);
    app.setOffline(false);
  },
  dropRequestResponse: (app) => app.proxy.dropNextResponse(/POST \/api\/requests /),
  dropChunkResponse: (app) => app.proxy.dropNextResponse(/\/chunks/),
  dropVerificationResponse: (app) => app.proxy.dropNextResponse(/\/verify /),
  dropPhotoResponse: (app) => app.proxy.dropNextResponse(/POST \/api\/attachments /),
  /** As in a crash, the writes that are still pending never reach the disk. */
  async restartApp(app) {
    const database = getLocalDatabase(app);
    database.writeError = new Error('The app was killed');
    await app.auth.stop();
    database.writeError = undefined;
    await app.auth.restoreSession();
  },
  restartServer: (_app, region) => region.restartServer(),
} satisfies Record<string, (app: HeadlessApp, region: TestRegion) => unknown>;

const faultArbitrary = fc.record({
  name: fc.constantFrom(...(Object.keys(FAULTS) as (keyof typeof FAULTS)[])),
  delayMs: fc.nat(40),
});
const planArbitrary = fc.record({
  faultsAfterEachPhoto: fc.array(fc.array(faultArbitrary, { maxLength: 1 }), {
    minLength: 2,
    maxLength: 4,
  }),
  faultsAfterSend: fc.array(faultArbitrary, { minLength: 1, maxLength: 3 }),
});

type FaultPlan = ReturnType<typeof generateFaultPlans>[number];

export function generateFaultPlans(seed: number, runCount: number) {
  return fc.sample(fc.noBias(planArbitrary), { seed, numRuns: runCount });
}

/** A nurse's app and a server, on which requests with photos are sent under faults. */
export async function startFaultRunner() {
  const region = await startRegion();
  const app = await startHeadlessApp(region, 'nurse', { sessionServices: [reportClaims] });
  const expert = await signIn(region, 'dermatologist');

  async function injectFaults(faults: FaultPlan['faultsAfterSend']) {
    for (const { name, delayMs } of faults) {
      await sleep(delayMs);
      await FAULTS[name](app, region);
    }
  }

  /** Nobody presses Retry: the device's clock only jumps over the backoff. */
  function waitForEmptyOutbox() {
    return waitUntil(() => {
      const entries = app.session.store.listRows(outboxTable);
      const isIdle = entries.every(({ state }) => state !== 'sending');
      if (isIdle) app.device.clock.advanceBy(2 * SECOND_MS);
      return entries.length === 0;
    });
  }

  async function countRows() {
    const counts = (['requests', 'attachments'] as const).map((table) =>
      region.db
        .selectFrom(table)
        .select((eb) => eb.fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow(),
    );
    return (await Promise.all(counts)).reduce((total, { count }) => total + count, 0);
  }

  async function countIntactPhotos(requestId: string, sourcesById: Map<string, Buffer>) {
    let intactCount = 0;
    for (const { id, uploadState } of await listAttachments(expert, requestId)) {
      const source = sourcesById.get(id);
      if (!source || uploadState !== 'uploaded') continue;
      const { jpeg } = await normalizePhoto(source);
      // DICOM pads the JPEG to an even length.
      if (jpeg.equals((await downloadAttachment(expert, id)).subarray(0, jpeg.length)))
        intactCount++;
    }
    return intactCount;
  }

  return {
    async runPlan({ faultsAfterEachPhoto, faultsAfterSend }: FaultPlan) {
      const initialRowCount = await countRows();
      const request = buildRequest(region, { type: 'derm' });
      const sourcesById = new Map<string, Buffer>();
      for (const faults of faultsAfterEachPhoto) {
        const jpeg = await createJpeg(400, 300);
        const { id } = await savePhoto(app, request.patient, { requestId: request.id }, jpeg);
        sourcesById.set(id, jpeg);
        await injectFaults(faults);
      }
      await sendDraft(app.session, request);
      await injectFaults(faultsAfterSend);
      await waitForEmptyOutbox();

      const expectedRowCount = initialRowCount + 1 + sourcesById.size;
      return {
        lost: sourcesById.size - (await countIntactPhotos(request.id, sourcesById)),
        duplicated: Math.max((await countRows()) - expectedRowCount, 0),
        leftOnDevice: getLocalDatabase(app).blobs.size,
      };
    },
    async stop() {
      await app.stop();
      await region.stop();
    },
  };
}
