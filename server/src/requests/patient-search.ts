import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../platform/database/connection';
import { matchAnyId } from '../platform/database/expressions';

/** The trigram index cannot look up a shorter word. */
const MIN_INDEXED_WORD_LENGTH = 3;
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
  if (foldedWords.some((word) => word.length >= MIN_INDEXED_WORD_LENGTH)) {
    const { rows } = await sql<{ id: string }>`
      select id from patients where ${matchesWords} limit ${MAX_PATIENT_CANDIDATES + 1}
    `.execute(db);
    if (rows.length <= MAX_PATIENT_CANDIDATES) {
      return sql`patient_id = ${matchAnyId(rows.map((row) => row.id))}`;
    }
  }
  return sql`(select ${matchesWords} from patients where patients.id = patient_id)`;
}
