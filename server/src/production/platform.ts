import type { CrashReportSettings } from '@tele/contract/operations';
import * as z from 'zod';
import { systemClock } from '../platform/clock';
import type { PlatformServices } from '../platform/context';
import { createBugsnagReporter } from '../platform/crash-reports/adapters/bugsnag-reporter';
import { createLogger, type Logger } from '../platform/logger';
import { createSmtpMailer } from '../platform/mail/adapters/smtp-mailer';

export const platformSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  SERVER_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  BUGSNAG_API_KEY: z.string().optional(),
  BUGSNAG_NOTIFY_URL: z.url().default('https://notify.bugsnag.com'),
});

export function createPlatformServices(
  settings: z.infer<typeof platformSettingsSchema>,
): Omit<PlatformServices, 'publicUrl' | 'httpSettings' | 'mediaStore'> {
  const { BUGSNAG_API_KEY: apiKey, BUGSNAG_NOTIFY_URL: notifyUrl } = settings;
  const crashReports = apiKey ? { apiKey, notifyUrl } : undefined;
  return {
    database: { url: settings.DATABASE_URL, poolSize: settings.DATABASE_POOL_SIZE },
    serverSecret: settings.SERVER_SECRET,
    clock: systemClock,
    crashReports,
    logger: createProcessLogger(settings.LOG_LEVEL, crashReports),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  };
}

/** Also logs uncaught errors, which Node would print with their message. */
function createProcessLogger(level: string, crashReports: CrashReportSettings | undefined): Logger {
  function exitOnFatalError(err: unknown): void {
    logger.fatal({ err }, 'uncaught error');
    process.exit(1);
  }
  if (!crashReports) process.on('uncaughtException', exitOnFatalError);
  const reportError = crashReports && createBugsnagReporter(crashReports, exitOnFatalError);
  const logger = createLogger(level, { reportError });
  return logger;
}
