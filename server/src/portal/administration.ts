import { ApiError } from '@tele/contract/api';
import {
  MAX_KEYS_PER_PORTAL,
  MAX_PORTAL_COUNT,
  type ManagedPortal,
  type PortalKey,
} from '@tele/contract/portal';
import { sql } from 'kysely';
import { recordAuditEvent } from '../platform/audit';
import type { UnitOfWork } from '../platform/context';
import { computeSha256, generateToken } from '../platform/crypto';
import type { Database } from '../platform/database/connection';
import { formatInstant } from '../platform/database/expressions';
import { createNotFoundError } from '../platform/errors';

/** Lets a secret scanner recognise a leaked key. */
const KEY_PREFIX = 'tele_portal_';
const SUFFIX_LENGTH = 4;

export function listPortals(db: Database): Promise<ManagedPortal[]> {
  const keys = sql<PortalKey[]>`(
    select coalesce(json_agg(json_build_object(
      'id', id,
      'suffix', suffix,
      'createdAt', ${formatInstant('createdAt')},
      'lastUsedAt', ${formatInstant('lastUsedAt')}
    ) order by created_at), '[]')
    from portal_keys where portal_id = portals.id
  )`;
  return db
    .selectFrom('portals')
    .select(['id', 'name', keys.as('keys')])
    .orderBy('name')
    .orderBy('id')
    .execute();
}

export async function savePortal(
  work: UnitOfWork,
  { portalId, name }: { portalId: string; name: string },
): Promise<void> {
  await work.db
    .insertInto('portals')
    .values({ id: portalId, name })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ name }))
    .execute();
  const portals = await work.db.selectFrom('portals').select('id').execute();
  if (portals.length > MAX_PORTAL_COUNT) {
    throw new ApiError(409, 'tooManyPortals', `A region can have ${MAX_PORTAL_COUNT} portals`);
  }
  await recordAuditEvent(work, { action: 'portal.saved', details: { portalId, portalName: name } });
}

export async function createPortalKey(
  work: UnitOfWork,
  { portalId }: { portalId: string },
): Promise<{ keyId: string; key: string }> {
  const key = KEY_PREFIX + generateToken();
  return { key, keyId: await storePortalKey(work, portalId, key) };
}

/** Stores the hash of `key`, and returns its id. */
export async function storePortalKey(
  work: UnitOfWork,
  portalId: string,
  key: string,
): Promise<string> {
  const { name: portalName } = await work.db
    .selectFrom('portals')
    .select('name')
    .where('id', '=', portalId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Portal'));
  const keys = await work.db
    .selectFrom('portalKeys')
    .select('id')
    .where('portalId', '=', portalId)
    .execute();
  if (keys.length >= MAX_KEYS_PER_PORTAL) {
    throw new ApiError(409, 'tooManyPortalKeys', `A portal can have ${MAX_KEYS_PER_PORTAL} keys`);
  }

  const suffix = key.slice(-SUFFIX_LENGTH);
  const { id: keyId } = await work.db
    .insertInto('portalKeys')
    .values({ portalId, suffix, keyHash: computeSha256(key), createdAt: work.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordAuditEvent(work, {
    action: 'portalKey.created',
    details: { portalId, portalName, keyId },
  });
  return keyId;
}

export async function revokePortalKey(
  work: UnitOfWork,
  { keyId }: { keyId: string },
): Promise<void> {
  const portal = await work.db
    .deleteFrom('portalKeys')
    .using('portals')
    .whereRef('portals.id', '=', 'portalId')
    .where('portalKeys.id', '=', keyId)
    .returning(['portalId', 'name as portalName'])
    .executeTakeFirst();
  if (!portal) return;
  await recordAuditEvent(work, { action: 'portalKey.revoked', details: { ...portal, keyId } });
}
