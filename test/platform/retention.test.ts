import { authRoutes } from '@tele/contract/auth';
import { DAY_MS } from '@tele/contract/common';
import { SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { startRegion } from '../support/region';
import { sendReply, sendRequest } from '../support/requests';
import { uploadBytes } from '../support/uploads';
import { signIn } from '../support/user-client';

const TEMPORARY_TABLES = [
  'feedEntries',
  'commandReceipts',
  'signInChallenges',
  'signInAttempts',
  'sessions',
  'uploads',
];
const rowCountsBefore = {};
let region;

async function countRows(table) {
  return (await region.db.selectFrom(table).selectAll().execute()).length;
}

beforeAll(async () => {
  region = await startRegion();
  const gp = await signIn(region, 'gp');
  const request = await sendRequest(region, gp, { urgency: 'urgent' });
  await sendReply(await signIn(region, 'internist'), request.id, 'opinion');
  await uploadBytes(gp, Buffer.from('An upload that no command uses'));
  await gp.callRoute(authRoutes.startSignIn, { identifier: 'nurse', password: SAMPLE_PASSWORD });
  for (const table of TEMPORARY_TABLES) rowCountsBefore[table] = await countRows(table);

  region.clock.advanceBy(121 * DAY_MS);
  await region.server.jobs.runDueJobs();
});
afterAll(() => region.stop());

test.each(TEMPORARY_TABLES)('the rows of %s are deleted within four months', async (table) => {
  expect(rowCountsBefore[table]).toBeGreaterThan(0);
  expect(await countRows(table)).toBe(0);
});

test('only recurring jobs remain once the work is done', async () => {
  const keys = await region.db.selectFrom('jobs').select('key').distinct().execute();

  expect(keys).toEqual([{ key: 'recurring' }]);
});
