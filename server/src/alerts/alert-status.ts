import type { AlertStatus } from '@tele/contract/alerts';
import { compact } from 'es-toolkit/array';
import type { Reader } from '../platform/feed/sources';
import { loadAlertSnapshot } from './alert-records';
import { loadOwnDuty } from './duty';

export async function loadAlertStatus(reader: Reader): Promise<AlertStatus> {
  const [{ until }] = await loadOwnDuty(reader);
  const alerts = await loadAlertSnapshot(reader);
  const ringTimes = compact(alerts.map((alert) => alert.ringingSince)).sort();
  return {
    isOnDuty: until !== null && new Date(until) > reader.now,
    ringingSince: ringTimes.at(-1) ?? null,
  };
}
