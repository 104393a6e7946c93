import type { SignedInDevice } from '@tele/contract/accounts';
import { recordAuditEvent } from '../platform/audit';
import type { ServerContext, UserWork } from '../platform/context';
import { formatInstant } from '../platform/database/expressions';
import { createNotFoundError } from '../platform/errors';
import {
  revokeSessions,
  selectActiveSessions,
  type SessionUser,
} from '../platform/sessions/active-sessions';
import { emitEvent } from '../platform/transaction';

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
    .execute();
  return devices.map((device) => ({ ...device, isCurrent: device.sessionId === user.sessionId }));
}

export async function revokeDeviceSession(
  work: UserWork,
  { sessionId }: { sessionId: string },
): Promise<void> {
  const { user } = work;
  const { deviceId, deviceName } = await work.db
    .selectFrom('sessions')
    .select(['deviceId', 'deviceName'])
    .where('id', '=', sessionId)
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Session'));
  await revokeSessions(work, { userId: user.id, id: sessionId });
  await recordAuditEvent(work, { action: 'session.revoked', details: { deviceName } });
  await emitEvent(work, 'deviceRevoked', { userId: user.id, deviceId });
}
