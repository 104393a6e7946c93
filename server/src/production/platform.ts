import * as z from 'zod';
import { systemClock } from '../platform/clock';
import type { PlatformServices } from '../platform/context';
import { createLogger } from '../platform/logger';
import { createSmtpMailer } from '../platform/mail/adapters/smtp-mailer';

export const platformSettingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SERVER_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

export function createPlatformServices(
  settings: z.infer<typeof platformSettingsSchema>,
): PlatformServices {
  return {
    database: { url: settings.DATABASE_URL, poolSize: settings.DATABASE_POOL_SIZE },
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    serverSecret: settings.SERVER_SECRET,
    clock: systemClock,
    logger: createLogger(settings.LOG_LEVEL),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  };
}
