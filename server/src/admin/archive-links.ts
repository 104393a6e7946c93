import type { ArchiveFault, ArchiveLink } from '@tele/contract/archive';
import { testArchiveConnection } from '../archive/dicomweb/qido';
import { loadArchiveLink, removeArchiveLink, saveArchiveLink } from '../archive/links';
import { recordAuditEvent } from '../platform/audit';
import type { ServerContext, UserWork } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { createNotFoundError } from '../platform/errors';

export async function linkArchive(
  work: UserWork,
  { establishmentId, ...link }: ArchiveLink & { establishmentId: string },
): Promise<void> {
  const details = await loadAuditDetails(work.db, establishmentId);
  await saveArchiveLink(work, establishmentId, link);
  await recordAuditEvent(work, {
    action: 'archiveLink.saved',
    details: { ...details, archiveUrl: link.url },
  });
}

export async function unlinkArchive(
  work: UserWork,
  { establishmentId }: { establishmentId: string },
): Promise<void> {
  const details = await loadAuditDetails(work.db, establishmentId);
  await removeArchiveLink(work, establishmentId);
  await recordAuditEvent(work, { action: 'archiveLink.removed', details });
}

/** Uses no transaction, which would hold a database connection while the archive answers. */
export async function testArchiveLink(
  context: ServerContext,
  user: { id: string },
  establishmentId: string,
): Promise<{ result: 'ok' | ArchiveFault }> {
  const { db, clock } = context;
  const link = await loadArchiveLink(context, establishmentId);
  if (!link) throw createNotFoundError('Archive link');
  const details = await loadAuditDetails(db, establishmentId);
  await recordAuditEvent({ db, now: clock.now(), user }, { action: 'archiveLink.tested', details });
  return { result: await testArchiveConnection(link) };
}

function loadAuditDetails(db: Database, establishmentId: string): Promise<Record<string, string>> {
  return db
    .selectFrom('establishments')
    .select(['id as establishmentId', 'name as establishmentName'])
    .where('id', '=', establishmentId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Establishment'));
}
