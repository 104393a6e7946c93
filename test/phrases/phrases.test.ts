import { randomUUID } from 'node:crypto';
import { MAX_PHRASE_COUNT, phraseRoutes } from '@tele/contract/phrases';
import {
  appendPhrase,
  deletePhrase,
  listPhrases,
  phraseTable,
  savePhrase,
} from '../../app/src/features/phrases/phrases';
import { outboxTable } from '../../app/src/sync/outbox/entry';
import { createSampleWork } from '../../dev/sample/insert-cases';
import { runTransaction } from '../../server/src/platform/transaction';
import { eraseUser } from '../../server/src/privacy/erase-user';
import { insertAccount } from '../support/accounts';
import { registerCleanup } from '../support/cleanup';
import { startHeadlessApp, type HeadlessApp } from '../support/headless-app';
import { startRegion, type TestRegion } from '../support/region';
import { signIn } from '../support/user-client';

const stopAfterTest = registerCleanup();
let region: TestRegion;
let account: Awaited<ReturnType<typeof insertAccount>>;

beforeAll(async () => {
  region = await startRegion();
});
beforeEach(async () => {
  account = await insertAccount(region);
});
afterAll(() => region.stop());

function buildPhrase(text = 'Review in six weeks.') {
  return { id: randomUUID(), text };
}

function startDevice() {
  return stopAfterTest(startHeadlessApp(region, account.identifier));
}

function listDisplayedPhrases({ session: { store } }: HeadlessApp) {
  return listPhrases(store.listRows(phraseTable), store.listRows(outboxTable));
}

function insertPhrases(count: number) {
  const rows = Array.from({ length: count }, () => ({ ...buildPhrase(), userId: account.userId }));
  return region.db.insertInto('phrases').values(rows).execute();
}

test('edits and deletions reach the other device of the user', async () => {
  const phone = await startDevice();
  const desk = await startDevice();
  const [editedPhrase, deletedPhrase] = [buildPhrase(), buildPhrase()];
  await savePhrase(phone.session, editedPhrase);
  await savePhrase(phone.session, deletedPhrase);
  await phone.waitUntilSynced();

  await savePhrase(desk.session, { ...editedPhrase, text: 'Review in a year.' });
  await deletePhrase(desk.session, deletedPhrase.id);
  await desk.waitUntilSynced();
  await phone.waitUntilSynced();

  expect(listDisplayedPhrases(phone)).toEqual([{ ...editedPhrase, text: 'Review in a year.' }]);
});

test('a phrase that is saved offline is listed at once', async () => {
  const phone = await startDevice();
  const phrase = buildPhrase();
  phone.setOffline(true);

  await savePhrase(phone.session, phrase);

  expect(listDisplayedPhrases(phone)).toEqual([phrase]);
});

test('a colleague receives none of the phrases', async () => {
  await insertPhrases(1);

  const colleague = await stopAfterTest(startHeadlessApp(region, 'gp'));
  await colleague.waitUntilSynced();

  expect(listDisplayedPhrases(colleague)).toEqual([]);
});

test('a phrase beyond the limit is refused', async () => {
  await insertPhrases(MAX_PHRASE_COUNT);
  const client = await signIn(region, account.identifier);

  await expect(
    client.sendCommand(phraseRoutes.savePhrase, { phrase: buildPhrase() }),
  ).rejects.toMatchObject({ code: 'tooManyPhrases' });
});

test('erasing an account deletes its phrases', async () => {
  await insertPhrases(1);

  await runTransaction(region.server.context, (work) =>
    eraseUser(createSampleWork(work, region, 'admin'), account.userId),
  );

  const owners = await region.db.selectFrom('phrases').select('userId').execute();
  expect(owners).not.toContainEqual({ userId: account.userId });
});

test.each([
  ['', 'Review.'],
  ['Benign.', 'Benign.\nReview.'],
  ['Benign. ', 'Benign. Review.'],
])('a phrase appended to %j gives %j', (text, expected) => {
  expect(appendPhrase(text, buildPhrase('Review.'))).toBe(expected);
});
