import type { FastifyInstance } from 'fastify';
import { createFeatures, type ServerServices } from './features';
import { MIGRATIONS_DIRECTORY } from './paths';
import { createCommandQueue } from './platform/commands';
import type { ServerContext } from './platform/context';
import { connectDatabase } from './platform/database/connection';
import { connectMessageBus } from './platform/database/message-bus';
import { migrateDatabase } from './platform/database/migrate';
import { DocumentCache } from './platform/feed/document-cache';
import { FeedBroadcaster } from './platform/feed/feed-broadcaster';
import { createFeedRoutes } from './platform/feed/routes';
import { createConcurrencyLimits } from './platform/http/concurrency-limits';
import { createHttpServer } from './platform/http/http-server';
import { systemRouteHandlers } from './platform/http/system-routes';
import { JobRunner } from './platform/jobs/job-runner';
import { mailJob } from './platform/mail/mail-queue';
import { platformRetentionJob } from './platform/retention';
import { createAccessTokens } from './platform/sessions/access-tokens';

export interface Server {
  /** Not yet listening. Closing it stops the jobs and closes the database connections. */
  http: FastifyInstance;
  context: ServerContext;
  jobs: JobRunner;
}

/** Connects and migrates the database, without serving requests or running jobs. */
export async function openServerContext(
  services: ServerServices,
  features = createFeatures(services),
): Promise<ServerContext> {
  const db = connectDatabase(services.database, services.logger);
  await migrateDatabase(db, MIGRATIONS_DIRECTORY);
  return {
    ...services,
    db,
    bus: await connectMessageBus(db, services.database.url, services.logger),
    accessTokens: await createAccessTokens(services.serverSecret, services.clock),
    concurrencyLimits: createConcurrencyLimits(),
    queueCommand: createCommandQueue(services.database.poolSize),
    eventHandlers: features.flatMap((feature) => feature.eventHandlers ?? []),
  };
}

export async function closeServerContext({ bus, db }: ServerContext): Promise<void> {
  await bus.close();
  await db.destroy();
}

export async function createServer(services: ServerServices): Promise<Server> {
  const features = createFeatures(services);
  const context = await openServerContext(services, features);
  const recordSources = features.flatMap((feature) => feature.recordSources ?? []);
  const documentSources = features.flatMap((feature) => feature.documentSources ?? []);
  const documentCache = new DocumentCache(context, documentSources);
  const broadcaster = new FeedBroadcaster(context, documentCache);
  const jobs = new JobRunner(context, [
    platformRetentionJob,
    mailJob,
    ...features.flatMap((feature) => feature.jobs ?? []),
  ]);

  const http = await createHttpServer(context);
  const routeHandlers = [
    ...systemRouteHandlers,
    ...createFeedRoutes(recordSources, documentCache, broadcaster),
    ...features.flatMap((feature) => feature.routes ?? []),
  ];
  for (const registerRoute of routeHandlers) registerRoute(http, context);

  http.addHook('onClose', async () => {
    broadcaster.stop();
    await jobs.stop();
    for (const feature of features) await feature.stop?.();
    await closeServerContext(context);
  });
  await jobs.start();
  return { http, context, jobs };
}
