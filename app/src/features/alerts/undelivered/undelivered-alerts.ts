import type { ErrorBody } from '@tele/contract/api';
import { HOUR_MS, SECOND_MS } from '@tele/contract/common';
import type { Patient } from '@tele/contract/patients';
import { requestRoutes } from '@tele/contract/requests';
import {
  useConnectionStatus,
  useOutboxEntries,
  useRows,
  useServerTime,
  useSession,
} from '../../../sync/hooks';
import { parsePatientForm } from '../../patients/patient-form';
import type { QueuedRequest } from '../../requests/draft/send-draft';
import { draftTable, requestTable } from '../../requests/tables';

export const CONFIRMATION_TIMEOUT_MS = 10 * SECOND_MS;

export interface UndeliveredAlert {
  /** Differs for each failure, so that dismissing one does not hide the next. */
  key: string;
  requestId: string;
  targetGroupId: string;
  patient: Patient | undefined;
  /** Set when the server refused the alert, which is then a draft again. Otherwise it is queued. */
  rejection?: ErrorBody;
}

/** The user's stroke alerts that are offline, unconfirmed after 10 seconds, or refused. */
export function useUndeliveredAlerts(): UndeliveredAlert[] {
  return [...useUnconfirmedAlerts(), ...useRefusedAlerts()];
}

/** The stroke alerts in the outbox that the server has confirmed neither directly nor by the feed. */
export function useQueuedAlertEntries(): QueuedRequest[] {
  const records = useRows(requestTable);
  return useOutboxEntries(requestRoutes.createRequest).filter(
    ({ state, input: { request } }) =>
      request.type === 'stroke' && state !== 'sent' && !records.some(({ id }) => id === request.id),
  );
}

function useUnconfirmedAlerts(): UndeliveredAlert[] {
  const isOffline = useConnectionStatus() === 'offline';
  const entries = useQueuedAlertEntries();
  const nowMs = useServerTime(entries.length > 0 ? SECOND_MS / 2 : HOUR_MS).getTime();
  return entries
    .filter(
      ({ createdAt }) => isOffline || nowMs - Date.parse(createdAt) >= CONFIRMATION_TIMEOUT_MS,
    )
    .map(({ id, input: { request } }) => ({
      key: id,
      requestId: request.id,
      targetGroupId: request.targetGroupId,
      patient: request.patient,
    }));
}

function useRefusedAlerts(): UndeliveredAlert[] {
  const { feed } = useSession();
  return useRows(draftTable)
    .filter(({ type, rejection }) => type === 'stroke' && rejection)
    .map(({ id, targetGroupId, patient, rejection, stroke }) => ({
      key: `${id}/${stroke.previousSentAt}`,
      requestId: id,
      targetGroupId,
      patient: parsePatientForm(patient, feed.getServerTime()).value,
      rejection,
    }));
}
