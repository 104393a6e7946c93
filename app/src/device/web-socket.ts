import type { Socket, SocketListeners } from './network';

/** React Native and browsers provide the same global WebSocket. */
export function openWebSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onMessage(String(event.data));
  socket.onclose = () => listeners.onClose();
  return socket;
}
