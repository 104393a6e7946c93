import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import type { Database } from './connection';

/** Bounds the time for which one result blocks the event loop. */
const MAX_BATCH_SIZE = 100;

interface Batch<Input, Output> {
  inputs: Input[];
  outputs: Promise<Output[]>;
}

/**
 * Merges the calls that one turn of the event loop makes on the same `db`, so that a change for a
 * whole group costs one statement. `loadBatch` must return one output for each input, in order.
 */
export function batchQuery<Input, Output>(
  loadBatch: (db: Database, inputs: Input[]) => Promise<Output[]>,
): (db: Database, input: Input) => Promise<Output> {
  const openBatches = new WeakMap<Database, Batch<Input, Output>>();

  function openBatch(db: Database): Batch<Input, Output> {
    const inputs: Input[] = [];
    const outputs = waitForNextTurn().then(() => {
      openBatches.delete(db);
      return loadBatch(db, inputs);
    });
    openBatches.set(db, { inputs, outputs });
    return { inputs, outputs };
  }

  return async (db, input) => {
    const batch = openBatches.get(db) ?? openBatch(db);
    const index = batch.inputs.push(input) - 1;
    if (batch.inputs.length === MAX_BATCH_SIZE) openBatches.delete(db);
    return (await batch.outputs)[index] as Output;
  };
}

/** The time at which a batch checks expiry. */
export function getLatestTime(inputs: { now: Date }[]): Date {
  return new Date(Math.max(...inputs.map((input) => input.now.getTime())));
}
