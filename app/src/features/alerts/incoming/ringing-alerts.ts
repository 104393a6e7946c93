import { ALERT_REMINDER_INTERVAL_MS, type Alert } from '@tele/contract/alerts';
import { MINUTE_MS } from '@tele/contract/common';
import { useRows, useServerTime } from '../../../sync/hooks';
import { putRow } from '../../../sync/tables';
import type { UserSession } from '../../../sync/user-session';
import { acknowledgementTable, alertTable } from '../tables';

/** The alerts that call for this user and that they have not yet seen, longest waiting first. */
export function useRingingAlerts(): Alert[] {
  const alerts = useRows(alertTable);
  const acknowledgements = useRows(acknowledgementTable);
  // A live alert is renewed at least this often, so an older one comes from an outdated cache.
  const staleBeforeMs = useServerTime(MINUTE_MS).getTime() - ALERT_REMINDER_INTERVAL_MS;
  return alerts
    .filter(({ id, ringingSince }) => {
      const seenUntilMs = acknowledgements.find(({ requestId }) => requestId === id)?.untilMs ?? 0;
      return (
        ringingSince !== null && Date.parse(ringingSince) > Math.max(seenUntilMs, staleBeforeMs)
      );
    })
    .sort((left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt));
}

/** Silences an alert on this device until its next repeat. The alert need not have arrived yet. */
export function acknowledgeAlert({ store, feed }: UserSession, requestId: string): void {
  const ringingSince = store.getRow(alertTable, requestId)?.ringingSince;
  const untilMs = Math.max(
    feed.getServerTime().getTime(),
    ringingSince ? Date.parse(ringingSince) : 0,
  );
  void store.write([putRow(acknowledgementTable, requestId, { requestId, untilMs })]);
}
