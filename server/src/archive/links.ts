import { ApiError } from '@tele/contract/api';
import { archiveLinkSchema, type ArchiveLink } from '@tele/contract/archive';
import type { ServerContext, UnitOfWork } from '../platform/context';
import { decryptCredential, encryptCredential } from '../platform/crypto';
import { publishStaffProfiles } from '../profile/publish-profiles';

export async function saveArchiveLink(
  work: UnitOfWork,
  establishmentId: string,
  { url, credentials }: ArchiveLink,
): Promise<void> {
  const { serverSecret } = work.context;
  const encryptedCredentials = await encryptCredential(serverSecret, JSON.stringify(credentials));
  await work.db
    .insertInto('archiveLinks')
    .values({ establishmentId, url, encryptedCredentials })
    .onConflict((conflict) =>
      conflict.column('establishmentId').doUpdateSet({ url, encryptedCredentials }),
    )
    .execute();
  await publishLinkState(work, establishmentId, true);
}

export async function removeArchiveLink(work: UnitOfWork, establishmentId: string): Promise<void> {
  await work.db.deleteFrom('archiveLinks').where('establishmentId', '=', establishmentId).execute();
  await publishLinkState(work, establishmentId, false);
}

/** The result holds the decrypted credentials, which must not leave the server. */
export async function loadArchiveLink(
  { db, serverSecret }: Pick<ServerContext, 'db' | 'serverSecret'>,
  establishmentId: string,
): Promise<ArchiveLink | undefined> {
  const row = await db
    .selectFrom('archiveLinks')
    .select(['url', 'encryptedCredentials'])
    .where('establishmentId', '=', establishmentId)
    .executeTakeFirst();
  if (!row) return undefined;
  const credentials: unknown = JSON.parse(
    await decryptCredential(serverSecret, row.encryptedCredentials),
  );
  return archiveLinkSchema.parse({ url: row.url, credentials });
}

export async function requireArchiveLink(
  context: Pick<ServerContext, 'db' | 'serverSecret'>,
  establishmentId: string,
): Promise<ArchiveLink> {
  const link = await loadArchiveLink(context, establishmentId);
  if (link) return link;
  throw new ApiError(409, 'archiveNotLinked', `Establishment ${establishmentId} has no archive`);
}

async function publishLinkState(
  work: UnitOfWork,
  establishmentId: string,
  archiveLinked: boolean,
): Promise<void> {
  await work.db
    .updateTable('establishments')
    .set({ archiveLinked })
    .where('id', '=', establishmentId)
    .execute();
  await publishStaffProfiles(work, establishmentId);
}
