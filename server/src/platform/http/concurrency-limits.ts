import { MINUTE_MS } from '@tele/contract/common';
import { MEGABYTE } from '@tele/contract/media';
import { once } from 'es-toolkit/function';
import type { FastifyReply } from 'fastify';
import { createRateLimitError, createServerBusyError } from '../errors';
import { findCaller } from './caller';

// A rate limit does not bound memory: a slow connection holds its body or its response for minutes.

/** Frees the share of a phone that has lost its signal in the middle of a transfer. */
const TRANSFER_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

/** Limits the sum of what the calls in progress hold, for each caller and for the process. */
class ConcurrencyLimit {
  private readonly amountsByCallerId = new Map<string, number>();
  private totalAmount = 0;

  constructor(
    private readonly unit: string,
    private readonly maxAmounts: { perCaller: number; perProcess: number },
  ) {}

  /** Returns a function that releases `amount`. Below the limit, any `amount` is granted. */
  reserveAmount(callerId: string, amount: number): () => void {
    const { perCaller, perProcess } = this.maxAmounts;
    if ((this.amountsByCallerId.get(callerId) ?? 0) >= perCaller) {
      throw createRateLimitError(`A caller can have ${perCaller} ${this.unit} in progress`);
    }
    if (this.totalAmount >= perProcess) {
      throw createServerBusyError(`The server has ${perProcess} ${this.unit} in progress`);
    }
    this.addAmount(callerId, amount);
    return once(() => this.addAmount(callerId, -amount));
  }

  private addAmount(callerId: string, amount: number): void {
    const callerAmount = (this.amountsByCallerId.get(callerId) ?? 0) + amount;
    if (callerAmount > 0) this.amountsByCallerId.set(callerId, callerAmount);
    else this.amountsByCallerId.delete(callerId);
    this.totalAmount += amount;
  }
}

export type ConcurrencyLimits = Record<'calls' | 'uploads' | 'downloads', ConcurrencyLimit>;

interface LimitedCall {
  context: { concurrencyLimits: ConcurrencyLimits };
  reply: FastifyReply;
}

/** Separate limits, so that uploads never block a CT, and nobody else's calls block an alert. */
export function createConcurrencyLimits(): ConcurrencyLimits {
  const maxBytes = { perCaller: 50 * MEGABYTE, perProcess: 200 * MEGABYTE };
  return {
    calls: new ConcurrencyLimit('calls', { perCaller: 200, perProcess: Infinity }),
    uploads: new ConcurrencyLimit('bytes of uploads', maxBytes),
    downloads: new ConcurrencyLimit('bytes of downloads', maxBytes),
  };
}

/** Counts an identified caller's call, and its binary body, before that body is read. */
export function admitCall({ context, reply }: LimitedCall): void {
  const { calls, uploads } = context.concurrencyLimits;
  const { headers, routeOptions } = reply.request;
  const caller = findCaller(reply.request);
  if (!caller) return;
  releaseAfterResponse(reply, calls.reserveAmount(caller.id, 1));

  if (!routeOptions.config.contractRoute?.hasBinaryBody) return;
  const byteCount = Math.min(Number(headers['content-length'] ?? Infinity), routeOptions.bodyLimit);
  releaseAfterResponse(reply, uploads.reserveAmount(caller.id, byteCount));
  reply.raw.setTimeout(TRANSFER_IDLE_TIMEOUT_MS);
}

/** Counts `byteCount` from the start of `readContent` until the response has been sent. */
export async function limitDownload<Content>(
  { context, reply, user }: LimitedCall & { user: { id: string } },
  byteCount: number,
  readContent: () => Promise<Content>,
): Promise<Content> {
  const releaseBytes = context.concurrencyLimits.downloads.reserveAmount(user.id, byteCount);
  try {
    reply.raw.setTimeout(TRANSFER_IDLE_TIMEOUT_MS);
    return await readContent();
  } finally {
    releaseAfterResponse(reply, releaseBytes);
  }
}

/** A pipelined response emits no `close` when its connection drops, so the socket is watched too. */
function releaseAfterResponse(reply: FastifyReply, releaseAmount: () => void): void {
  const { socket } = reply.request;
  if (socket.destroyed) return releaseAmount();
  socket.once('close', releaseAmount);
  reply.raw.once('close', () => {
    socket.off('close', releaseAmount);
    releaseAmount();
  });
}
