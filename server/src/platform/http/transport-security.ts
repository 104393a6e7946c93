import { ApiError } from '@tele/contract/api';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { ServerContext } from '../context';

/** Probes reach each process directly, bypassing the proxy that terminates TLS. */
const PROBE_PATHS = ['/api/health', '/api/ready', '/api/metrics'];

/** react-native-web adds an empty style element and fills it through the CSS object model. */
const EMPTY_STYLE_HASH = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

export function registerTransportSecurity(
  http: FastifyInstance,
  { httpSettings, publicUrl, crashReports }: ServerContext,
): void {
  const setSecurityHeaders = helmet({
    strictTransportSecurity: httpSettings.requiresHttps,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", EMPTY_STYLE_HASH],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", ...(crashReports ? [new URL(crashReports.notifyUrl).origin] : [])],
        frameSrc: ["'self'"],
        frameAncestors: ["'self'"],
        manifestSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
      },
    },
  });
  http.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  if (!httpSettings.requiresHttps) return;

  http.addHook('onRequest', async (request, reply) => {
    if (request.protocol === 'https' || PROBE_PATHS.includes(request.url)) return;
    // A redirect would hide from an API client that it has just sent its token in the clear.
    if (request.url.startsWith('/api/'))
      throw new ApiError(403, 'httpsRequired', 'HTTPS is required');
    return reply.redirect(publicUrl, 308);
  });
}
