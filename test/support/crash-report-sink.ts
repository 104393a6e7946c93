import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Receives on loopback what Bugsnag's libraries would send to Bugsnag. */
export async function startCrashReportSink() {
  const reports: string[] = [];
  const server = createServer(async (request, response) => {
    if (request.method === 'POST') reports.push(await text(request));
    response
      .writeHead(202, { 'access-control-allow-origin': '*', 'access-control-allow-headers': '*' })
      .end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    reports,
    settings: { apiKey: '0'.repeat(32), notifyUrl: `http://127.0.0.1:${server.address().port}` },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
