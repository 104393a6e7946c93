import type { ServerContext } from '../platform/context';
import { scheduleJob } from '../platform/jobs/job';
import type { PushResult } from '../platform/push/services';
import { runTransaction } from '../platform/transaction';
import { KIND_POLICIES, KIND_TEXTS } from './kinds';
import { deletePushTokens, listActiveTokens } from './push-tokens';
import { getPushJobType, type Delivery } from './queue';
import type { PushTokenRow } from './tables';

/** Pushes to every phone of the recipients. Returns the users for whom a push was accepted. */
export async function sendPushes(context: ServerContext, delivery: Delivery): Promise<string[]> {
  const now = context.clock.now();
  if (now >= new Date(delivery.expiresAt)) return [];
  const tokens = await listActiveTokens(context.db, now, {
    userIds: delivery.userIds,
    sessionId: delivery.retry?.sessionId,
    category: KIND_POLICIES[delivery.kind].category,
  });
  const reachedUserIds = new Set<string>();
  await Promise.all(
    tokens.map(async (token) => {
      const result = await sendPush(context, delivery, token);
      if (result.outcome === 'accepted') reachedUserIds.add(token.userId);
      else await handleFailure(context, delivery, token, result);
    }),
  );
  return [...reachedUserIds];
}

function getAttemptCount(delivery: Delivery): number {
  return delivery.retry?.attemptCount ?? 1;
}

async function sendPush(
  context: ServerContext,
  delivery: Delivery,
  { service, token, language }: PushTokenRow,
): Promise<PushResult> {
  const sender = context.pushSenders?.[service];
  if (!sender) return { outcome: 'refused', reason: 'NotConfigured' };
  const { kind, subjectId } = delivery;
  const { channel } = KIND_POLICIES[kind];
  return sender.sendPush({
    ...KIND_TEXTS[language][kind],
    token,
    channel,
    data: { kind, subjectId },
    // The channel is part of it, so that a routine push never replaces a ringing alert.
    collapseId: `${channel}/${subjectId}`,
    expiresAt: new Date(delivery.expiresAt),
    attemptCount: getAttemptCount(delivery),
  });
}

async function handleFailure(
  context: ServerContext,
  delivery: Delivery,
  token: PushTokenRow,
  result: PushResult,
): Promise<void> {
  context.logger.warn({ ...result, service: token.service, kind: delivery.kind }, 'push failed');
  if (result.outcome === 'invalidToken') {
    await deletePushTokens(context.db, { sessionId: token.sessionId, token: token.token });
  }
  if (result.outcome !== 'retry') return;

  const runAt = new Date(context.clock.now().getTime() + result.delayMs);
  if (runAt >= new Date(delivery.expiresAt)) return;
  const retry = { sessionId: token.sessionId, attemptCount: getAttemptCount(delivery) + 1 };
  const payload = { ...delivery, userIds: [token.userId], retry };
  await runTransaction(context, (work) =>
    scheduleJob(work, getPushJobType(delivery.kind), payload, { runAt }),
  );
}
