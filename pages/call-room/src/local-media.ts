import type { CaptureFailure, MediaSettings } from '@tele/contract/calls';

export type TrackKind = 'audio' | 'video';
export type LocalTracks = Record<TrackKind, MediaStreamTrack | null>;

interface Listeners {
  onTrackChange: (kind: TrackKind) => void;
  onFailure: (kind: TrackKind, failure: CaptureFailure) => void;
}

const VIDEO_FORMAT: MediaTrackConstraints = { width: 960, height: 720, frameRate: 24 };

/** Holds the microphone and the camera. Turning the camera off releases it. */
export class LocalMedia {
  readonly tracks: LocalTracks = { audio: null, video: null };
  private settings: MediaSettings = { isMuted: false, isCameraOn: false, cameraIndex: 0 };
  private openCameraIndex = 0;
  private pendingUpdate = Promise.resolve();
  private isClosed = false;

  constructor(private readonly listeners: Listeners) {}

  get isMuted(): boolean {
    return this.settings.isMuted;
  }

  /** Resolves when the tracks match `settings`. Muting does not wait for a permission prompt. */
  applySettings(settings: MediaSettings): Promise<void> {
    this.settings = settings;
    this.applyMute();
    this.pendingUpdate = this.pendingUpdate.then(() => this.updateTracks());
    return this.pendingUpdate;
  }

  close(): void {
    this.isClosed = true;
    for (const track of Object.values(this.tracks)) track?.stop();
  }

  private applyMute(): void {
    if (this.tracks.audio) this.tracks.audio.enabled = !this.isMuted;
  }

  private async updateTracks(): Promise<void> {
    if (!this.tracks.audio) await this.openTrack('audio');
    if (!this.tracks.audio) return;

    const { isCameraOn, cameraIndex } = this.settings;
    // Most phones cannot open a camera while another one is open.
    if (!isCameraOn || cameraIndex !== this.openCameraIndex) this.replaceTrack('video', null);
    this.openCameraIndex = cameraIndex;
    if (isCameraOn && !this.tracks.video) await this.openTrack('video');
  }

  private async openTrack(kind: TrackKind): Promise<void> {
    try {
      const constraints = kind === 'audio' || (await buildCameraConstraints(this.openCameraIndex));
      if (this.isClosed) return;
      const stream = await navigator.mediaDevices.getUserMedia({ [kind]: constraints });
      for (const track of stream.getTracks()) this.adoptTrack(kind, track);
    } catch (error) {
      const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
      this.listeners.onFailure(kind, isDenied ? 'denied' : 'unavailable');
    }
  }

  private adoptTrack(kind: TrackKind, track: MediaStreamTrack): void {
    if (this.isClosed) return track.stop();
    // When a headset or a camera is unplugged, the call continues on the default device.
    track.onended = () => {
      this.replaceTrack(kind, null);
      void this.applySettings(this.settings);
    };
    this.replaceTrack(kind, track);
    this.applyMute();
  }

  private replaceTrack(kind: TrackKind, track: MediaStreamTrack | null): void {
    if (track === this.tracks[kind]) return;
    this.tracks[kind]?.stop();
    this.tracks[kind] = track;
    this.listeners.onTrackChange(kind);
  }
}

/** A phone lists each rear lens as a camera, so it alternates between its two sides instead. */
async function buildCameraConstraints(cameraIndex: number): Promise<MediaTrackConstraints> {
  if (cameraIndex === 0 || matchMedia('(pointer: coarse)').matches) {
    return { ...VIDEO_FORMAT, facingMode: cameraIndex % 2 === 0 ? 'user' : 'environment' };
  }
  const devices = await navigator.mediaDevices.enumerateDevices();
  const cameras = devices.filter((device) => device.kind === 'videoinput');
  return { ...VIDEO_FORMAT, deviceId: { exact: cameras[cameraIndex % cameras.length]?.deviceId } };
}
