import type { ServerContext } from '../../server/src/platform/context';
import { runTransaction } from '../../server/src/platform/transaction';
import type { StandIns } from '../stand-ins';
import { insertSampleArchive } from './insert-archive';
import { insertSampleCases } from './insert-cases';
import { insertSampleDirectory } from './insert-directory';
import { insertSampleMessages } from './insert-messages';
import { insertSamplePhotos } from './insert-photos';
import { insertSamplePortal } from './insert-portal';

/** Loads the sample region, unless the database already has a user. */
export async function loadSampleRegion(context: ServerContext, standIns: StandIns): Promise<void> {
  if (await context.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
  await runTransaction(context, async (work) => {
    const ids = await insertSampleDirectory(work);
    const region = { work, ids, standIns, requests: await insertSampleCases(work, ids) };
    await insertSamplePhotos(region);
    await insertSampleArchive(region);
    await insertSampleMessages(region);
    await insertSamplePortal(region);
  });
}
