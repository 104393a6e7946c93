import { existsSync, readFileSync } from 'node:fs';
import * as z from 'zod';
import { systemClock } from '../platform/clock';
import { createApnsSender } from '../platform/push/adapters/apns-sender';
import { createFcmSender } from '../platform/push/adapters/fcm-sender';
import { serviceAccountSchema } from '../platform/push/adapters/google-access-token';
import type { PushSender, PushServices } from '../platform/push/services';

const APNS_KEY_SETTINGS = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID'] as const;

const serviceAccountFileSchema = z.string().transform((filePath, context) => {
  try {
    return serviceAccountSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  } catch {
    context.addIssue('must be the path of the JSON key of a Google service account');
    return z.NEVER;
  }
});

export const pushSettingsSchema = z
  .object({
    APNS_KEY_FILE: z.string().refine(existsSync, 'must be the path of a .p8 key').optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_BUNDLE_ID: z.string().default('org.teleexpertise.app'),
    APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
    APNS_URGENT_LEVEL: z.enum(['time-sensitive', 'critical']).default('time-sensitive'),
    FCM_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema.optional(),
  })
  .superRefine((settings, context) => {
    const givenName = APNS_KEY_SETTINGS.find((name) => settings[name]);
    if (!givenName) return;
    for (const name of APNS_KEY_SETTINGS.filter((other) => !settings[other])) {
      context.addIssue({ code: 'custom', path: [name], message: `is required with ${givenName}` });
    }
  });
type PushSettings = z.infer<typeof pushSettingsSchema>;

export function createPushServices(settings: PushSettings): PushServices {
  const account = settings.FCM_SERVICE_ACCOUNT_FILE;
  return {
    pushSenders: {
      apns: createConfiguredApnsSender(settings),
      fcm: account && createFcmSender('https://fcm.googleapis.com', account, systemClock),
    },
  };
}

function createConfiguredApnsSender(settings: PushSettings): PushSender | undefined {
  const { APNS_KEY_FILE: key, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId } = settings;
  if (!key || !keyId || !teamId) return undefined;
  return createApnsSender({
    provider: {
      token: { key, keyId, teamId },
      production: settings.APNS_ENVIRONMENT === 'production',
    },
    bundleId: settings.APNS_BUNDLE_ID,
    hasCriticalAlerts: settings.APNS_URGENT_LEVEL === 'critical',
  });
}
