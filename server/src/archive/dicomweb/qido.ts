import { uidSchema, type ArchiveFault, type ArchiveLink } from '@tele/contract/archive';
import { SECOND_MS } from '@tele/contract/common';
import * as z from 'zod';
import { readText, type Dataset, type Keyword } from '../dicom/dataset';
import { ArchiveError, fetchFromArchive, type ArchiveConnection } from './http';

const PAGE_SIZE = 500;
const MAX_MATCH_COUNT = 20_000;
const MAX_PAGE_BYTES = 16 * 1024 * 1024;
/** For a query that a user waits for. It ends before the app's own timeout does. */
export const INTERACTIVE_TIMEOUT_MS = 8 * SECOND_MS;

const matchSchema = z.record(z.string(), z.object({ Value: z.array(z.unknown()).nullish() }));

export async function fetchMatchPage(
  connection: ArchiveConnection,
  path: string,
  parameters: Record<string, string>,
): Promise<Dataset[]> {
  const query = Object.entries(parameters).map(
    ([name, value]) => `${name}=${encodeQueryValue(value)}`,
  );
  const { body } = await fetchFromArchive(connection, {
    path: `${path}?${query.join('&')}`,
    accept: 'application/dicom+json',
    maxBytes: MAX_PAGE_BYTES,
  });
  if (body.length === 0) return [];
  try {
    return z.array(matchSchema).parse(JSON.parse(body.toString()));
  } catch {
    throw new ArchiveError('archiveInvalidResponse', 'The response is not DICOM JSON');
  }
}

/** Orthanc 1.10 does not decode a query, so the characters that need no escape stay as they are. */
function encodeQueryValue(value: string): string {
  return encodeURIComponent(value).replace(/%(2C|2F|3A)/g, (escape) => decodeURIComponent(escape));
}

/**
 * Pages until no new `uidKeyword` appears. An archive can cap a page below the requested limit
 * without a warning, or ignore the offset.
 */
export async function fetchAllMatches(
  connection: ArchiveConnection,
  path: string,
  parameters: Record<string, string>,
  uidKeyword: Keyword,
): Promise<Dataset[]> {
  const matchesByUid = new Map<string, Dataset>();
  let offset = 0;
  let previousCount: number;
  do {
    previousCount = matchesByUid.size;
    const paging = { limit: String(PAGE_SIZE), offset: String(offset) };
    const page = await fetchMatchPage(connection, path, { ...parameters, ...paging });
    for (const match of page) matchesByUid.set(readText(match, uidKeyword), match);
    offset += page.length;
    if (offset > MAX_MATCH_COUNT) {
      throw new ArchiveError('archiveInvalidResponse', `More than ${MAX_MATCH_COUNT} matches`);
    }
  } while (matchesByUid.size > previousCount);

  if (!z.array(uidSchema).safeParse([...matchesByUid.keys()]).success) {
    throw new ArchiveError('archiveInvalidResponse', `A match has no valid ${uidKeyword}`);
  }
  return [...matchesByUid.values()];
}

/** Searches for an ID that no patient has, so the test reads no patient data. */
export async function testArchiveConnection(link: ArchiveLink): Promise<'ok' | ArchiveFault> {
  const connection = { ...link, idleTimeoutMs: INTERACTIVE_TIMEOUT_MS };
  try {
    await fetchMatchPage(connection, 'studies', { PatientID: 'CONNECTION-TEST', limit: '1' });
    return 'ok';
  } catch (error) {
    if (error instanceof ArchiveError) return error.fault;
    throw error;
  }
}
