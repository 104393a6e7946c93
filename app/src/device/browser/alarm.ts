import { createStore } from 'zustand/vanilla';
import { createAlarm, type Alarm, type AlarmSound } from '../alarm';
import { synthesizeAlarmSound } from '../alarm-waveform';

export function createBrowserAlarm(): Alarm {
  let audioContext: AudioContext | undefined;
  const alarm = createAlarm((sound) => {
    void audioContext?.close();
    audioContext = sound && startLoop(sound);
  });

  const autoplayBlock = createStore<boolean>(() => !navigator.userActivation.hasBeenActive);
  function allowSound(): void {
    autoplayBlock.setState(!navigator.userActivation.hasBeenActive);
    // Rejects when the same gesture stops the alarm, which closes the context.
    audioContext?.resume().catch(() => undefined);
  }
  for (const type of ['click', 'keyup']) addEventListener(type, allowSound, { capture: true });
  return {
    ...alarm,
    autoplayBlock: { isActive: autoplayBlock.getState, subscribe: autoplayBlock.subscribe },
  };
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
