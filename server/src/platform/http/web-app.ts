import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { createNotFoundError } from '../errors';

/** Serves the browser build, and its index page for the paths that the app routes itself. */
export async function serveWebApp(
  http: FastifyInstance,
  webDirectory: string | undefined,
): Promise<void> {
  if (webDirectory) {
    await http.register(fastifyStatic, {
      root: webDirectory,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, filePath) {
        const hasContentHash = path.basename(path.dirname(filePath)) === 'assets';
        reply.header('cache-control', hasContentHash ? 'max-age=31536000, immutable' : 'no-cache');
      },
    });
  }

  http.setNotFoundHandler((request, reply) => {
    const isPageNavigation =
      request.method === 'GET' &&
      !request.url.startsWith('/api/') &&
      request.headers.accept?.includes('text/html');
    if (webDirectory && isPageNavigation) return reply.sendFile('index.html');
    throw createNotFoundError('Route');
  });
}
