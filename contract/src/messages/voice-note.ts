import { MINUTE_MS, SECOND_MS } from '../common';

// A voice note is mono G.711 µ-law, one byte for each sample, with no container. A phone can
// encode nothing else without writing a file, and every byte sequence is valid, so no parser runs.

export const VOICE_SAMPLE_RATE = 16_000;
export const VOICE_MEDIA_TYPE = `audio/PCMU;rate=${VOICE_SAMPLE_RATE}`;
export const MIN_VOICE_NOTE_MS = SECOND_MS;
export const MAX_VOICE_NOTE_MS = 3 * MINUTE_MS;

const SAMPLES_PER_MS = VOICE_SAMPLE_RATE / SECOND_MS;
const FULL_SCALE = 32_768;
const MU_LAW_BIAS = 132;
const MU_LAW_SIGN_BIT = 0x80;

export function getVoiceDurationMs(sampleCount: number): number {
  return Math.floor(sampleCount / SAMPLES_PER_MS);
}

export function getVoiceSampleCount(durationMs: number): number {
  return Math.floor(durationMs * SAMPLES_PER_MS);
}

/** `samples` range from -1 to 1. Louder ones are clipped. */
export function encodeVoiceNote(samples: Float32Array): Uint8Array {
  return new Uint8Array(samples.map(encodeSample));
}

export function decodeVoiceNote(bytes: Uint8Array): Float32Array<ArrayBuffer> {
  return new Float32Array(bytes).map(decodeSample);
}

function encodeSample(sample: number): number {
  const magnitude = Math.min(Math.abs(sample) * FULL_SCALE + MU_LAW_BIAS, FULL_SCALE - 1);
  const exponent = 24 - Math.clz32(magnitude);
  const mantissa = (magnitude >> (exponent + 3)) & 0x0f;
  return ~((sample < 0 ? MU_LAW_SIGN_BIT : 0) | (exponent << 4) | mantissa) & 0xff;
}

function decodeSample(byte: number): number {
  const bits = ~byte;
  const exponent = (bits >> 4) & 0x07;
  const mantissa = bits & 0x0f;
  const magnitude = (((mantissa << 3) + MU_LAW_BIAS) << exponent) - MU_LAW_BIAS;
  return (bits & MU_LAW_SIGN_BIT ? -magnitude : magnitude) / FULL_SCALE;
}
