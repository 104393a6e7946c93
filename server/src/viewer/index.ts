import { parseSegmentList, viewerRoutes } from '@tele/contract/viewer';
import { buildAttachmentAuditEntry } from '../attachments/audit-entry';
import { recordAuditEvent } from '../platform/audit';
import type { ServerFeature } from '../platform/feature';
import { handleCommand, handleUserRoute } from '../platform/http/handlers';
import { handleSignedRoute } from '../platform/storage/signed-urls';
import { assertKeyImagesBelongToRequest } from './key-image-check';
import { renderDataUrl } from './key-image-picture';
import { openSeries, readOpeningDetail } from './open-series';
import { recordSeriesViewing } from './record-viewing';
import { downloadSegments } from './segments';
import { loadReadableSeries } from './stored-series';

const THUMBNAIL_SIDE_PX = 192;

export const viewerFeature: ServerFeature = {
  routes: [
    handleUserRoute(viewerRoutes.openSeries, openSeries),
    handleUserRoute(viewerRoutes.readOpeningDetail, readOpeningDetail),
    handleSignedRoute(viewerRoutes.readSegments, async (call) => {
      const { reader, input } = call;
      const series = await loadReadableSeries(reader, input.attachmentId);
      const segmentIds = parseSegmentList(input.segments);
      return Buffer.concat(await downloadSegments(call, series, input.stackIndex, segmentIds));
    }),
    handleUserRoute(viewerRoutes.renderKeyImage, async ({ context, reader, user, input }) => {
      const series = await loadReadableSeries(reader, input.keyImage.attachmentId);
      const dataUrl = await renderDataUrl(context, series, input.keyImage, THUMBNAIL_SIDE_PX);
      const entry = await buildAttachmentAuditEntry(reader.db, 'series.fetched', series.attachment);
      await recordAuditEvent({ ...reader, user }, entry);
      return { dataUrl };
    }),
    handleCommand(viewerRoutes.recordSeriesViewing, recordSeriesViewing),
  ],
  eventHandlers: { replyAdded: assertKeyImagesBelongToRequest },
};
