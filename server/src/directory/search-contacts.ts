import { splitFoldedWords } from '@tele/contract/common';
import { professionSchema, type Contact, type Profession } from '@tele/contract/directory';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../platform/database/connection';
import { IS_ACTIVE_CLINICIAN } from './professionals';

const PAGE_SIZE = 50;
const MAX_SEARCH_WORDS = 8;

/** Folded, in both languages and both genders. */
const WORDS_BY_PROFESSION: Record<Profession, string[]> = {
  doctor: ['doctor', 'physician', 'medecin', 'docteur'],
  nurse: ['nurse', 'infirmiere', 'ide'],
  midwife: ['midwife', 'sage', 'femme', 'maieuticien'],
  pharmacist: ['pharmacist', 'pharmacienne'],
  physiotherapist: ['physiotherapist', 'kinesitherapeute'],
  radiographer: ['radiographer', 'manipulateur', 'manipulatrice'],
  other: [],
};

/** Every word of `search` must match. Without one, lists the user's own establishment. */
export async function searchContacts(
  db: Database,
  user: { id: string; establishmentId: string },
  search: string,
): Promise<{ contacts: Contact[]; hasMore: boolean }> {
  const words = splitFoldedWords(search).slice(0, MAX_SEARCH_WORDS);
  const groupNames = sql<string[]>`array(
    select name from group_members join expert_groups on expert_groups.id = group_id
    where user_id = users.id order by name
  )`;
  const conditions =
    words.length > 0
      ? await Promise.all(words.map((word) => buildWordCondition(db, word)))
      : [sql<SqlBool>`users.establishment_id = ${user.establishmentId}`];

  const contacts = await db
    .selectFrom('users')
    .innerJoin('establishments', 'establishments.id', 'users.establishmentId')
    .select(['users.id', 'displayName', 'profession', 'establishments.name as establishmentName'])
    .select(groupNames.as('groupNames'))
    .where((eb) => eb.and([IS_ACTIVE_CLINICIAN, ...conditions]))
    .where('users.id', '<>', user.id)
    .orderBy(sql`users.name_words`)
    .limit(PAGE_SIZE + 1)
    .execute();
  return { contacts: contacts.slice(0, PAGE_SIZE), hasMore: contacts.length > PAGE_SIZE };
}

/** The ids are read first: given as values, they let the planner choose among the indexes. */
async function buildWordCondition(db: Database, word: string): Promise<Expression<SqlBool>> {
  // A folded word holds only letters and digits, so it contains no LIKE wildcard.
  const pattern = `% ${word}%`;
  const { establishmentIds, memberIds } = await db
    .selectNoFrom([
      sql<string[]>`array(
        select id from establishments where name_words like ${pattern}
      )`.as('establishmentIds'),
      sql<string[]>`array(
        select user_id from group_members join expert_groups on id = group_id
        where name_words like ${pattern}
      )`.as('memberIds'),
    ])
    .executeTakeFirstOrThrow();
  const professions = professionSchema.options.filter((profession) =>
    WORDS_BY_PROFESSION[profession].some((professionWord) => professionWord.startsWith(word)),
  );
  return sql`(
    users.name_words like ${pattern} or users.profession = any(${professions})
    or users.establishment_id = any(${establishmentIds}) or users.id = any(${memberIds})
  )`;
}
