import apn from '@parse/node-apn';
import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import type { PushMessage, PushResult, PushSender } from '../services';
import { computeBackoffMs, PUSH_TIMEOUT_MS } from './backoff';

export interface ApnsSettings {
  provider: apn.ProviderOptions;
  bundleId: string;
  /** The app is signed with Apple's critical alerts entitlement. */
  hasCriticalAlerts: boolean;
}

const INVALID_TOKEN_REASONS = [
  'BadDeviceToken',
  'DeviceTokenNotForTopic',
  'ExpiredToken',
  'Unregistered',
];
/** Apple allows a retry after a 5xx status only after this long. */
const SERVER_ERROR_DELAY_MS = 15 * MINUTE_MS;
const SOUND_FILES = { urgent: 'urgent.wav', call: 'ringtone.wav', routine: 'default' };

export function createApnsSender(settings: ApnsSettings): PushSender & { close(): Promise<void> } {
  // The library's own retries are immediate, which Apple's rules forbid.
  const options = {
    ...settings.provider,
    connectionRetryLimit: 0,
    requestTimeout: PUSH_TIMEOUT_MS,
  };
  let provider = new apn.Provider(options);
  return {
    async sendPush(message) {
      const usedProvider = provider;
      const { failed } = await usedProvider.send(
        buildNotification(settings, message),
        message.token,
      );
      const [failure] = failed;
      if (!failure) return { outcome: 'accepted' };
      if (!Number(failure.status) && provider === usedProvider) {
        // After a timeout, the library would keep using the dead connection.
        provider = new apn.Provider(options);
        void usedProvider.shutdown();
      }
      return classifyFailure(failure, message.attemptCount);
    },
    close: () => provider.shutdown(),
  };
}

function buildNotification(settings: ApnsSettings, message: PushMessage): apn.Notification {
  const { title, body, channel } = message;
  const isCritical = channel === 'urgent' && settings.hasCriticalAlerts;
  const ordinaryLevel = channel === 'routine' ? 'active' : 'time-sensitive';
  return new apn.Notification({
    topic: settings.bundleId,
    pushType: 'alert',
    collapseId: message.collapseId,
    expiry: Math.floor(message.expiresAt.getTime() / SECOND_MS),
    rawPayload: {
      ...message.data,
      aps: {
        alert: { title, body },
        sound: isCritical
          ? { critical: 1, name: SOUND_FILES.urgent, volume: 1 }
          : SOUND_FILES[channel],
        'interruption-level': isCritical ? 'critical' : ordinaryLevel,
      },
    },
  });
}

function classifyFailure(failure: apn.ResponseFailure, attemptCount: number): PushResult {
  const status = Number(failure.status);
  const reason = failure.response?.reason ?? (status ? `HTTP ${status}` : 'NoResponse');
  if (INVALID_TOKEN_REASONS.includes(reason)) return { outcome: 'invalidToken', reason };
  if (status >= 500) {
    return {
      outcome: 'retry',
      reason,
      delayMs: computeBackoffMs(SERVER_ERROR_DELAY_MS, attemptCount),
    };
  }
  // `response` is absent after a network error, and after the library renews an expired JWT.
  if (status === 429 || !failure.response) {
    return { outcome: 'retry', reason, delayMs: computeBackoffMs(SECOND_MS, attemptCount) };
  }
  return { outcome: 'refused', reason };
}
