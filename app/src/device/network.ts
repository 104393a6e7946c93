export interface SocketListeners {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface Network {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  openSocket(url: string, listeners: SocketListeners): Socket;
  /**
   * Calls `listener` when connectivity may have changed. It is only a hint: the app asks its own
   * server whether it is online. Returns a function that unsubscribes.
   */
  subscribeToChanges(listener: () => void): () => void;
}
