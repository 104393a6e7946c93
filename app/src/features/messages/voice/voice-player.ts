import { decodeVoiceNote, getVoiceSampleCount, VOICE_SAMPLE_RATE } from '@tele/contract/messages';
import { createStore } from 'zustand/vanilla';
import type { Audio, Samples } from '../../../device/audio';

const PROGRESS_INTERVAL_MS = 100;
/** Stopping at the last sample would cut the end of a note on a Bluetooth headset. */
const OUTPUT_LATENCY_MS = 300;

export interface PlayableNote {
  id: string;
  durationMs: number;
  loadBytes(): Promise<Uint8Array>;
}

interface PlayerState {
  noteId?: string;
  status: 'paused' | 'loading' | 'playing';
  positionMs: number;
  error?: unknown;
}

export const IDLE_PLAYER_STATE: PlayerState = { status: 'paused', positionMs: 0 };

/** Plays one note at a time. It keeps the sound of the latest one, in memory only. */
export class VoicePlayer {
  readonly state = createStore<PlayerState>(() => IDLE_PLAYER_STATE);
  private loadedNote: { id: string; samples: Samples } | undefined;
  private cancelActivity: (() => void) | undefined;

  constructor(private readonly audio: Audio) {}

  async playNote(note: PlayableNote, positionMs: number): Promise<void> {
    this.pausePlayback();
    const loading = new AbortController();
    this.cancelActivity = () => loading.abort();
    this.state.setState({ noteId: note.id, status: 'loading', positionMs, error: undefined });
    try {
      const samples = await this.loadSamples(note);
      if (!loading.signal.aborted) this.startPlayback(note, samples, positionMs);
    } catch (error) {
      if (!loading.signal.aborted) this.state.setState({ status: 'paused', error });
    }
  }

  pausePlayback(): void {
    this.cancelActivity?.();
    this.cancelActivity = undefined;
    this.state.setState({ status: 'paused' });
  }

  private async loadSamples(note: PlayableNote): Promise<Samples> {
    if (this.loadedNote?.id !== note.id) {
      this.loadedNote = { id: note.id, samples: decodeVoiceNote(await note.loadBytes()) };
    }
    return this.loadedNote.samples;
  }

  private startPlayback({ durationMs }: PlayableNote, samples: Samples, startMs: number): void {
    // A copy, because native code may read the whole buffer behind a view.
    const remainingSamples = samples.slice(getVoiceSampleCount(startMs));
    const playback = this.audio.startPlayback(remainingSamples, VOICE_SAMPLE_RATE);
    const timer = setInterval(() => {
      const positionMs = startMs + playback.getElapsedMs();
      const hasEnded = positionMs >= durationMs + OUTPUT_LATENCY_MS;
      if (hasEnded) this.pausePlayback();
      this.state.setState({ positionMs: hasEnded ? 0 : Math.min(positionMs, durationMs - 1) });
    }, PROGRESS_INTERVAL_MS);
    this.cancelActivity = () => {
      clearInterval(timer);
      playback.stop();
    };
    this.state.setState({ status: 'playing' });
  }
}
