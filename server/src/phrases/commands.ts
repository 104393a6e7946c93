import { ApiError } from '@tele/contract/api';
import { MAX_PHRASE_COUNT, phraseRecordType, type Phrase } from '@tele/contract/phrases';
import type { UserWork } from '../platform/context';
import { createNotFoundError } from '../platform/errors';

export async function savePhrase(work: UserWork, { phrase }: { phrase: Phrase }): Promise<void> {
  const userId = work.user.id;
  await work.db
    .insertInto('phrases')
    .values({ ...phrase, userId })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ text: phrase.text }).where('phrases.userId', '=', userId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('Phrase'));

  const { phraseCount } = await work.db
    .selectFrom('phrases')
    .select((eb) => eb.fn.countAll<number>().as('phraseCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (phraseCount > MAX_PHRASE_COUNT) {
    throw new ApiError(409, 'tooManyPhrases', `A user can save ${MAX_PHRASE_COUNT} phrases`);
  }
  work.feed.publishRecord(phraseRecordType, phrase.id, [userId]);
}

/** Another device may have deleted the phrase first, so a missing one is no error. */
export async function deletePhrase(
  work: UserWork,
  { phraseId }: { phraseId: string },
): Promise<void> {
  await work.db
    .deleteFrom('phrases')
    .where('id', '=', phraseId)
    .where('userId', '=', work.user.id)
    .execute();
  work.feed.publishRecord(phraseRecordType, phraseId, [work.user.id]);
}

export async function eraseUserPhrases(
  work: UserWork,
  { userId }: { userId: string },
): Promise<void> {
  await work.db.deleteFrom('phrases').where('userId', '=', userId).execute();
}
