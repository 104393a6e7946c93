import { readFileSync } from 'node:fs';
import * as z from 'zod';
import type { PlatformServices } from '../platform/context';
import { isLoopbackHost } from '../platform/loopback';

const fieldsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, abort: true }),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: z.string().optional(),
  RATE_LIMIT_PER_USER: z.coerce.number().int().positive().default(6000),
  RATE_LIMIT_PER_ADDRESS: z.coerce.number().int().positive().default(3000),
  METRICS_TOKEN: z.string().min(32).optional(),
  SHUTDOWN_DELAY_SECONDS: z.coerce.number().min(0).default(0),
});
type Settings = z.infer<typeof fieldsSchema>;

function isLocalOnly({ HOST, PUBLIC_URL }: Settings): boolean {
  const { protocol, hostname } = new URL(PUBLIC_URL);
  return protocol === 'http:' && isLoopbackHost(HOST) && isLoopbackHost(hostname);
}

export const httpSettingsSchema = fieldsSchema
  .refine((settings) => settings.PUBLIC_URL.startsWith('https:') || isLocalOnly(settings), {
    path: ['PUBLIC_URL'],
    error: 'must be https, unless both it and HOST are loopback',
  })
  .refine(
    (settings) =>
      !settings.PUBLIC_URL.startsWith('https:') ||
      settings.TLS_CERT_FILE ||
      settings.TRUSTED_PROXIES,
    {
      path: ['TLS_CERT_FILE'],
      error: 'is required, unless TRUSTED_PROXIES names a proxy that terminates TLS',
    },
  )
  .refine((settings) => Boolean(settings.TLS_CERT_FILE) === Boolean(settings.TLS_KEY_FILE), {
    path: ['TLS_KEY_FILE'],
    error: 'must be set together with TLS_CERT_FILE',
  });

export function createHttpServices(
  settings: Settings,
): Pick<PlatformServices, 'publicUrl' | 'httpSettings'> {
  const { TLS_CERT_FILE: certPath, TLS_KEY_FILE: keyPath } = settings;
  return {
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    httpSettings: {
      requiresHttps: !isLocalOnly(settings),
      tls:
        certPath && keyPath
          ? { cert: readFileSync(certPath, 'utf8'), key: readFileSync(keyPath, 'utf8') }
          : undefined,
      trustedProxies: settings.TRUSTED_PROXIES?.split(/[,\s]+/).filter(Boolean) ?? [],
      rateLimits: {
        perCaller: settings.RATE_LIMIT_PER_USER,
        perAddress: settings.RATE_LIMIT_PER_ADDRESS,
      },
    },
  };
}
