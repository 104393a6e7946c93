import type {
  IceConfiguration,
  MediaSettings,
  MediaState,
  RoomAppearance,
  RoomCredential,
  RoomHostMessage,
  RoomPageMessage,
  RoomPeer,
  RoomState,
  SignallingUpdate,
} from '@tele/contract/calls';
import { LocalMedia, type TrackKind } from './local-media';
import { PeerLink } from './peer-link';
import { SignallingSocket } from './signalling-socket';
import { Tile } from './tile';

interface Peer {
  state: RoomPeer;
  link: PeerLink;
  tile: Tile;
}

/** Connects the local media to each peer, and shows everyone. The app draws the controls. */
export class CallRoom {
  private readonly peersById = new Map<string, Peer>();
  private readonly selfTile = new Tile('self');
  private readonly media = new LocalMedia({
    onTrackChange: (kind) => this.applyTrackChange(kind),
    onFailure: (kind, failure) =>
      this.postMessage({ type: kind === 'audio' ? 'microphoneFailed' : 'cameraFailed', failure }),
  });
  private appearance: RoomAppearance | undefined;
  private socket: SignallingSocket | undefined;
  private iceConfiguration: IceConfiguration | undefined;

  constructor(private readonly postMessage: (message: RoomPageMessage) => void) {}

  receiveMessage(message: RoomHostMessage): void {
    switch (message.type) {
      case 'configure':
        return void this.configure(message.media, message.appearance);
      case 'connect':
        return this.connect(message.signallingPath, message.credential);
      case 'close':
        return this.close();
    }
  }

  close(): void {
    this.media.close();
    this.socket?.sendRequest({ type: 'leave' });
    this.socket?.close();
    this.peersById.forEach((peer) => this.removePeer(peer));
    this.selfTile.remove();
  }

  private async configure(settings: MediaSettings, appearance: RoomAppearance): Promise<void> {
    const isFirstConfiguration = this.appearance === undefined;
    this.appearance = appearance;
    this.render();
    await this.media.applySettings(settings);
    this.render();
    this.socket?.sendHeartbeat();
    if (isFirstConfiguration && this.media.tracks.audio) this.postMessage({ type: 'mediaOpened' });
  }

  private connect(path: string, credential: RoomCredential): void {
    keepScreenOn();
    this.socket?.close();
    this.socket = new SignallingSocket({
      path,
      credential,
      getMediaState: () => this.getMediaState(),
      onUpdate: (update) => this.applyUpdate(update),
      // The peer links stay open: media does not depend on the signalling socket.
      onDisconnect: () => {
        this.iceConfiguration = undefined;
        this.postMessage({ type: 'disconnected' });
      },
    });
  }

  private getMediaState(): MediaState {
    return { isMuted: this.media.isMuted, isCameraOn: this.media.tracks.video !== null };
  }

  private applyTrackChange(kind: TrackKind): void {
    this.peersById.forEach(({ link }) => link.sendLocalTracks());
    const track = this.media.tracks[kind];
    if (track?.kind !== 'video') return;
    this.selfTile.playTrack(track);
    this.selfTile.setMirrored(track.getSettings().facingMode !== 'environment');
  }

  private applyUpdate(update: SignallingUpdate): void {
    switch (update.type) {
      case 'room':
        return this.applyRoomState(update.room);
      case 'signal':
        return this.peersById.get(update.senderId)?.link.receiveSignal(update.signal);
      case 'ended':
        this.socket?.close();
        this.close();
        return this.postMessage(update);
    }
  }

  private applyRoomState({ participantId, peers, answeredAt, iceConfiguration }: RoomState): void {
    this.iceConfiguration = iceConfiguration;
    for (const peer of this.peersById.values()) {
      if (!peers.some(({ id }) => id === peer.state.id)) this.removePeer(peer);
    }
    for (const state of peers) {
      const peer = this.peersById.get(state.id) ?? this.createPeer(participantId, state.id);
      this.peersById.set(state.id, { ...peer, state });
    }
    this.render();
    const peerNames = peers.map((peer) => peer.displayName);
    this.postMessage({ type: 'roomUpdated', peerNames, answeredAt });
  }

  private createPeer(ownId: string, recipientId: string): Omit<Peer, 'state'> {
    const tile = new Tile('peer');
    const link = new PeerLink({
      isOfferer: ownId < recipientId,
      localTracks: this.media.tracks,
      getPeerCount: () => this.peersById.size,
      getIceConfiguration: () => this.iceConfiguration,
      sendSignal: (signal) => this.socket?.sendRequest({ type: 'signal', recipientId, signal }),
      onTrack: (track) => tile.playTrack(track),
      onStatusChange: () => this.render(),
    });
    return { tile, link };
  }

  private removePeer({ state, link, tile }: Peer): void {
    link.close();
    tile.remove();
    this.peersById.delete(state.id);
  }

  private render(): void {
    if (!this.appearance) return;
    const { language, isCompact, labels } = this.appearance;
    document.documentElement.lang = language;
    document.body.classList.toggle('compact', isCompact);
    document.body.dataset.peerCount = String(this.peersById.size);

    const hasVideo = this.getMediaState().isCameraOn;
    this.selfTile.render({ name: labels.self, statuses: [], hasVideo });
    for (const { state, link, tile } of this.peersById.values()) {
      const linkStatus = link.getStatus();
      tile.render({
        name: state.displayName,
        statuses: [
          ...(state.isMuted ? [labels.muted] : []),
          ...(linkStatus === 'connected' ? [] : [labels[linkStatus]]),
        ],
        // A frozen frame could be mistaken for a patient who does not move.
        hasVideo: state.isCameraOn && linkStatus !== 'connecting',
      });
    }
  }
}

/** A phone that sleeps suspends the page. The lock is released when the page is closed. */
function keepScreenOn(): void {
  if ('wakeLock' in navigator) navigator.wakeLock.request('screen').catch(console.warn);
}
