import { availableParallelism } from 'node:os';
import { MINUTE_MS } from '@tele/contract/common';
import { clamp } from 'es-toolkit/math';
import { Piscina } from 'piscina';
import type { TranscodedInstance } from '../transcode/transcode-instance';

export type Transcoder = (file: Uint8Array) => Promise<TranscodedInstance>;

/** Two threads keep up with the event loop, which retrieves, encrypts and stores. */
const MAX_THREAD_COUNT = 2;
/** WebAssembly memory never shrinks, so an idle thread exits. */
const IDLE_TIMEOUT_MS = MINUTE_MS / 2;
/** Terminates a thread whose decoder loops on a damaged file. */
const TRANSCODE_TIMEOUT_MS = 5 * MINUTE_MS;

export interface TranscoderPool {
  transcodeInstance: Transcoder;
  stop: () => Promise<void>;
}

/** Threads start on demand. `workerPath` is the module that exports `transcodeInstance`. */
export function createTranscoderPool(workerPath: string): TranscoderPool {
  const pool = new Piscina<Uint8Array, TranscodedInstance>({
    filename: workerPath,
    minThreads: 0,
    maxThreads: clamp(availableParallelism() - 1, 1, MAX_THREAD_COUNT),
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return {
    transcodeInstance: (file) =>
      pool.run(file, { signal: AbortSignal.timeout(TRANSCODE_TIMEOUT_MS) }),
    stop: () => pool.destroy(),
  };
}
