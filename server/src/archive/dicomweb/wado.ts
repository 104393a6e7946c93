import {
  ArchiveError,
  fetchFromArchive,
  type ArchiveConnection,
  type ArchiveResponse,
} from './http';
import { getSeriesPath, type SeriesUids } from './queries';

const MAX_INSTANCE_BYTES = 512 * 1024 * 1024;
const HEADER_END = '\r\n\r\n';

/** Returns the DICOM file in the transfer syntax in which the archive stores it. */
export async function retrieveInstance(
  connection: ArchiveConnection,
  uids: SeriesUids,
  instanceUid: string,
): Promise<Buffer> {
  const response = await fetchFromArchive(connection, {
    path: `${getSeriesPath(uids)}/instances/${instanceUid}`,
    accept: 'multipart/related; type="application/dicom"; transfer-syntax=*',
    maxBytes: MAX_INSTANCE_BYTES,
  });
  return extractOnlyPart(response);
}

/** The closing delimiter proves that the response was not cut short. */
function extractOnlyPart({ headers, body }: ArchiveResponse): Buffer {
  const boundary = /boundary="?([^";]+)/i.exec(headers.get('content-type') ?? '')?.[1];
  const headerEnd = body.indexOf(HEADER_END, body.indexOf(`--${boundary}`));
  const partEnd = body.lastIndexOf(`\r\n--${boundary}--`);
  if (!boundary || headerEnd < 0 || partEnd < headerEnd) {
    throw new ArchiveError('archiveInvalidResponse', 'The response is not a whole multipart body');
  }
  return body.subarray(headerEnd + HEADER_END.length, partEnd);
}
