import { MicrophoneDeniedError, type Audio, type Recording } from '../audio';
import { playInContext } from '../web-audio';

export function createBrowserAudio(): Audio {
  return {
    startRecording,
    startPlayback: (samples, sampleRate) =>
      playInContext(new AudioContext({ sampleRate }), samples),
  };
}

/** Each browser records in its own codec, and decodes that one to samples at any rate. */
async function startRecording(sampleRate: number): Promise<Recording> {
  const stream = await openMicrophone();
  const recorder = new MediaRecorder(stream);
  // The event also fires when the microphone is unplugged, so what was said until then is kept.
  const recordedData = new Promise<Blob>((resolve) => {
    recorder.addEventListener('dataavailable', ({ data }) => resolve(data));
  });
  recorder.start();
  return {
    async stop() {
      recorder.stop();
      for (const track of stream.getTracks()) track.stop();
      const encodedBytes = await (await recordedData).arrayBuffer();
      const decoder = new OfflineAudioContext({ length: 1, sampleRate });
      return (await decoder.decodeAudioData(encodedBytes)).getChannelData(0);
    },
  };
}

async function openMicrophone(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  } catch (error) {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    throw isDenied ? new MicrophoneDeniedError() : error;
  }
}
