import { matchesSearch, parseTypedDate } from '@tele/contract/common';
import { getPatientSearchText, type PatientIdentity } from '@tele/contract/patients';
import {
  isFinalStatus,
  type Mailbox,
  type RequestContent,
  type RequestRecord,
  type RequestStatus,
  type RequestType,
} from '@tele/contract/requests';
import { orderBy } from 'es-toolkit/array';
import type { RequestDraft } from '../draft/request-draft';

/** One row of the list: a draft, a queued request or a request on the server. */
export interface RequestSummary {
  id: string;
  mailbox: Mailbox;
  type: RequestType;
  status: RequestStatus;
  isUrgent: boolean;
  isUnread: boolean;
  patient: Omit<PatientIdentity, 'sex'>;
  /** The group of a sent request, or the requester of a received one. */
  counterpartName?: string;
  /** The expert who has taken it, unless that is the user. */
  ownerName?: string;
  createdAt: string;
  updatedAt: string;
}

export interface RequestFilter {
  mailbox: Mailbox;
  search: string;
  status: RequestStatus | 'all';
  type: RequestType | 'all';
}

export function isAwaitingOpinion(status: RequestStatus): boolean {
  return status !== 'draft' && status !== 'answered' && !isFinalStatus(status);
}

export function summarizeQueuedRequest(request: RequestContent, updatedAt: string): RequestSummary {
  const { id, type, patient } = request;
  const isUrgent = request.urgency === 'urgent';
  return {
    id,
    type,
    patient,
    isUrgent,
    createdAt: updatedAt,
    updatedAt,
    mailbox: 'sent',
    status: 'queued',
    isUnread: false,
  };
}

export function summarizeRecord(record: RequestRecord, userId: string): RequestSummary {
  const { requester, assignedExpert, status } = record;
  const isRequester = requester.id === userId;
  // A colleague's case, or one that ended before anyone took it, asks nothing of this user.
  const isInvolved =
    isRequester || (assignedExpert ? assignedExpert.id === userId : !isFinalStatus(status));
  return {
    ...summarizeQueuedRequest(record, record.updatedAt),
    createdAt: record.createdAt,
    status,
    mailbox: isRequester ? 'sent' : 'received',
    isUnread: isInvolved && record.readVersion < record.version,
    counterpartName: isRequester ? record.targetGroupName : requester.establishmentName,
    ownerName: assignedExpert?.id === userId ? undefined : assignedExpert?.displayName,
  };
}

export function summarizeDraft(draft: RequestDraft): RequestSummary {
  const { id, type, patient, updatedAt } = draft;
  const birthDate = parseTypedDate(patient.birthDate, new Date(updatedAt)).date ?? '';
  return {
    id,
    type,
    createdAt: updatedAt,
    updatedAt,
    patient: { ...patient, birthDate },
    mailbox: 'sent',
    status: 'draft',
    isUrgent: type === 'stroke' || draft.urgency === 'urgent',
    isUnread: false,
  };
}

/** Rewrites a typed birth date as patients are indexed. Bare digits are a year or a local ID. */
export function normalizePatientSearch(search: string, now: Date): string {
  const isPlainNumber = /^\s*\d+\s*$/.test(search);
  return isPlainNumber ? search : (parseTypedDate(search, now).date ?? search);
}

export function filterSummaries(
  summaries: RequestSummary[],
  filter: RequestFilter,
): RequestSummary[] {
  return summaries.filter(
    (summary) =>
      summary.mailbox === filter.mailbox &&
      (filter.status === 'all' || summary.status === filter.status) &&
      (filter.type === 'all' || summary.type === filter.type) &&
      (filter.search === '' || matchesSearch(getPatientSearchText(summary.patient), filter.search)),
  );
}

/** Urgent requests, then an expert's queue (oldest first), then the other open ones, then the rest. */
export function sortSummaries(summaries: RequestSummary[]): RequestSummary[] {
  return orderBy(summaries, [getPriority, getQueuePosition, 'updatedAt'], ['asc', 'asc', 'desc']);
}

export function isInExpertQueue({ mailbox, status }: RequestSummary): boolean {
  return mailbox === 'received' && isAwaitingOpinion(status);
}

function getPriority(summary: RequestSummary): number {
  if (summary.isUrgent && isAwaitingOpinion(summary.status)) return 0;
  if (isInExpertQueue(summary)) return 1;
  return isFinalStatus(summary.status) ? 3 : 2;
}

function getQueuePosition(summary: RequestSummary): string {
  return isInExpertQueue(summary) ? summary.createdAt : '';
}
