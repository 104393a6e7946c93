import { ApiError } from '@tele/contract/api';
import type { SeriesRecord } from '@tele/contract/archive';
import type { AttachmentRecord } from '@tele/contract/attachments';
import type { Reply, RequestRecord } from '@tele/contract/requests';
import { loadSeriesRecords } from '../archive/series-records';
import { loadRequestAttachments } from '../attachments/attachment-records';
import type { Reader } from '../platform/feed/sources';
import type { StorageServices } from '../platform/storage/services';
import { loadRequestRecord } from '../requests/request-records';
import type { ReportLocale } from './locale';
import { loadKeyImagePictures, loadPhotoPictures, type Picture } from './pictures';

interface AnsweredRequest {
  request: RequestRecord;
  /** A later opinion can correct an earlier one, so the latest comes first. */
  opinions: [Reply, ...Reply[]];
}

/** Everything that the PDF and the FHIR bundle are built from. */
export interface CaseReport extends AnsweredRequest {
  keyImages: Picture[];
  photos: Picture[];
  files: AttachmentRecord[];
  /** Only those that are imported and match the patient. */
  series: SeriesRecord[];
  locale: ReportLocale;
  generatedAt: string;
}

export async function loadAnsweredRequest(
  reader: Reader,
  requestId: string,
): Promise<AnsweredRequest> {
  const request = await loadRequestRecord(reader, requestId);
  const [latestOpinion, ...earlierOpinions] = request.replies
    .filter(({ kind }) => kind === 'opinion')
    .toReversed();
  if (!latestOpinion) {
    throw new ApiError(409, 'notAnswered', `Request ${requestId} has no opinion`);
  }
  return { request, opinions: [latestOpinion, ...earlierOpinions] };
}

export async function loadCaseReport(
  storage: StorageServices,
  reader: Reader,
  { request, opinions }: AnsweredRequest,
  locale: ReportLocale,
): Promise<CaseReport> {
  const attachments = await loadRequestAttachments(reader, request.id);
  const attachmentIds = attachments.map(({ id }) => id);
  const series = await loadSeriesRecords(reader, attachmentIds);
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const source = { storage, reader, locale };
  return {
    request,
    opinions,
    keyImages: await loadKeyImagePictures(source, request.replies),
    photos: await loadPhotoPictures(source, photos),
    files: attachments.filter(({ kind }) => kind === 'file'),
    series: series.filter(({ state }) => state === 'ready'),
    locale,
    generatedAt: reader.now.toISOString(),
  };
}
