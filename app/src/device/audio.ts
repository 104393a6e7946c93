/** Mono samples from -1 to 1. */
export type Samples = Float32Array<ArrayBuffer>;

export interface Recording {
  /** Releases the microphone. */
  stop(): Promise<Samples>;
}

export interface Playback {
  /** Keeps increasing after the last sample. */
  getElapsedMs(): number;
  stop(): void;
}

export class MicrophoneDeniedError extends Error {
  override readonly name = 'MicrophoneDeniedError';
}

/** Records and plays in memory. No adapter writes a file. */
export interface Audio {
  /** Asks for the permission if needed, and rejects with MicrophoneDeniedError without it. */
  startRecording(sampleRate: number): Promise<Recording>;
  startPlayback(samples: Samples, sampleRate: number): Playback;
}
