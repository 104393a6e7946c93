import type { NewReply, RequestRecord } from '@tele/contract/requests';
import type { GeneratedAlways, JSONColumnType, Selectable } from 'kysely';

type RecordColumn =
  | 'id'
  | 'type'
  | 'status'
  | 'urgency'
  | 'source'
  | 'consent'
  | 'targetGroupId'
  | 'question'
  | 'history'
  | 'diagnosis'
  | 'stroke'
  | 'derm'
  | 'closeReason'
  | 'version';

interface RequestsTable extends Pick<RequestRecord, RecordColumn> {
  isFinished: GeneratedAlways<boolean>;
  requesterId: string;
  escalationGroupId: string | null;
  assignedExpertId: string | null;
  patientId: string;
  createdAt: Date;
  updatedAt: Date;
}

export type RequestRow = Selectable<RequestsTable>;

/** For prepared statements, which cannot select `*`. */
export const REQUEST_COLUMNS = [
  'id',
  'type',
  'status',
  'isFinished',
  'urgency',
  'source',
  'consent',
  'requesterId',
  'targetGroupId',
  'escalationGroupId',
  'assignedExpertId',
  'patientId',
  'question',
  'history',
  'diagnosis',
  'stroke',
  'derm',
  'closeReason',
  'version',
  'createdAt',
  'updatedAt',
] as const;

declare module '../platform/database/tables' {
  interface Tables {
    requests: RequestsTable;
    replies: Pick<NewReply, 'id' | 'kind' | 'text' | 'conclusion'> & {
      position: GeneratedAlways<number>;
      requestId: string;
      authorId: string;
      isLate: boolean;
      keyImages: JSONColumnType<NewReply['keyImages'], string | undefined>;
      createdAt: Date;
    };
    requestReads: { requestId: string; userId: string; version: number };
  }
}
