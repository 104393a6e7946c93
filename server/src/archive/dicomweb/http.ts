import { ApiError } from '@tele/contract/api';
import type { ArchiveCredentials, ArchiveFault, ArchiveLink } from '@tele/contract/archive';

export interface ArchiveConnection extends ArchiveLink {
  /** The longest wait for the next bytes of a response. A slow but steady archive succeeds. */
  idleTimeoutMs: number;
  signal?: AbortSignal;
}

export interface ArchiveResponse {
  headers: Headers;
  body: Buffer<ArrayBuffer>;
}

/** Its message never holds the requested URL, whose query can identify a patient. */
export class ArchiveError extends ApiError {
  constructor(
    readonly fault: ArchiveFault,
    message: string,
  ) {
    super(502, fault, message);
  }
}

/** Sends a GET for `resource.path`, which is relative to the DICOMweb root. */
export async function fetchFromArchive(
  connection: ArchiveConnection,
  resource: { path: string; accept: string; maxBytes: number },
): Promise<ArchiveResponse> {
  const idleController = new AbortController();
  const idleTimer = setTimeout(() => idleController.abort(), connection.idleTimeoutMs);
  try {
    const response = await fetch(`${connection.url.replace(/\/$/, '')}/${resource.path}`, {
      headers: { accept: resource.accept, ...buildAuthorization(connection.credentials) },
      // A redirect could send the server to an address that no administrator chose.
      redirect: 'manual',
      signal: AbortSignal.any([idleController.signal, connection.signal ?? []].flat()),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw createStatusError(response.status);
    }
    const body = await readBody(response, resource.maxBytes, () => idleTimer.refresh());
    return { headers: response.headers, body };
  } catch (error) {
    connection.signal?.throwIfAborted();
    if (error instanceof ArchiveError) throw error;
    throw idleController.signal.aborted
      ? new ArchiveError('archiveTimeout', `No data for ${connection.idleTimeoutMs} ms`)
      : new ArchiveError('archiveUnreachable', 'The connection to the archive failed');
  } finally {
    clearTimeout(idleTimer);
  }
}

function buildAuthorization(credentials: ArchiveCredentials): Record<string, string> {
  switch (credentials.scheme) {
    case 'none':
      return {};
    case 'bearer':
      return { authorization: `Bearer ${credentials.token}` };
    case 'basic': {
      const userPass = Buffer.from(`${credentials.username}:${credentials.password}`);
      return { authorization: `Basic ${userPass.toString('base64')}` };
    }
  }
}

function createStatusError(status: number): ArchiveError {
  const message = `The archive answered with status ${status}`;
  if (status === 401 || status === 403) return new ArchiveError('archiveUnauthorized', message);
  if (status === 429 || status >= 500) return new ArchiveError('archiveUnreachable', message);
  return new ArchiveError('archiveInvalidResponse', message);
}

async function readBody(
  response: Response,
  maxBytes: number,
  onChunk: () => void,
): Promise<Buffer<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    onChunk();
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new ArchiveError('archiveInvalidResponse', `The response exceeds ${maxBytes} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
