import { once } from 'node:events';
import {
  callRoutes,
  type RoomAccess,
  type SignallingRequest,
  type SignallingUpdate,
} from '@tele/contract/calls';
import { WebSocket } from 'ws';
import type { UserClient } from './user-client';
import { waitUntil } from './wait-until';

export function startConsultation(user: UserClient, requestId: string) {
  const subject = { type: 'request', id: requestId } as const;
  return user.callRoute(callRoutes.startCall, { subject, kind: 'video' });
}

/** Presents a ticket on a bare signalling socket, and records what the server sends. */
export async function openSignallingSocket(
  server: { url: string },
  { signallingPath, roomId, ticket }: RoomAccess,
) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + signallingPath);
  const updates: SignallingUpdate[] = [];
  socket.on('message', (data) => updates.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ roomId, ticket }));
  await Promise.race([once(socket, 'message'), closeCode]);
  return {
    updates,
    closeCode,
    sendRequest: (request: SignallingRequest) => socket.send(JSON.stringify(request)),
    waitForUpdate: (type: SignallingUpdate['type']) =>
      waitUntil(() => updates.find((update) => update.type === type)),
    async stop() {
      socket.terminate();
      await closeCode;
    },
  };
}
