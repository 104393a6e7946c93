import {
  encodeVoiceNote,
  getVoiceSampleCount,
  MAX_VOICE_NOTE_MS,
  MIN_VOICE_NOTE_MS,
  VOICE_SAMPLE_RATE,
} from '@tele/contract/messages';
import { delay } from 'es-toolkit/promise';
import { useEffect, useRef, useState } from 'react';
import { MicrophoneDeniedError, type Samples } from '../../../device/audio';
import { useDevice } from '../../../device/context';
import { useIsOnScreen } from '../../../runtime/visibility';
import { useSession } from '../../../sync/hooks';
import { saveVoiceDraft } from './voice-notes';

type RecordingFailure = 'denied' | 'unavailable' | 'tooShort' | 'notSaved';

interface VoiceRecorder {
  status: 'idle' | 'starting' | 'recording';
  failure?: RecordingFailure;
  startRecording: () => void;
  stopRecording: () => void;
}

/**
 * Records into the conversation's voice draft. The duration limit, a hidden screen and leaving the
 * conversation all act as Stop, so the microphone never stays open and nothing said is lost.
 */
export function useVoiceRecorder(conversationId: string): VoiceRecorder {
  const session = useSession();
  const { audio } = useDevice();
  const isOnScreen = useIsOnScreen();
  const [state, setState] = useState<Pick<VoiceRecorder, 'status' | 'failure'>>({ status: 'idle' });
  const stopController = useRef<AbortController>(undefined);

  // Not while starting: the system's permission prompt makes the app inactive.
  const isRecordingUnseen = state.status === 'recording' && !isOnScreen;
  useEffect(() => {
    if (isRecordingUnseen) stopController.current?.abort();
  }, [isRecordingUnseen]);
  useEffect(() => () => stopController.current?.abort(), []);

  async function recordUntilStopped(signal: AbortSignal): Promise<Samples> {
    const recording = await audio.startRecording(VOICE_SAMPLE_RATE);
    setState({ status: 'recording' });
    await delay(MAX_VOICE_NOTE_MS, { signal }).catch(() => undefined);
    return (await recording.stop()).subarray(0, getVoiceSampleCount(MAX_VOICE_NOTE_MS));
  }

  async function saveSamples(samples: Samples): Promise<RecordingFailure | undefined> {
    if (samples.length < getVoiceSampleCount(MIN_VOICE_NOTE_MS)) return 'tooShort';
    try {
      await saveVoiceDraft(session, conversationId, encodeVoiceNote(samples));
      return undefined;
    } catch {
      return 'notSaved';
    }
  }

  function startRecording(): void {
    stopController.current?.abort();
    stopController.current = new AbortController();
    setState({ status: 'starting' });
    void recordUntilStopped(stopController.current.signal)
      .then(saveSamples, classifyMicrophoneError)
      .then((failure) => setState({ status: 'idle', failure }));
  }

  return { ...state, startRecording, stopRecording: () => stopController.current?.abort() };
}

function classifyMicrophoneError(error: unknown): RecordingFailure {
  return error instanceof MicrophoneDeniedError ? 'denied' : 'unavailable';
}
