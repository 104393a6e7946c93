import type { RouteOutput } from '@tele/contract/api';
import type { SeriesManifest } from '@tele/contract/archive';
import { viewerRoutes, type FramePosition } from '@tele/contract/viewer';
import { buildAttachmentAuditEntry } from '../attachments/audit-entry';
import { recordAuditEvent } from '../platform/audit';
import type { UserRouteCall } from '../platform/http/handlers';
import type { StorageServices } from '../platform/storage/services';
import { signUrl } from '../platform/storage/signed-urls';
import { renderDataUrl } from './key-image-picture';
import { downloadSegments, readFrameSegments } from './segments';
import { loadReadableSeries, requireFrame, type StoredSeries } from './stored-series';

/** A CT slice at quarter size. */
const POSTER_SIDE_PX = 128;

/** Every signed URL comes from here, so no slice can be decoded without an audit row. */
export async function openSeries(
  call: UserRouteCall<typeof viewerRoutes.openSeries>,
): Promise<RouteOutput<typeof viewerRoutes.openSeries>> {
  const { context, reader, user, input } = call;
  const { attachmentId } = input;
  const series = await loadReadableSeries(reader, attachmentId);
  const position = input.position ?? getDefaultPosition(series.manifest);
  const entry = await buildAttachmentAuditEntry(reader.db, 'series.fetched', series.attachment);
  const [previewSegments, posterUrl] = await Promise.all([
    readFrameSegments(context, series, position, [0]),
    input.hasPoster ? renderPoster(context, series, position) : undefined,
    recordAuditEvent({ ...reader, user }, entry),
  ]);
  return {
    manifest: series.manifest,
    segmentsUrl: signUrl(call, viewerRoutes.readSegments, { attachmentId }),
    position,
    preview: Buffer.concat(previewSegments).toString('base64'),
    posterUrl,
  };
}

/** Called beside `openSeries`, whose preview these segments need in order to decode. */
export async function readOpeningDetail(
  call: UserRouteCall<typeof viewerRoutes.readOpeningDetail>,
): Promise<{ segments: string[] }> {
  const { reader, input } = call;
  const series = await loadReadableSeries(reader, input.attachmentId);
  const { stackIndex, frameIndex } = input.position ?? getDefaultPosition(series.manifest);
  const segments = await downloadSegments(call, series, stackIndex, [
    { frameIndex, level: 1 },
    { frameIndex, level: 2 },
  ]);
  return { segments: segments.map((segment) => segment.toString('base64')) };
}

function renderPoster(
  storage: StorageServices,
  series: StoredSeries,
  position: FramePosition,
): Promise<string> {
  const { window } = requireFrame(series.manifest, position);
  return renderDataUrl(storage, series, { ...position, window, measurement: null }, POSTER_SIDE_PX);
}

function getDefaultPosition({ stacks }: SeriesManifest): FramePosition {
  return { stackIndex: 0, frameIndex: Math.floor((stacks[0]?.frames.length ?? 0) / 2) };
}
