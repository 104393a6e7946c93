import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../platform/database/connection';
import { matchAnyId } from '../platform/database/expressions';

/** The lengths of the suffixes that `list_word_suffixes` indexes. */
const MIN_SUFFIX_LENGTH = 3;
const MAX_SUFFIX_LENGTH = 16;
export const MAX_PATIENT_CANDIDATES = 2000;

/**
 * A condition on `requests` that holds when the patient matches all of `foldedWords`. A rare name
 * is looked up in the index, since scanning for it would read a mailbox's whole history. A common
 * one is left to the scan, which soon fills a page.
 */
export async function buildPatientCondition(
  db: Database,
  foldedWords: string[],
): Promise<RawBuilder<unknown>> {
  // Folded words hold only letters and digits, so they contain no LIKE wildcard.
  const matchesWords = sql.join(
    foldedWords.map((word) => sql`search_text like ${`%${word}%`}`),
    sql` and `,
  );
  const suffixQuery = buildSuffixQuery(foldedWords);
  if (suffixQuery !== '') {
    const { rows } = await sql<{ id: string }>`
      select id from patients
      where list_word_suffixes(search_text) @@ ${suffixQuery}::tsquery and ${matchesWords}
      limit ${MAX_PATIENT_CANDIDATES + 1}
    `.execute(db);
    if (rows.length <= MAX_PATIENT_CANDIDATES) {
      return sql`patient_id = ${matchAnyId(rows.map((row) => row.id))}`;
    }
  }
  return sql`(select ${matchesWords} from patients where patients.id = patient_id)`;
}

/** A tsquery for those of `foldedWords` that the index can look up. It is empty without any. */
function buildSuffixQuery(foldedWords: string[]): string {
  return foldedWords
    .map((word) => [...word])
    .filter((characters) => characters.length >= MIN_SUFFIX_LENGTH)
    .map((characters) => `'${characters.slice(0, MAX_SUFFIX_LENGTH).join('')}':*`)
    .join(' & ');
}
