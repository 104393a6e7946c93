import { ApiError, type CommandResult } from '@tele/contract/api';
import type { UserWork } from './context';
import { computeSha256 } from './crypto';
import { prepareQuery } from './database/prepared-query';
import type { Tables } from './database/tables';
import { createWorkQueue, type WorkQueue } from './work-queue';

const POOL_SHARE_OF_COMMANDS = 0.75;
const MAX_PENDING_COMMANDS = 2000;

/** A backlog of commands leaves connections free for alerts, the feed and jobs. */
export function createCommandQueue(poolSize: number): WorkQueue {
  const concurrency = Math.max(1, Math.floor(poolSize * POOL_SHARE_OF_COMMANDS));
  return createWorkQueue('command', { concurrency, maxPendingCount: MAX_PENDING_COMMANDS });
}

const insertReceipt = prepareQuery(
  (db, { userId, commandId, inputHash, acceptedAt }: Tables['commandReceipts']) =>
    db
      .insertInto('commandReceipts')
      .values({ userId, commandId, inputHash, acceptedAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('commandId'),
);

/**
 * Calls `execute` once for each `input.commandId` of a user. A repeat returns the first receipt.
 * A concurrent repeat blocks on the receipt's primary key until the first transaction ends.
 */
export async function executeCommandOnce(
  work: UserWork,
  command: { name: string; input: { commandId: string } },
  execute: () => Promise<void>,
): Promise<CommandResult['receipt']> {
  const { commandId } = command.input;
  const inputHash = computeSha256(JSON.stringify([command.name, command.input]));
  const receipt = { userId: work.user.id, commandId, inputHash, acceptedAt: work.now };
  const [insertedReceipt] = await insertReceipt(work.db, receipt);
  if (insertedReceipt) {
    await execute();
    return { commandId, acceptedAt: work.now.toISOString() };
  }

  const firstReceipt = await work.db
    .selectFrom('commandReceipts')
    .select(['inputHash', 'acceptedAt'])
    .where('userId', '=', work.user.id)
    .where('commandId', '=', commandId)
    .executeTakeFirstOrThrow();
  if (firstReceipt.inputHash !== inputHash) {
    throw new ApiError(409, 'commandConflict', `commandId ${commandId} was used with other input`);
  }
  return { commandId, acceptedAt: firstReceipt.acceptedAt.toISOString() };
}
