import { createAlarm, type Alarm, type AlarmSound } from '../alarm';
import { synthesizeAlarmSound } from '../alarm-waveform';

/** Autoplay rules allow the sound, because every page load needs the user to type a password. */
export function createBrowserAlarm(): Alarm {
  let audioContext: AudioContext | undefined;
  return createAlarm((sound) => {
    void audioContext?.close();
    audioContext = sound && startLoop(sound);
  });
}

/** A looping buffer needs no timer, which a hidden tab would throttle. */
function startLoop(sound: AlarmSound): AudioContext {
  const audioContext = new AudioContext();
  const { sampleRate, destination } = audioContext;
  const samples = synthesizeAlarmSound(sound, sampleRate);
  const buffer = new AudioBuffer({ length: samples.length, sampleRate });
  buffer.getChannelData(0).set(samples);
  const source = new AudioBufferSourceNode(audioContext, { buffer, loop: true });
  source.connect(destination);
  source.start();
  return audioContext;
}
