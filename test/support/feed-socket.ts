import { once } from 'node:events';
import { feedRoutes, type FeedUpdate } from '@tele/contract/feed';
import { WebSocket } from 'ws';

/** Subscribes to the feed with a bare socket, and records what the server sends. */
export async function openFeedSocket(region: { url: string }, accessToken: string) {
  const socket = new WebSocket(region.url.replace('http', 'ws') + feedRoutes.openFeedSocket.path);
  const updates: FeedUpdate[] = [];
  socket.on('message', (data) => updates.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken }));
  return {
    updates,
    closeCode,
    async stop() {
      socket.close();
      await closeCode;
    },
  };
}
