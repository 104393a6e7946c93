import {
  ALERT_BACKUP_DELAY_MS,
  ALERT_REMINDER_INTERVAL_MS,
  ALERT_REPEAT_INTERVAL_MS,
} from '@tele/contract/alerts';
import type { RequestRow } from '../requests/tables';

// Every time in this file is in milliseconds since the start of the alert.

type RequestState = Pick<RequestRow, 'type' | 'assignedExpertId'>;

export interface DueSteps {
  /** What to send again to the experts who were already alerted. */
  resendKind: 'urgentRepeat' | 'urgentReminder' | undefined;
  isFirstRepeat: boolean;
  isBackupDue: boolean;
}

export function isUntakenStroke(request: RequestState): boolean {
  return request.type === 'stroke' && request.assignedExpertId === null;
}

/** Merges the deadlines in (`fromMs`, `toMs`], so that an outage ends in one alert and not a burst. */
export function findDueSteps(request: RequestState, fromMs: number, toMs: number): DueSteps {
  const isOnceDue = (delayMs: number): boolean => fromMs < delayMs && delayMs <= toMs;
  const isPeriodDue = (intervalMs: number): boolean => getNextMultiple(fromMs, intervalMs) <= toMs;
  const isEscalating = isUntakenStroke(request);
  const repeatKind =
    isEscalating && isPeriodDue(ALERT_REPEAT_INTERVAL_MS) ? 'urgentRepeat' : undefined;
  return {
    resendKind: isPeriodDue(ALERT_REMINDER_INTERVAL_MS) ? 'urgentReminder' : repeatKind,
    isFirstRepeat: isEscalating && isOnceDue(ALERT_REPEAT_INTERVAL_MS),
    isBackupDue: isEscalating && isOnceDue(ALERT_BACKUP_DELAY_MS),
  };
}

export function getNextDeadlineMs(request: RequestState, elapsedMs: number): number {
  const reminderMs = getNextMultiple(elapsedMs, ALERT_REMINDER_INTERVAL_MS);
  if (!isUntakenStroke(request)) return reminderMs;
  const backupMs = elapsedMs < ALERT_BACKUP_DELAY_MS ? ALERT_BACKUP_DELAY_MS : Infinity;
  return Math.min(reminderMs, backupMs, getNextMultiple(elapsedMs, ALERT_REPEAT_INTERVAL_MS));
}

function getNextMultiple(value: number, step: number): number {
  return (Math.floor(value / step) + 1) * step;
}
