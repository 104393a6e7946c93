import type { IceConfiguration, PeerSignal } from '@tele/contract/calls';
import { isWeakLink, readLinkSample, type LinkSample } from './link-quality';
import type { LocalTracks, TrackKind } from './local-media';

interface Options {
  /** Exactly one end of a link makes offers, so two offers never collide. */
  isOfferer: boolean;
  localTracks: LocalTracks;
  getPeerCount: () => number;
  /** Undefined while the signalling socket is down. */
  getIceConfiguration: () => IceConfiguration | undefined;
  sendSignal: (signal: PeerSignal) => void;
  onTrack: (track: MediaStreamTrack) => void;
  onStatusChange: () => void;
}

const CHECK_INTERVAL_MS = 2000;
const CONNECT_TIMEOUT_MS = 12_000;

/**
 * The media connection to one peer. It always negotiates audio and video, so the camera can change
 * without another offer. A connection that drops is replaced by a new one.
 */
export class PeerLink {
  private connection: RTCPeerConnection | undefined;
  private attempt = 0;
  private attemptDeadline = 0;
  private lastSample: LinkSample | undefined;
  private isWeak = false;
  private readonly checkTimer = setInterval(() => this.checkConnection(), CHECK_INTERVAL_MS);

  constructor(private readonly options: Options) {
    this.checkConnection();
  }

  getStatus(): 'connecting' | 'weakLink' | 'connected' {
    if (this.connection?.connectionState !== 'connected') return 'connecting';
    return this.isWeak ? 'weakLink' : 'connected';
  }

  receiveSignal(signal: PeerSignal): void {
    this.applySignal(signal).catch(logFailure);
  }

  sendLocalTracks(): void {
    for (const transceiver of this.connection?.getTransceivers() ?? []) {
      const track = this.options.localTracks[transceiver.receiver.track.kind as TrackKind];
      transceiver.direction = 'sendrecv';
      transceiver.sender.replaceTrack(track).catch(logFailure);
    }
  }

  close(): void {
    clearInterval(this.checkTimer);
    this.connection?.close();
  }

  private checkConnection(): void {
    if (this.connection?.connectionState === 'connected') {
      this.attemptDeadline = 0;
      this.measureQuality(this.connection).catch(logFailure);
      this.scaleVideo(this.connection).catch(logFailure);
    } else if (this.options.isOfferer && performance.now() >= this.attemptDeadline) {
      this.sendOffer().catch(logFailure);
    }
  }

  private async measureQuality(connection: RTCPeerConnection): Promise<void> {
    const sample = await readLinkSample(connection);
    this.isWeak = isWeakLink(this.lastSample ?? sample, sample);
    this.lastSample = sample;
    this.options.onStatusChange();
  }

  /** A device encodes and uploads its video once for each peer, so a group gets a smaller one. */
  private async scaleVideo(connection: RTCPeerConnection): Promise<void> {
    const sender = connection.getSenders().find(({ track }) => track?.kind === 'video');
    if (!sender) return;
    const scale = this.options.getPeerCount() > 1 ? 2 : 1;
    const parameters = sender.getParameters();
    const [encoding] = parameters.encodings;
    if (!encoding || (encoding.scaleResolutionDownBy ?? 1) === scale) return;
    encoding.scaleResolutionDownBy = scale;
    await sender.setParameters(parameters);
  }

  private async sendOffer(): Promise<void> {
    const connection = this.replaceConnection(this.attempt + 1);
    if (!connection) return;
    connection.addTransceiver('audio');
    connection.addTransceiver('video');
    await this.sendDescription(connection, 'offer');
  }

  private async applySignal(signal: PeerSignal): Promise<void> {
    if (signal.type === 'offer') this.replaceConnection(signal.attempt);
    const { connection } = this;
    if (!connection || signal.attempt !== this.attempt) return;
    if (signal.type === 'candidate') return connection.addIceCandidate(signal);
    await connection.setRemoteDescription(signal);
    if (signal.type === 'offer') await this.sendDescription(connection, 'answer');
  }

  private async sendDescription(
    connection: RTCPeerConnection,
    type: 'offer' | 'answer',
  ): Promise<void> {
    const { attempt } = this;
    // The receiver keeps the tracks of one stream in lip sync.
    const stream = new MediaStream();
    for (const sender of connection.getSenders()) sender.setStreams(stream);
    this.sendLocalTracks();
    await connection.setLocalDescription();
    const sdp = connection.localDescription?.sdp;
    if (sdp) this.options.sendSignal({ type, attempt, sdp });
  }

  private replaceConnection(attempt: number): RTCPeerConnection | undefined {
    const { getIceConfiguration, sendSignal, onTrack, onStatusChange } = this.options;
    const iceConfiguration = getIceConfiguration();
    if (!iceConfiguration) return undefined;

    const connection = new RTCPeerConnection({ ...iceConfiguration, bundlePolicy: 'max-bundle' });
    connection.ontrack = ({ track }) => onTrack(track);
    connection.onconnectionstatechange = onStatusChange;
    connection.onicecandidate = (event) => {
      if (!event.candidate) return;
      const { candidate, sdpMLineIndex } = event.candidate;
      sendSignal({ type: 'candidate', attempt, candidate, sdpMLineIndex });
    };
    this.connection?.close();
    this.connection = connection;
    this.attempt = attempt;
    this.attemptDeadline = performance.now() + CONNECT_TIMEOUT_MS;
    this.lastSample = undefined;
    return connection;
  }
}

/** After a failed negotiation step, the offerer starts another attempt at `attemptDeadline`. */
function logFailure(error: unknown): void {
  console.warn('WebRTC operation failed', error);
}
