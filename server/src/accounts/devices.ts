import type { SignedInDevice } from '@tele/contract/accounts';
import { recordAuditEvent } from '../platform/audit';
import type { ServerContext } from '../platform/context';
import { formatInstant } from '../platform/database/expressions';
import { createNotFoundError } from '../platform/errors';
import {
  revokeSessions,
  selectActiveSessions,
  type SessionUser,
} from '../platform/sessions/active-sessions';
import { emitEvent, runTransaction } from '../platform/transaction';

const MAX_LISTED_DEVICES = 100;

export async function listSignedInDevices(
  { db, clock }: ServerContext,
  user: SessionUser,
): Promise<SignedInDevice[]> {
  const devices = await selectActiveSessions(db, clock.now())
    .select(['sessions.id as sessionId', 'deviceKind as kind', 'deviceName as name'])
    .select([
      formatInstant('sessions.createdAt').as('signedInAt'),
      formatInstant('sessions.refreshedAt').as('lastActiveAt'),
    ])
    .where('userId', '=', user.id)
    .orderBy('refreshedAt', 'desc')
    .limit(MAX_LISTED_DEVICES)
    .execute();
  return devices.map((device) => ({ ...device, isCurrent: device.sessionId === user.sessionId }));
}

export function revokeDeviceSession(
  context: ServerContext,
  user: SessionUser,
  sessionId: string,
): Promise<void> {
  return runTransaction(context, async (unitOfWork) => {
    const work = { ...unitOfWork, user, deviceAt: null };
    const { deviceId, deviceName } = await work.db
      .selectFrom('sessions')
      .select(['deviceId', 'deviceName'])
      .where('id', '=', sessionId)
      .where('userId', '=', user.id)
      .executeTakeFirstOrThrow(() => createNotFoundError('Session'));
    await revokeSessions(work, { userId: user.id, id: sessionId });
    await recordAuditEvent(work, { action: 'session.revoked', details: { deviceName } });
    await emitEvent(work, 'deviceRevoked', { userId: user.id, deviceId });
  });
}
