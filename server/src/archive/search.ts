import type { RouteOutput } from '@tele/contract/api';
import type { archiveRoutes } from '@tele/contract/archive';
import { recordAuditEvent } from '../platform/audit';
import type { UserRouteCall } from '../platform/http/handlers';
import type { ArchiveConnection } from './dicomweb/http';
import { INTERACTIVE_TIMEOUT_MS } from './dicomweb/qido';
import { listSeries, searchStudies } from './dicomweb/queries';
import { requireArchiveLink } from './links';

type SearchRoute = typeof archiveRoutes.searchArchive;
type SeriesRoute = typeof archiveRoutes.listArchiveSeries;

export async function searchArchive(
  call: UserRouteCall<SearchRoute>,
): Promise<RouteOutput<SearchRoute>> {
  const connection = await openAuditedSearch(call, call.input);
  return { studies: await searchStudies(connection, call.input) };
}

export async function listArchiveSeries(
  call: UserRouteCall<SeriesRoute>,
): Promise<RouteOutput<SeriesRoute>> {
  const { studyUid } = call.input;
  const connection = await openAuditedSearch(call, { field: 'StudyInstanceUID', text: studyUid });
  return { series: await listSeries(connection, studyUid) };
}

/** The audit row comes first, so that a search that fails is recorded too. */
async function openAuditedSearch(
  { context, user, reader }: Pick<UserRouteCall<SearchRoute>, 'context' | 'user' | 'reader'>,
  { field, text }: { field: string; text: string },
): Promise<ArchiveConnection> {
  const link = await requireArchiveLink(context, user.establishmentId);
  const details = { searchedIdentity: `${field} ${text}` };
  await recordAuditEvent({ ...reader, user }, { action: 'archive.searched', details });
  return { ...link, idleTimeoutMs: INTERACTIVE_TIMEOUT_MS };
}
