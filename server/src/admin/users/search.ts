import { splitFoldedWords } from '@tele/contract/common';
import { sql, type Expression, type SqlBool } from 'kysely';

export const USER_NAME_ORDER = sql`users.name_words, users.id`;

/** Matches the rows of `users` that follow `afterId` in `USER_NAME_ORDER` and hold `search`. */
export function matchUserSearch(query: { search: string; afterId?: string }): Expression<SqlBool> {
  const { search, afterId } = query;
  // Folded words hold only letters and digits, so they contain no LIKE wildcard.
  const patterns = splitFoldedWords(search).map((word) => `%${word}%`);
  const hasEveryWord = sql<SqlBool>`
    concat_ws(' ', users.name_words, users.identifier, users.email) like all(${patterns})`;
  if (!afterId) return hasEveryWord;
  const afterName = sql`(select name_words from users where id = ${afterId})`;
  return sql`${hasEveryWord} and (${USER_NAME_ORDER}) > (${afterName}, ${afterId})`;
}
