import type {
  MediaState,
  RoomCredential,
  SignallingRequest,
  SignallingUpdate,
} from '@tele/contract/calls';

interface Options {
  path: string;
  credential: RoomCredential;
  getMediaState: () => MediaState;
  onUpdate: (update: SignallingUpdate) => void;
  onDisconnect: () => void;
}

const HEARTBEAT_INTERVAL_MS = 4000;
/** After a change of network, a dead socket can stay open for minutes. */
const IDLE_TIMEOUT_MS = 10_000;

export class SignallingSocket {
  private readonly socket: WebSocket;
  private readonly heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private isAuthenticated = false;

  constructor(private readonly options: Options) {
    this.socket = new WebSocket(location.origin.replace(/^http/, 'ws') + options.path);
    this.socket.onopen = () => this.socket.send(JSON.stringify(options.credential));
    this.socket.onmessage = (event: MessageEvent<string>) => this.receiveUpdate(event.data);
    this.socket.onclose = () => this.reportDisconnection();
    this.restartIdleTimer();
  }

  sendRequest(request: SignallingRequest): void {
    if (this.isAuthenticated) this.socket.send(JSON.stringify(request));
  }

  sendHeartbeat(): void {
    this.sendRequest({ type: 'heartbeat', media: this.options.getMediaState() });
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.idleTimer);
    this.isAuthenticated = false;
    this.socket.onclose = null;
    this.socket.close();
  }

  private receiveUpdate(data: string): void {
    this.restartIdleTimer();
    if (!this.isAuthenticated) {
      this.isAuthenticated = true;
      this.sendHeartbeat();
    }
    this.options.onUpdate(JSON.parse(data) as SignallingUpdate);
  }

  private restartIdleTimer(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.reportDisconnection(), IDLE_TIMEOUT_MS);
  }

  private reportDisconnection(): void {
    this.close();
    this.options.onDisconnect();
  }
}
