import { sumBy } from 'es-toolkit/math';
import { AudioContext, AudioManager, AudioRecorder } from 'react-native-audio-api';
import { MicrophoneDeniedError, type Audio, type Recording, type Samples } from '../audio';
import { playInContext } from '../web-audio';

const BUFFERS_PER_SECOND = 20;

export function createPhoneAudio(): Audio {
  return {
    startRecording,
    startPlayback(samples, sampleRate) {
      selectPlaybackSession();
      return playInContext(new AudioContext({ sampleRate }), samples);
    },
  };
}

/** File output is never enabled, so the recorder only delivers buffers. */
async function startRecording(sampleRate: number): Promise<Recording> {
  const permission = await AudioManager.requestRecordingPermissions();
  if (permission !== 'Granted') throw new MicrophoneDeniedError();
  // Not 'record', which would silence an alarm that starts meanwhile.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
    iosAllowHaptics: true,
  });

  const chunks: Samples[] = [];
  const recorder = new AudioRecorder();
  recorder.onAudioReady(
    { sampleRate, bufferLength: sampleRate / BUFFERS_PER_SECOND, channelCount: 1 },
    ({ buffer, numFrames }) => chunks.push(buffer.getChannelData(0).slice(0, numFrames)),
  );
  function releaseRecorder(): void {
    recorder.clearOnAudioReady();
    selectPlaybackSession();
  }

  const result = await recorder.start();
  if (result.status === 'error') {
    releaseRecorder();
    throw new Error(`AudioRecorder did not start: ${result.message}`);
  }
  return {
    async stop() {
      await recorder.stop().finally(releaseRecorder);
      return concatenateChunks(chunks);
    },
  };
}

/** The session is shared with the alarm, so it is never deactivated here. */
function selectPlaybackSession(): void {
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
}

function concatenateChunks(chunks: Samples[]): Samples {
  const samples = new Float32Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}
