import type { AlarmSound } from './alarm';

const NOTE_SECONDS = 0.2;
const FADE_SECONDS = 0.015;

/** One frequency in hertz for each note, with 0 for a rest. */
const MELODIES: Record<AlarmSound, { frequencies: number[]; amplitude: number }> = {
  urgent: { frequencies: [988, 988, 1319, 0, 988, 1319, 0, 0], amplitude: 0.95 },
  ringtone: {
    frequencies: [523, 659, 784, 659, 523, 659, 784, 0, 0, 0, 0, 0, 0, 0, 0],
    amplitude: 0.5,
  },
};

/** Returns one period of `sound`, as mono samples from -1 to 1. */
export function synthesizeAlarmSound(sound: AlarmSound, sampleRate: number): Float32Array {
  const { frequencies, amplitude } = MELODIES[sound];
  const samplesPerNote = Math.round(NOTE_SECONDS * sampleRate);
  return Float32Array.from({ length: frequencies.length * samplesPerNote }, (_value, index) => {
    const frequency = frequencies[Math.floor(index / samplesPerNote)] ?? 0;
    const seconds = (index % samplesPerNote) / sampleRate;
    const envelope = Math.min(1, seconds / FADE_SECONDS, (NOTE_SECONDS - seconds) / FADE_SECONDS);
    return amplitude * envelope * Math.sin(2 * Math.PI * frequency * seconds);
  });
}
