import type { ServerContext } from '../../server/src/platform/context';
import { runTransaction } from '../../server/src/platform/transaction';
import { insertSampleCases } from './insert-cases';
import { insertSampleDirectory } from './insert-directory';

/** Loads the sample region, unless the database already has a user. */
export async function loadSampleRegion(context: ServerContext): Promise<void> {
  if (await context.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
  await runTransaction(context, async (work) => {
    const ids = await insertSampleDirectory(work);
    await insertSampleCases(work, ids);
  });
}
