import { SECOND_MS } from '@tele/contract/common';
import type { Playback, Samples } from './audio';

interface SampleBuffer {
  copyToChannel(samples: Samples, channel: number): void;
}

/** The part of Web Audio that browsers and react-native-audio-api share. */
interface PlaybackContext {
  readonly sampleRate: number;
  readonly currentTime: number;
  readonly destination: object;
  createBuffer(channelCount: number, length: number, sampleRate: number): SampleBuffer;
  createBufferSource(): {
    buffer: SampleBuffer | null;
    connect(destination: object): unknown;
    start(): void;
  };
  resume(): Promise<void>;
  close(): Promise<void>;
}

/** Plays `samples` at the rate of a new `context`, and closes it on stopping. */
export function playInContext(context: PlaybackContext, samples: Samples): Playback {
  const buffer = context.createBuffer(1, samples.length, context.sampleRate);
  buffer.copyToChannel(samples, 0);
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.connect(context.destination);
  source.start();
  // Where the system withholds the output, as during a phone call, the progress stays at zero.
  context.resume().catch(() => undefined);
  return {
    getElapsedMs: () => context.currentTime * SECOND_MS,
    stop: () => void context.close(),
  };
}
