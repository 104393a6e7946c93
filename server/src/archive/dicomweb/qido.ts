import type { ArchiveFault, ArchiveLink } from '@tele/contract/archive';
import { SECOND_MS } from '@tele/contract/common';
import * as z from 'zod';
import { ArchiveError, fetchFromArchive, type ArchiveConnection } from './http';

const MAX_PAGE_BYTES = 16 * 1024 * 1024;
const CONNECTION_TEST_TIMEOUT_MS = 8 * SECOND_MS;

const matchSchema = z.record(z.string(), z.object({ Value: z.array(z.unknown()).nullish() }));
/** One result in the DICOM JSON model, by tag. */
export type QidoMatch = z.infer<typeof matchSchema>;

export async function fetchMatchPage(
  connection: ArchiveConnection,
  path: string,
  parameters: Record<string, string>,
): Promise<QidoMatch[]> {
  const query = Object.entries(parameters).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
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

/** Searches for an ID that no patient has, so the test reads no patient data. */
export async function testArchiveConnection(link: ArchiveLink): Promise<'ok' | ArchiveFault> {
  const connection = { ...link, idleTimeoutMs: CONNECTION_TEST_TIMEOUT_MS };
  try {
    await fetchMatchPage(connection, 'studies', { PatientID: 'CONNECTION-TEST', limit: '1' });
    return 'ok';
  } catch (error) {
    if (error instanceof ArchiveError) return error.fault;
    throw error;
  }
}
