import { ApiError, isCommandRoute, type ErrorBody } from '@tele/contract/api';
import { routeTable } from '@tele/contract/routes';
import type { ApiClient } from '../api-client';
import { isUnauthenticatedError } from '../authenticated-client';
import type { Connection } from '../connection';
import type { Feed } from '../feed';
import type { Uploader } from '../uploads/uploader';
import type { SendResult } from './delivery-machine';
import type { OutboxEntry } from './entry';

export interface SendDependencies {
  api: ApiClient;
  connection: Connection;
  uploader: Uploader;
  feed: Feed;
}

const RETRYABLE_CLIENT_STATUSES = [408, 429];
/** The next attempt uploads whatever bytes the server lacks. */
const RETRYABLE_UPLOAD_CODES = ['checksumMismatch', 'uploadIncomplete'];
const NO_RESPONSE_ERROR: ErrorBody = { code: 'network', message: 'No response', details: {} };

export async function sendCommand(
  { api, connection, uploader, feed }: SendDependencies,
  entry: OutboxEntry,
  signal: AbortSignal,
): Promise<SendResult> {
  const route = routeTable.find(({ name }) => name === entry.routeName);
  if (!route || !isCommandRoute(route)) {
    const message = `routeName "${entry.routeName}" is not a command`;
    return { outcome: 'rejected', error: { code: 'invalidRequest', message, details: {} } };
  }
  try {
    await uploader.transferUpload(entry, signal);
    const input = {
      ...entry.input,
      commandId: entry.id,
      deviceAt: entry.deviceAt,
      estimatedServerTime: feed.serverClock.extrapolateTimestamp(entry).toISOString(),
    };
    const { cursor } = await api.callRoute(route, input, {
      signal,
      timeout: entry.retryPolicy.attemptTimeoutMs,
    });
    return { outcome: 'accepted', cursor };
  } catch (error) {
    return signal.aborted ? { outcome: 'unreachable' } : classifySendError(error, connection);
  }
}

async function classifySendError(error: unknown, connection: Connection): Promise<SendResult> {
  // The session has ended, so the entry waits for the user's next sign-in.
  if (isUnauthenticatedError(error)) return { outcome: 'unreachable' };
  if (error instanceof ApiError) {
    const isRetryable =
      error.status >= 500 ||
      RETRYABLE_UPLOAD_CODES.includes(error.code) ||
      RETRYABLE_CLIENT_STATUSES.includes(error.status);
    return { outcome: isRetryable ? 'retryable' : 'rejected', error: error.toBody() };
  }
  return (await connection.checkReachability())
    ? { outcome: 'retryable', error: NO_RESPONSE_ERROR }
    : { outcome: 'unreachable' };
}
