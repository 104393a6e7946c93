import { randomUUID } from 'node:crypto';
import type { ArchiveLink } from '@tele/contract/archive';
import { uniqBy } from 'es-toolkit/array';
import { fastify, type FastifyReply } from 'fastify';
import { getTag, readText, type Dataset } from '../../../server/src/archive/dicom/dataset';
import type { StoredSeries } from './series';

export const DICOMWEB_ROOT = '/sample-archive';

const CREDENTIALS = { scheme: 'basic', username: 'region', password: 'sample-archive' } as const;
const SERIES_PATH = `${DICOMWEB_ROOT}/studies/:studyUid/series`;
const SEARCH_KEYWORDS = ['PatientID', 'AccessionNumber'] as const;
/** Like most real archives, it returns fewer results than a client may ask for. */
const PAGE_SIZE = 100;

interface DicomwebRoute {
  Params: Record<'studyUid' | 'seriesUid' | 'instanceUid', string>;
  Querystring: Record<string, string | undefined>;
}

export interface DicomwebServer {
  link: ArchiveLink;
  stop: () => Promise<void>;
}

/** Serves QIDO-RS at three levels, and WADO-RS for instances. */
export async function startDicomwebServer(
  listSeries: () => StoredSeries[] | Promise<StoredSeries[]>,
): Promise<DicomwebServer> {
  const http = fastify({ forceCloseConnections: true });
  const findSeries = async (seriesUid: string): Promise<StoredSeries | undefined> =>
    (await listSeries()).find((series) => series.seriesUid === seriesUid);

  http.addHook('onRequest', async (request, reply) => {
    const expected = `Basic ${btoa(`${CREDENTIALS.username}:${CREDENTIALS.password}`)}`;
    if (request.headers.authorization !== expected) await reply.code(401).send();
  });
  http.get<DicomwebRoute>(`${DICOMWEB_ROOT}/studies`, async ({ query }, reply) => {
    const matches = (await listSeries()).filter(({ summary }) =>
      SEARCH_KEYWORDS.every((name) => !query[name] || query[name] === readText(summary, name)),
    );
    const studies = uniqBy(matches, (series) => series.studyUid).map(({ summary }) => ({
      ...summary,
      [getTag('ModalitiesInStudy')]: summary[getTag('Modality')],
    }));
    return sendPage(reply, query, studies);
  });
  http.get<DicomwebRoute>(SERIES_PATH, async ({ params, query }, reply) => {
    const matches = (await listSeries())
      .filter((series) => series.studyUid === params.studyUid)
      .map(({ summary, instances }) => ({
        ...summary,
        [getTag('NumberOfSeriesRelatedInstances')]: { vr: 'IS', Value: [instances.length] },
      }));
    return sendPage(reply, query, matches);
  });
  http.get<DicomwebRoute>(
    `${SERIES_PATH}/:seriesUid/instances`,
    async ({ params, query }, reply) => {
      const series = await findSeries(params.seriesUid);
      return sendPage(reply, query, series?.instances.map(({ summary }) => summary) ?? []);
    },
  );
  http.get<DicomwebRoute>(
    `${SERIES_PATH}/:seriesUid/instances/:instanceUid`,
    async ({ params }, reply) => {
      const instance = (await findSeries(params.seriesUid))?.instances.find(
        ({ summary }) => readText(summary, 'SOPInstanceUID') === params.instanceUid,
      );
      return instance ? sendInstance(reply, await instance.loadFile()) : reply.code(404).send();
    },
  );

  const origin = await http.listen({ host: '127.0.0.1', port: 0 });
  return {
    link: { url: origin + DICOMWEB_ROOT, credentials: CREDENTIALS },
    stop: () => http.close(),
  };
}

function sendPage(
  reply: FastifyReply,
  query: DicomwebRoute['Querystring'],
  matches: Dataset[],
): FastifyReply {
  const offset = Number(query.offset ?? 0);
  const limit = Math.min(Number(query.limit ?? PAGE_SIZE), PAGE_SIZE);
  const page = matches.slice(offset, offset + limit);
  if (page.length === 0) return reply.code(204).send();
  return reply.type('application/dicom+json').send(JSON.stringify(page));
}

function sendInstance(reply: FastifyReply, file: Uint8Array): FastifyReply {
  const boundary = randomUUID();
  const body = Buffer.concat([
    Buffer.from(`--${boundary}\r\nContent-Type: application/dicom\r\n\r\n`),
    file,
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
  return reply.type(`multipart/related; type="application/dicom"; boundary=${boundary}`).send(body);
}
