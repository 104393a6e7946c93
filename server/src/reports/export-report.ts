import type { ReportOptions } from '@tele/contract/reports';
import type { FastifyReply } from 'fastify';
import type { AuditEntry } from '../platform/audit';
import type { ServerContext } from '../platform/context';
import type { Reader } from '../platform/feed/sources';
import { createWorkQueue } from '../platform/work-queue';
import { loadAnsweredRequest, loadCaseReport } from './case-report';
import { buildFhirBundle } from './fhir/bundle';
import { createReportLocale } from './locale';
import { renderPdf } from './pdf/render-pdf';

const FILE_TYPES = {
  pdf: { mediaType: 'application/pdf', disposition: 'inline', extension: 'pdf' },
  fhir: { mediaType: 'application/fhir+json', disposition: 'attachment', extension: 'json' },
};

/** A report takes one of libuv's four threads, and photo uploads take two. Token checks need one. */
const queueReport = createWorkQueue('report', { concurrency: 1, maxPendingCount: 20 });

interface ExportCall {
  context: ServerContext;
  reader: Reader;
  input: ReportOptions;
  reply: FastifyReply;
}

/** Builds the file, audits its release through `recordEntry`, and sets the headers of `reply`. */
export async function exportReport(
  { context, reader, input, reply }: ExportCall,
  recordEntry: (entry: AuditEntry) => Promise<void>,
): Promise<Buffer> {
  const { requestId, format } = input;
  const answered = await loadAnsweredRequest(reader, requestId);
  const bytes = await queueReport(async () => {
    const report = await loadCaseReport(context, reader, answered, createReportLocale(input));
    const pdf = await renderPdf(report);
    return format === 'pdf' ? pdf : Buffer.from(JSON.stringify(buildFhirBundle(report, pdf)));
  });
  const action = format === 'pdf' ? 'report.downloaded' : 'fhirBundle.downloaded';
  await recordEntry({ action, requestId, patientId: answered.request.patient.id });

  // The name holds no identity, because it stays in the browser's download history.
  const { mediaType, disposition, extension } = FILE_TYPES[format];
  reply.type(mediaType);
  reply.header(
    'content-disposition',
    `${disposition}; filename="report-${requestId}.${extension}"`,
  );
  return bytes;
}
