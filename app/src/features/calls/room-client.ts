import { callRoutes, type CallKind, type CallSubject, type RoomAccess } from '@tele/contract/calls';
import { SECOND_MS } from '@tele/contract/common';
import { noop } from 'es-toolkit/function';
import type { ApiClient } from '../../sync/api-client';

/** The call that the user has chosen to start or to join. */
export interface CallIntent {
  subject: CallSubject;
  /** The user's own choice. The camera starts only for `video`, whatever the others chose. */
  kind: CallKind;
  /** Who is at the other end, until the room names its participants. */
  title: string;
  /** Set to join this call and no other. */
  callId?: string;
}

export interface RoomClient {
  /** Enters the room on the first call, and renews the ticket on later calls. */
  requestAccess(): Promise<RoomAccess>;
  /** Never rejects: the server also removes a participant who has gone silent. */
  leaveRoom(): Promise<void>;
}

const RENEWAL_TIMEOUT_MS = 8 * SECOND_MS;

export function createRoomClient(api: ApiClient, intent: CallIntent): RoomClient {
  let firstAccess: Promise<RoomAccess> | undefined;

  function enterRoom({ callId, subject, kind }: CallIntent): Promise<RoomAccess> {
    return callId
      ? api.callRoute(callRoutes.joinCall, { callId })
      : api.callRoute(callRoutes.startCall, { subject, kind });
  }

  function renewTicket({ callId, participantId }: RoomAccess): Promise<RoomAccess> {
    const config = { timeout: RENEWAL_TIMEOUT_MS };
    return api.callRoute(callRoutes.renewCallTicket, { callId, participantId }, config);
  }

  function leaveCall({ callId, participantId }: RoomAccess): Promise<unknown> {
    return api.callRoute(callRoutes.leaveCall, { callId, participantId });
  }

  return {
    requestAccess() {
      if (firstAccess) return firstAccess.then(renewTicket);
      firstAccess = enterRoom(intent);
      return firstAccess;
    },
    async leaveRoom() {
      await firstAccess?.then(leaveCall).catch(noop);
    },
  };
}
