import { collectFieldErrors } from '@tele/contract/common';
import { createPushServices, pushSettingsSchema } from './push';

test('push is off without its settings', () => {
  expect(createPushServices(pushSettingsSchema.parse({}))).toEqual({ pushSenders: {} });
});

test.each([
  [{ APNS_KEY_ID: 'key', APNS_TEAM_ID: 'team' }, 'APNS_KEY_FILE'],
  [{ APNS_KEY_FILE: 'missing.p8', APNS_KEY_ID: 'key', APNS_TEAM_ID: 'team' }, 'APNS_KEY_FILE'],
  [{ FCM_SERVICE_ACCOUNT_FILE: 'package.json' }, 'FCM_SERVICE_ACCOUNT_FILE'],
])('%j is refused, naming %s', (settings, name) => {
  const { error } = pushSettingsSchema.safeParse(settings);
  expect(Object.keys(collectFieldErrors(error))).toEqual([name]);
});
