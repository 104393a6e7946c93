import type { CallKind, CallOutcome, PeerSignal } from '@tele/contract/calls';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface CallSessionsTable {
  id: Generated<string>;
  roomId: Generated<string>;
  requestId: string | null;
  conversationId: string | null;
  subjectId: GeneratedAlways<string>;
  kind: CallKind;
  callerId: string;
  ringingUserIds: string[];
  ringsUntil: Date;
  startedAt: Date;
  answeredAt: Date | null;
  endedAt: Date | null;
  outcome: CallOutcome | null;
}

interface CallParticipantsTable {
  id: Generated<string>;
  callId: string;
  userId: string;
  sessionId: string;
  isMuted: Generated<boolean>;
  isCameraOn: Generated<boolean>;
  ticketHash: string | null;
  ticketExpiresAt: Date | null;
  socketId: string | null;
  joinedAt: Date;
  lastSeenAt: Date;
  leftAt: Date | null;
}

export type CallRow = Selectable<CallSessionsTable>;
export type ParticipantRow = Selectable<CallParticipantsTable>;

declare module '../platform/database/tables' {
  interface Tables {
    callSessions: CallSessionsTable;
    callParticipants: CallParticipantsTable;
    callSignals: {
      id: GeneratedAlways<number>;
      recipientId: string;
      senderId: string;
      signal: PeerSignal;
    };
  }
}
