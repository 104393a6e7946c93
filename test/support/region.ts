import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { insertSampleDirectory } from '../../dev/sample/insert-directory';
import { startStandIns } from '../../dev/stand-ins';
import { Inbox } from '../../dev/stand-ins/inbox';
import type { ServerServices } from '../../server/src/features';
import { createLogger } from '../../server/src/platform/logger';
import { runTransaction } from '../../server/src/platform/transaction';
import { createServer, type Server } from '../../server/src/server';
import { AdjustableClock } from './clock';
import { createTestDatabase, startDatabaseDrop } from './databases';

export type TestRegion = Awaited<ReturnType<typeof startRegion>>;

type RegionOptions = Partial<ServerServices> & { poolSize?: number; port?: number };

/** Starts the real server on a new database that holds the sample directory and no cases. */
export async function startRegion({ poolSize = 4, port = 0, ...overrides }: RegionOptions = {}) {
  const database = await createTestDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'tele-test-'));
  const clock = new AdjustableClock();
  const inbox = new Inbox();
  const logLines: string[] = [];
  const standIns = await startStandIns({
    inbox,
    dataDirectory,
    clock: { now: () => new Date(clock.now()) },
  });
  const services: ServerServices = {
    ...standIns.services,
    database: { url: database.url, poolSize },
    logger: createLogger('info', { destination: { write: (line) => logLines.push(line) } }),
    publicUrl: 'https://region.example',
    ...overrides,
  };

  let server = await createServer(services);
  const url = await server.http.listen({ host: '127.0.0.1', port });
  return {
    ...(await runTransaction(server.context, insertSampleDirectory)),
    url,
    clock,
    inbox,
    logLines,
    standIns,
    services,
    dataDirectory,
    get server() {
      return server;
    },
    get db() {
      return server.context.db;
    },
    async restartServer() {
      await stopServer(server);
      server = await createServer(services);
      await server.http.listen({ host: '127.0.0.1', port: Number(new URL(url).port) });
    },
    async stop() {
      await stopServer(server);
      await standIns.stop();
      await startDatabaseDrop(database.name);
      // The handler of an upload whose connection was cut may still be writing.
      await rm(dataDirectory, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}

/** Does not wait for clients, which may hold connections open or keep reconnecting. */
async function stopServer({ http }: Server) {
  const timer = setInterval(() => http.server.closeAllConnections(), 20);
  await http.close().finally(() => clearInterval(timer));
}
