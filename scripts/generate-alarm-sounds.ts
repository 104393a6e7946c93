import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { synthesizeAlarmSound } from '../app/src/device/alarm-waveform';

const OUTPUT_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../app/modules/android/src/main/res/raw',
);
const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
/** iOS replaces a notification sound of 30 seconds or more with its default one. */
const DURATION_SECONDS = 24;

/** Encodes repeats of `period` as a mono 16-bit PCM WAV file. */
function encodeWav(period: Float32Array): Buffer {
  const dataBytes = DURATION_SECONDS * SAMPLE_RATE * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTES + dataBytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk.
  file.writeUInt16LE(1, 20); // Linear PCM.
  file.writeUInt16LE(1, 22); // Channel count.
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);
  const pcmPeriod = Int16Array.from(period, (sample) => Math.round(sample * 0x7fff));
  return file.fill(Buffer.from(pcmPeriod.buffer), HEADER_BYTES);
}

for (const sound of ['urgent', 'ringtone'] as const) {
  const file = encodeWav(synthesizeAlarmSound(sound, SAMPLE_RATE));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${sound}.wav`), file);
}
