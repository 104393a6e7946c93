import type { RoomHostMessage, RoomPageMessage } from '@tele/contract/calls';
import { connectToHost } from '../../bridge/host';
import { CallRoom } from './call-room';

const room: CallRoom = new CallRoom((message) => host.postMessage(message));
const host = connectToHost<{ host: RoomHostMessage; page: RoomPageMessage }>((message) =>
  room.receiveMessage(message),
);
window.addEventListener('pagehide', () => room.close());
