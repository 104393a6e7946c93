import type { DomainEvents, ServerContext, UnitOfWork, UserWork } from './context';
import { FeedBatch } from './feed/feed-batch';
import { JOB_DUE_TOPIC } from './jobs/job';

export async function runTransaction<Result>(
  context: ServerContext,
  performWork: (work: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  const feed = new FeedBatch();
  const dueJobTypes = new Set<string>();
  const commitCallbacks: (() => void)[] = [];

  const result = await context.db.transaction().execute(async (db) => {
    const now = context.clock.now();
    const workResult = await performWork({
      context,
      db,
      now,
      feed,
      dueJobTypes,
      runAfterCommit: (callback) => commitCallbacks.push(callback),
    });
    await feed.writeEntries(db, now);
    return workResult;
  });

  // NOTIFY inside a transaction serialises all commits.
  feed.notifyServers(context.bus);
  for (const type of dueJobTypes) context.bus.publishLocally(JOB_DUE_TOPIC, type);
  for (const callback of commitCallbacks) callback();
  return result;
}

export async function emitEvent<Name extends keyof DomainEvents>(
  work: UserWork,
  name: Name,
  event: DomainEvents[Name],
): Promise<void> {
  for (const handlers of work.context.eventHandlers) {
    await handlers[name]?.(work, event);
  }
}
